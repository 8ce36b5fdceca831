// Stores submissions and sends them. The server is idempotent by id, so repeating a send is safe.
import { randomUUID } from 'expo-crypto'

import type { IsoDate } from '@/domain/dates'
import type { UserDataStore } from '@/storage/userDataStore'

import type { Draft } from './draft'
import { type PostResult, postSubmission } from './postSubmission'
import { type Receipt, RECEIPTS } from './receipts'

/** Stores a queued receipt for `draft`. Rejects if storage fails. */
export async function enqueueSubmission(
  store: UserDataStore,
  { id, values, sourceReceiptId }: Draft,
  today: IsoDate,
): Promise<Receipt> {
  const sameDayReceipt = store.getValue(RECEIPTS).find(({ createdDate }) => createdDate === today)
  const receipt: Receipt = {
    id,
    createdDate: today,
    rateLimitKey: sameDayReceipt?.rateLimitKey ?? randomUUID(),
    values,
    status: 'queued',
    note: null,
    recordId: null,
    isReplaced: false,
    isRemoved: false,
  }
  await store.updateValue(RECEIPTS, (receipts) => {
    if (receipts.some((stored) => stored.id === id)) return receipts
    const earlierReceipts = receipts.map((stored) =>
      stored.id === sourceReceiptId ? { ...stored, isReplaced: true } : stored,
    )
    return [...earlierReceipts, receipt]
  })
  return receipt
}

/** Sends a queued receipt and stores the result. Rejects only if storage fails. */
export async function sendReceipt(store: UserDataStore, receipt: Receipt): Promise<PostResult> {
  const result = await postSubmission(receipt)
  // The status check keeps a slow request from overwriting the result of a later one.
  await store.updateValue(RECEIPTS, (receipts) =>
    receipts.map((stored) =>
      stored.id === receipt.id && stored.status === 'queued'
        ? { ...stored, ...result.state }
        : stored,
    ),
  )
  return result
}

/** Sends the queued receipts, oldest first. Rejects only if storage fails. */
export async function flushSubmissionQueue(store: UserDataStore): Promise<void> {
  for (const { id } of store.getValue(RECEIPTS).filter(isQueued)) {
    // An overlapping flush may have settled this receipt in the meantime.
    const receipt = store.getValue(RECEIPTS).find((stored) => stored.id === id)
    if (receipt && isQueued(receipt)) await sendReceipt(store, receipt)
  }
}

function isQueued(receipt: Receipt): boolean {
  return receipt.status === 'queued'
}
