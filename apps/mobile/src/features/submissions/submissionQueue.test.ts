import { mockSubmissionServer } from '@tests/fakeSubmissionServer'
import { mockApi } from '@tests/mockApi'
import { buildDraft } from '@tests/submissionFactories'

import { configureApiClient } from '@/api/client'
import { createUserDataStore } from '@/storage/userDataStore'

import { RECEIPTS } from './receipts'
import { refreshReceipts } from './refreshReceipts'
import { enqueueSubmission, flushSubmissionQueue } from './submissionQueue'

const TODAY = '2027-07-10'

let server
let store

beforeEach(async () => {
  configureApiClient({ apiUrl: '' })
  server = mockSubmissionServer()
  store = createUserDataStore({})
  await enqueueSubmission(store, buildDraft(), TODAY)
})

function flushWithRetries() {
  return Promise.all([flushSubmissionQueue(store), jest.runAllTimersAsync()])
}

test.each([
  ['a captive portal’s page', [200, '<html>Accept the terms</html>']],
  ['a captive portal’s 404 page', [404, '<html>Not Found</html>']],
  ['a proxy’s JSON 403', [403, { message: 'Forbidden' }]],
  ['a 429', [429, { message: 'You can send 5 submissions a day.' }]],
  ['a 503', [503, { message: 'Unavailable' }]],
])('the receipt stays queued after %s', async (_name, response) => {
  server.handlePost = () => response

  await flushWithRetries()

  expect(store.getValue(RECEIPTS)).toMatchObject([{ status: 'queued' }])
})

test('retries a 5xx 5 times', async () => {
  server.handlePost = () => [500]

  await flushWithRetries()

  expect(mockApi.history.post).toHaveLength(6)
})

test('a 422 fails the receipt with the server’s message', async () => {
  server.handlePost = () => [422, { message: 'Choose today or a later date.' }]

  await flushSubmissionQueue(store)

  expect(store.getValue(RECEIPTS)).toMatchObject([
    { status: 'failed', note: 'Choose today or a later date.' },
  ])
})

test('does not send a receipt again once it is sent', async () => {
  await flushSubmissionQueue(store)

  await flushSubmissionQueue(store)

  expect(mockApi.history.post).toHaveLength(1)
})

test('a slow failure does not overwrite the result of a later request', async () => {
  server.handlePost = () => {
    server.handlePost = server.storeSubmission
    return new Promise((resolve) => setTimeout(resolve, 10_000, [408]))
  }

  await Promise.all([flushSubmissionQueue(store), flushWithRetries()])

  expect(store.getValue(RECEIPTS)).toMatchObject([{ status: 'sent' }])
})

test.each([
  ['the same', TODAY, 1],
  ['the next', '2027-07-11', 2],
])(
  'a second submission on %s date, %s, makes %i distinct rateLimitKey values',
  async (_name, date, expected) => {
    await enqueueSubmission(store, buildDraft(), date)

    await flushSubmissionQueue(store)

    expect(new Set(server.submissions.map(({ rateLimitKey }) => rateLimitKey)).size).toBe(expected)
  },
)

test.each([
  ['2027-07-13', 'approved'],
  ['2027-07-14', 'sent'],
])('on %s, refreshing the receipt of a July 13 event leaves it %s', async (date, expected) => {
  await flushSubmissionQueue(store)
  server.submissions[0].status = 'approved'

  await refreshReceipts(store, date)

  expect(store.getValue(RECEIPTS)).toMatchObject([{ status: expected }])
})
