// The phone's record of each submission. The queued receipts are the offline queue.
import * as z from 'zod'

import type { SubmissionReceipt } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'
import type { UserDataEntry } from '@/storage/userData'

import { getLastDate, submissionValuesSchema } from './submissionValues'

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
  /** True once the user has removed it from the list. See `removeReceipt`. */
  isRemoved: z.boolean().default(false),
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

/** A replaced receipt stays listed if it reached the editor, who can undo the rejection. */
export function isReceiptListed({ status, isReplaced, isRemoved }: Receipt): boolean {
  return !isRemoved && !(isReplaced && status === 'failed')
}

/** True if the last submitted date is before `today`. */
export function isReceiptPast({ values }: Receipt, today: IsoDate): boolean {
  return getLastDate(values) < today
}

/** A failed submission does not count, because the server did not store it. */
export function isDailyLimitReached(receipts: Receipt[], today: IsoDate): boolean {
  const countedReceipts = receipts.filter(
    ({ createdDate, status }) => createdDate === today && status !== 'failed',
  )
  return countedReceipts.length >= MAX_DAILY_SUBMISSION_COUNT
}
