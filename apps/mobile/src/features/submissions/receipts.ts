// The phone's record of each submission. The queued receipts are the offline queue.
import * as z from 'zod'

import type { SubmissionReceipt } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'
import type { UserDataEntry } from '@/storage/userData'

import { submissionValuesSchema } from './submissionValues'

export const MAX_DAILY_SUBMISSION_COUNT = 5

const receiptSchema = z.object({
  id: z.string(),
  createdDate: z.string(),
  rateLimitKey: z.string(),
  values: submissionValuesSchema,
  status: z.enum(['queued', 'sent', 'approved', 'rejected', 'failed']),
  /** The editor's note, or the server's reason for refusing or deferring the submission. */
  note: z.string().nullable(),
  recordId: z.string().nullable(),
  /** True once an edited copy has been submitted. */
  isReplaced: z.boolean(),
})

export type Receipt = z.infer<typeof receiptSchema>

export type ReceiptState = Pick<Receipt, 'status' | 'note' | 'recordId'>

/** Oldest first. */
export const RECEIPTS: UserDataEntry<Receipt[]> = {
  key: 'submissionReceipts',
  version: 1,
  schema: z.array(receiptSchema),
  defaultValue: [],
}

export function toReceiptState({ status, reviewNote, recordId }: SubmissionReceipt): ReceiptState {
  return { status, note: reviewNote, recordId }
}

/** A failed submission does not count, because the server did not store it. */
export function isDailyLimitReached(receipts: Receipt[], today: IsoDate): boolean {
  const countedReceipts = receipts.filter(
    ({ createdDate, status }) => createdDate === today && status !== 'failed',
  )
  return countedReceipts.length >= MAX_DAILY_SUBMISSION_COUNT
}
