import { zodResolver } from '@hookform/resolvers/zod'
import { useQueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import * as z from 'zod'

import { getErrorMessage } from '@/api/errors'
import { rejectReviewItem } from '@/api/generated/sdk.gen'
import { zRejectionInput } from '@/api/generated/zod.gen'
import { Button } from '@/components/Button'
import { ErrorMessage } from '@/components/form/FieldFrame'
import { TextField } from '@/components/form/TextField'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useServices } from '@/services/ServicesProvider'

import { reviewQueueQuery } from './queries'
import { getRecord, type ReviewItem } from './reviewItem'
import { useDecisionHandlers } from './useDecisionHandlers'

const rejectionSchema = z.object({
  note: z
    .string()
    .trim()
    .refine((note) => zRejectionInput.safeParse({ note }).success, 'That note is too long.'),
})

interface RejectSheetProps {
  /** The item as it was when the sheet opened, so that the decision carries that `updatedAt`. */
  item: ReviewItem
  onClose: () => void
  onRejected?: () => void
}

export function RejectSheet({ item, onClose, onRejected }: RejectSheetProps): ReactNode {
  const { dialogs } = useServices()
  const queryClient = useQueryClient()
  const { handleSuccess } = useDecisionHandlers()
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { note: '' },
  })
  const { title } = getRecord(item)

  const submitForm = handleSubmit(async ({ note }) => {
    try {
      const body = { updatedAt: item.updatedAt, note: note || null }
      const { data } = await rejectReviewItem({ path: { id: item.id }, body })
      onClose()
      onRejected?.()
      handleSuccess([data], `Rejected “${title}”`)
    } catch (error) {
      setError('root', { message: getErrorMessage(error) })
      void queryClient.invalidateQueries({ queryKey: reviewQueueQuery.queryKey })
    }
  })

  async function confirmClose(): Promise<void> {
    const canClose =
      getValues('note') === '' ||
      (await dialogs.requestConfirmation({
        title: 'Discard your note?',
        message: 'It hasn’t been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        isDestructive: true,
      }))
    if (canClose) onClose()
  }

  return (
    <Sheet title="Reject submission" onClose={confirmClose}>
      <Text color="body-foreground" className="px-1">
        Whoever sent “{title}” will see your note, and can fix it and send it again.
      </Text>
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Could you check the date?"
        multiline
      />
      <ErrorMessage message={formState.errors.root?.message} />
      <Button
        label="Reject it"
        variant="destructive"
        isPending={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  )
}
