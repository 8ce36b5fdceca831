import { onlineManager } from '@tanstack/react-query'
import type { UseFormReturn } from 'react-hook-form'

import { applyServerErrors } from '@/components/form/applyServerErrors'
import { toFormFieldName } from '@/features/eventForm/eventFormValues'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'
import { useUserDataStore } from '@/storage/UserDataProvider'

import type { Draft } from '../draft'
import type { Receipt } from '../receipts'
import { enqueueSubmission, sendReceipt } from '../submissionQueue'
import type { SubmissionValues } from '../submissionValues'

const STORAGE_ERROR_MESSAGE =
  'This wasn’t sent, because your phone couldn’t save it. Free up some space and try again.'

interface SubmitCallbacks {
  /** The submission has been sent, or is queued. */
  onSubmitted: (receiptId: string) => void
  /** The server refused the submission, and the form shows its message. */
  onRefused: (receipt: Receipt) => void
}

/** Returns the handler for a valid form. */
export function useSubmitDraft(
  form: UseFormReturn<SubmissionValues>,
  { onSubmitted, onRefused }: SubmitCallbacks,
): (draft: Draft) => Promise<void> {
  const store = useUserDataStore()
  const today = useToday()
  const { crashReporter } = useServices()

  async function sendFirstRequest(receipt: Receipt): Promise<void> {
    try {
      const { state, error } = await sendReceipt(store, receipt)
      if (state.status === 'failed') {
        const message = applyServerErrors(form, error, toFormFieldName)
        if (message) form.setError('root', { message })
        onRefused(receipt)
        return
      }
    } catch (storageError) {
      // The stored receipt is still queued, so the next flush settles it.
      crashReporter.recordError(storageError)
    }
    onSubmitted(receipt.id)
  }

  return async function submitDraft(draft) {
    const receipt = await enqueueSubmission(store, draft, today).catch(() => null)
    if (!receipt) form.setError('root', { message: STORAGE_ERROR_MESSAGE })
    else if (onlineManager.isOnline()) await sendFirstRequest(receipt)
    else onSubmitted(receipt.id)
  }
}
