import { randomUUID } from 'expo-crypto'
import * as z from 'zod'

import type { UserDataEntry } from '@/storage/userData'
import type { UserDataStore } from '@/storage/userDataStore'

import { type Receipt, RECEIPTS } from './receipts'
import { EMPTY_SUBMISSION_VALUES, submissionValuesSchema } from './submissionValues'

export const DRAFT_ERROR_MESSAGE = 'Your phone couldn’t save this draft. Free up some space.'

const draftSchema = z.object({
  /** Becomes the id of the submission. */
  id: z.string(),
  values: submissionValuesSchema,
  /** The rejected or failed receipt that this draft is a copy of. */
  sourceReceiptId: z.string().nullable(),
})

export type Draft = z.infer<typeof draftSchema>

export const DRAFT: UserDataEntry<Draft | null> = {
  key: 'submissionDraft',
  version: 1,
  schema: draftSchema.nullable(),
  defaultValue: null,
}

export function createDraft(sourceReceipt?: Receipt): Draft {
  return {
    id: randomUUID(),
    values: sourceReceipt?.values ?? EMPTY_SUBMISSION_VALUES,
    sourceReceiptId: sourceReceipt?.id ?? null,
  }
}

/**
 * Ignores a draft whose id has a receipt. Submitting is therefore a single write, and an
 * interruption cannot leave a draft that would be submitted a second time.
 */
export function findUnsentDraft(store: UserDataStore): Draft | null {
  const draft = store.getValue(DRAFT)
  return store.getValue(RECEIPTS).some(({ id }) => id === draft?.id) ? null : draft
}
