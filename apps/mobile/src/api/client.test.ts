import { createFakeServices } from '@tests/fakeServices'
import { mockApi } from '@tests/mockApi'

import { configureApiClient } from './client'
import { listHolidays, listWeekends } from './generated/sdk.gen'

beforeEach(() => configureApiClient(createFakeServices()))

async function requestUntilSettled() {
  await Promise.allSettled([listWeekends(), jest.runAllTimersAsync()])
}

it('sets a 15 s timeout', async () => {
  await requestUntilSettled()

  expect(mockApi.history.get[0].timeout).toBe(15_000)
})

it('retries a 5xx response five times', async () => {
  mockApi.onGet('/weekends').reply(503)

  await requestUntilSettled()

  expect(mockApi.history.get).toHaveLength(6)
})

it('does not retry a 4xx response', async () => {
  mockApi.onGet('/weekends').reply(422)

  await requestUntilSettled()

  expect(mockApi.history.get).toHaveLength(1)
})

it('rejects an HTML response', async () => {
  mockApi.onGet('/weekends').reply(200, '<html>Sign in to Ferry Wi-Fi</html>')

  await expect(listWeekends()).rejects.toMatchObject({ name: 'ZodError' })
})

it('accepts a response with an unknown field', async () => {
  const holiday = { date: '2027-07-04', name: 'Independence Day', countryCode: 'US', region: 'MA' }
  mockApi.onGet('/holidays?year=2027').reply(200, [holiday])

  const response = await listHolidays({ query: { year: 2027 } })

  expect(response.data).toMatchObject([{ name: 'Independence Day' }])
})
