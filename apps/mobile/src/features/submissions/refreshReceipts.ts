import { getSubmission } from '@/api/generated/sdk.gen'
import type { IsoDate } from '@/domain/dates'
import type { UserDataStore } from '@/storage/userDataStore'

import { isReceiptPast, type Receipt, RECEIPTS, toReceiptState } from './receipts'

/** Stores the server's current state of each receipt. One whose request fails stays unchanged. */
export async function refreshReceipts(store: UserDataStore, today: IsoDate): Promise<void> {
  const results = await Promise.allSettled(
    store
      .getValue(RECEIPTS)
      .filter((receipt) => needsRefresh(receipt, today))
      .map(({ id }) => getSubmission({ path: { id } })),
  )
  const responses = results.filter((result) => result.status === 'fulfilled')
  if (responses.length === 0) return

  const statesById = new Map(
    responses.map(({ value: { data } }) => [data.id, toReceiptState(data)]),
  )
  await store.updateValue(RECEIPTS, (receipts) =>
    receipts.map((receipt) => ({ ...receipt, ...statesById.get(receipt.id) })),
  )
}

/** A decided receipt is included until its event is over, because a decision can be undone. */
function needsRefresh(receipt: Receipt, today: IsoDate): boolean {
  const isOnServer = receipt.status !== 'queued' && receipt.status !== 'failed'
  return isOnServer && !receipt.isRemoved && !isReceiptPast(receipt, today)
}
