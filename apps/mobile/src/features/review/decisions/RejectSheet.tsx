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
import { createTextSchema, toOptionalText } from '@/components/form/fieldSchemas'
import { TextField } from '@/components/form/TextField'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useConfirmDiscard } from '@/features/editor/records/useConfirmDiscard'

import { reviewQueueQuery } from '../queries'
import { getRecord, type ReviewItem } from '../reviewItem'
import { useDecisionHandlers } from './useDecisionHandlers'

const rejectionSchema = z.object({ note: createTextSchema(zRejectionInput.shape.note) })

interface RejectSheetProps {
  /** The item as it was when the sheet opened, so that the decision carries that `updatedAt`. */
  item: ReviewItem
  onClose: () => void
  onRejected?: () => void
}

export function RejectSheet({ item, onClose, onRejected }: RejectSheetProps): ReactNode {
  const queryClient = useQueryClient()
  const { handleSuccess } = useDecisionHandlers()
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { note: '' },
  })
  const confirmDiscard = useConfirmDiscard(formState.isDirty)
  const { title } = getRecord(item)

  const submitForm = handleSubmit(async ({ note }) => {
    try {
      const body = { updatedAt: item.updatedAt, note: toOptionalText(note) }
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
    if (await confirmDiscard()) onClose()
  }

  return (
    <Sheet title="Reject submission" onClose={confirmClose}>
      <Text color="body-foreground" className="px-1">
        Whoever sent “{title}” will see your note and can try again.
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
