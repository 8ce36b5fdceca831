import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'

import { approveReviewItems } from '@/api/generated/sdk.gen'
import { Button } from '@/components/Button'
import { useShowToast } from '@/components/ToastProvider'
import { formatCount, formatNumber } from '@/domain/textFormats'

import { useDecisionHandlers } from '../decisions/useDecisionHandlers'
import { hasProjectedDates, type ReviewItem, toReference } from '../reviewItem'
import type { BatchSelection } from './useBatchSelection'

interface BatchActionsProps {
  items: ReviewItem[]
  selection: BatchSelection
  onApproved: () => void
}

export function BatchActions({ items, selection, onApproved }: BatchActionsProps): ReactNode {
  const { selectedItems, isAllSelected } = selection
  const showToast = useShowToast()
  const { handleSuccess, handleError } = useDecisionHandlers()

  const approval = useMutation({
    mutationFn: (batch: ReviewItem[]) =>
      approveReviewItems({ body: { items: batch.map(toReference) } }),
    onSuccess({ data: decisions }) {
      handleSuccess(decisions, `Approved ${formatCount(decisions.length, 'item')}`)
      onApproved()
    },
    onError: (error) => handleError(error, 'Nothing was approved.'),
  })

  function selectAll(): void {
    selection.selectAll()
    const skippedItems = items.filter(
      (item) => hasProjectedDates(item) && !selection.isSelected(item),
    )
    if (skippedItems.length === 0) return
    showToast({
      message: `Skipped ${formatCount(skippedItems.length, 'weekend')} with projected dates`,
    })
  }

  return (
    <>
      <Button
        label={isAllSelected ? 'Clear' : 'Select all'}
        variant="secondary"
        isDisabled={approval.isPending}
        onPress={isAllSelected ? selection.clearSelection : selectAll}
      />
      <Button
        label={
          selectedItems.length > 0 ? `Approve ${formatNumber(selectedItems.length)}` : 'Approve'
        }
        icon={Check}
        isPending={approval.isPending}
        isDisabled={selectedItems.length === 0}
        onPress={() => approval.mutate(selectedItems)}
        className="shrink grow"
      />
    </>
  )
}
