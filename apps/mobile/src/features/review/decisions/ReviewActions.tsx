import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { approveReviewItem, rejectReviewItem } from '@/api/generated/sdk.gen'
import { Button } from '@/components/Button'
import { useIsCompactList, useIsWideWindow } from '@/components/screens/layout'

import { getEditHref, getRecord, type ReviewItem } from '../reviewItem'
import { useDecisionHandlers } from './useDecisionHandlers'

interface ReviewActionsProps {
  item: ReviewItem
  /** Opens `RejectSheet`. Only a submission has someone to read a note, so others skip it. */
  onRequestNote: () => void
  onDecided?: () => void
}

/** Holds the state of a pending request, so a recycled list cell must key it by `item.id`. */
export function ReviewActions({ item, onRequestNote, onDecided }: ReviewActionsProps): ReactNode {
  const { handleSuccess, handleError } = useDecisionHandlers()
  const isWideWindow = useIsWideWindow()
  const isSmallPhone = useIsCompactList() && !isWideWindow
  const { title } = getRecord(item)
  const subject = item.kind === 'sourceUpdate' ? `the update to “${title}”` : `“${title}”`
  const request = { path: { id: item.id }, body: { updatedAt: item.updatedAt } }

  const approval = useMutation({
    mutationFn: (options: typeof request) => approveReviewItem(options),
    onSuccess: ({ data }) => handleSuccess([data], `Approved ${subject}`),
    onError: (error) => handleError(error, 'Not approved.'),
  })
  const rejection = useMutation({
    mutationFn: (options: typeof request) => rejectReviewItem(options),
    onSuccess: ({ data }) => handleSuccess([data], `Rejected ${subject}`),
    onError: (error) => handleError(error, 'Not rejected.'),
  })

  function rejectItem(): void {
    if (item.source === 'submission') onRequestNote()
    else rejection.mutate(request, { onSuccess: onDecided })
  }

  return (
    <View className="w-full flex-row flex-wrap gap-2">
      <View className="grow flex-row gap-2">
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${title}`}
          variant="destructive"
          size="medium"
          isPending={rejection.isPending}
          isDisabled={approval.isPending}
          onPress={rejectItem}
          className="grow"
        />
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${title}`}
          variant="secondary"
          size="medium"
          onPress={() => router.push(getEditHref(item))}
          className="grow"
        />
      </View>
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${title}`}
        icon={isSmallPhone ? undefined : Check}
        size="medium"
        isPending={approval.isPending}
        isDisabled={rejection.isPending}
        onPress={() => approval.mutate(request, { onSuccess: onDecided })}
        className="grow-[4]"
      />
    </View>
  )
}
