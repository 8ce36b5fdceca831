import type { IsoDate } from '@/domain/dates'
import type { UserDataStore } from '@/storage/userDataStore'

import { DRAFT } from './draft'
import { isReceiptListed, isReceiptPast, type Receipt, RECEIPTS } from './receipts'

/** False while the submission is waiting to be sent, or can still be reviewed in time. */
export function canRemoveReceipt(receipt: Receipt, today: IsoDate): boolean {
  return receipt.status === 'sent' ? isReceiptPast(receipt, today) : receipt.status !== 'queued'
}

/**
 * Unlists the receipt `id` and deletes the unlisted receipts, except those that are still read:
 * today's by `isDailyLimitReached`, and the stored draft's by `findUnsentDraft`. Rejects if storage
 * fails.
 */
export function removeReceipt(store: UserDataStore, id: string, today: IsoDate): Promise<void> {
  const draftId = store.getValue(DRAFT)?.id
  const isRetained = (receipt: Receipt): boolean =>
    isReceiptListed(receipt) || receipt.createdDate === today || receipt.id === draftId
  return store.updateValue(RECEIPTS, (receipts) =>
    receipts
      .map((receipt) => (receipt.id === id ? { ...receipt, isRemoved: true } : receipt))
      .filter(isRetained),
  )
}
