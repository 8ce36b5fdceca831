import { QueryClient } from '@tanstack/react-query'
import { buildEvent } from '@tests/factories'
import { mockApi } from '@tests/mockApi'

import { buildEventMonthQuery } from './queries'

const JULY_QUERY = { ...buildEventMonthQuery('2027-07'), gcTime: Infinity }

async function createClientWithCachedMonth() {
  const queryClient = new QueryClient()
  mockApi.onGet().replyOnce(200, [buildEvent({ title: 'Dock Dance' })], { etag: 'W/"1"' })
  await queryClient.fetchQuery(JULY_QUERY)
  return queryClient
}

it('sends the ETag of the cached month', async () => {
  const queryClient = await createClientWithCachedMonth()
  mockApi.onGet().reply(304)

  await queryClient.fetchQuery(JULY_QUERY)

  const etags = mockApi.history.get.map(({ headers }) => headers['If-None-Match'])
  expect(etags).toEqual([undefined, 'W/"1"'])
})

it('keeps the cached month on a 304', async () => {
  const queryClient = await createClientWithCachedMonth()
  mockApi.onGet().reply(304)

  const eventMonth = await queryClient.fetchQuery(JULY_QUERY)

  expect(eventMonth.events).toMatchObject([{ title: 'Dock Dance' }])
})

it('replaces the cached month on a 200', async () => {
  const queryClient = await createClientWithCachedMonth()
  mockApi.onGet().reply(200, [], { etag: 'W/"2"' })

  const eventMonth = await queryClient.fetchQuery(JULY_QUERY)

  expect(eventMonth).toEqual({ month: '2027-07', events: [], etag: 'W/"2"' })
})
