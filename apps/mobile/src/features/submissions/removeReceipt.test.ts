import { buildDraft, buildReceipt } from '@tests/submissionFactories'

import { createUserDataStore } from '@/storage/userDataStore'

import { DRAFT, findUnsentDraft } from './draft'
import { isDailyLimitReached, RECEIPTS } from './receipts'
import { canRemoveReceipt, removeReceipt } from './removeReceipt'

const TODAY = '2027-07-10'
const YESTERDAY = '2027-07-09'

async function createStore(receipts) {
  const store = createUserDataStore({})
  await store.updateValue(RECEIPTS, () => receipts)
  return store
}

describe('canRemoveReceipt', () => {
  it.each([
    ['approved', TODAY, true],
    ['rejected', TODAY, true],
    ['failed', TODAY, true],
    ['sent', YESTERDAY, true],
    ['sent', TODAY, false],
    ['queued', YESTERDAY, false],
  ])('for status=%s and startDate=%s, returns %s on July 10', (status, startDate, expected) => {
    expect(canRemoveReceipt(buildReceipt({ status, values: { startDate } }), TODAY)).toBe(expected)
  })
})

describe('removeReceipt', () => {
  it('deletes only the given receipt', async () => {
    const store = await createStore(
      ['first', 'second'].map((id) =>
        buildReceipt({ id, createdDate: '2026-07-01', values: { startDate: '2026-07-04' } }),
      ),
    )

    await removeReceipt(store, 'first', TODAY)

    expect(store.getValue(RECEIPTS)).toMatchObject([{ id: 'second' }])
  })

  it('keeps counting a receipt of today toward the daily limit', async () => {
    const receipts = Array.from({ length: 5 }, () => buildReceipt({ createdDate: TODAY }))
    const store = await createStore(receipts)

    await removeReceipt(store, receipts[0].id, TODAY)

    expect(isDailyLimitReached(store.getValue(RECEIPTS), TODAY)).toBe(true)
  })

  it('does not turn the draft of the receipt back into an unsent draft', async () => {
    const draft = buildDraft()
    const store = await createStore([buildReceipt({ id: draft.id, createdDate: YESTERDAY })])
    await store.updateValue(DRAFT, () => draft)

    await removeReceipt(store, draft.id, TODAY)

    expect(findUnsentDraft(store)).toBeNull()
  })
})
