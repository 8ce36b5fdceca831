import { fireEvent, screen } from '@testing-library/react-native'
import { flushPendingWork, pressButton } from '@tests/actions'
import { buildEvent } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { mockApi } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'
import { RefreshControl } from 'react-native'

const AUGUST_URL_PATTERN = /^\/events\?from=2027-08-01/
const AUGUST_EVENT = buildEvent({ title: 'Ox Pull', startsAt: '2027-08-12T13:00:00-04:00' })

const stallRequest = () => new Promise(() => {})

it('shows the offline state on a first launch without a network', async () => {
  await renderApp('/events', { services: createFakeServices({ isOnline: false }) })

  expect(screen.getByRole('heading', { name: 'Connect to load events' })).toBeOnTheScreen()
})

it('shows cached events while the server does not respond', async () => {
  await renderApp('/events', { events: [buildEvent()] })
  mockApi.reset()
  mockApi.onGet().reply(stallRequest)

  await restartApp('/events')

  expect(screen.getByText('Harbor Band Concert')).toBeOnTheScreen()
})

it('shows a skeleton instead of an empty day while the selected month loads', async () => {
  mockApi.onGet(AUGUST_URL_PATTERN).reply(stallRequest)

  await renderApp('/events?date=2027-08-12')

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  expect(screen.queryByText(/Nothing listed/)).not.toBeOnTheScreen()
})

it('shows an error instead of an empty day if the selected month fails', async () => {
  mockApi.onGet(AUGUST_URL_PATTERN).networkError()

  await renderApp('/events?date=2027-08-12')

  expect(screen.getByText('August didn’t load')).toBeOnTheScreen()
  expect(screen.queryByText(/Nothing listed/)).not.toBeOnTheScreen()
})

it('does not continue the list past a failed month', async () => {
  mockApi.onGet(AUGUST_URL_PATTERN).networkError()

  await renderApp('/events', { events: [buildEvent({ startsAt: '2027-09-01T19:00:00-04:00' })] })

  expect(screen.queryByText('Harbor Band Concert')).not.toBeOnTheScreen()
})

it('loads a failed month on Retry', async () => {
  mockApi.onGet(AUGUST_URL_PATTERN).networkErrorOnce()
  await renderApp('/events', { events: [AUGUST_EVENT] })

  await pressButton('Retry')

  expect(screen.getByText('Ox Pull')).toBeOnTheScreen()
})

it('shows a new event after a pull to refresh', async () => {
  const { content } = await renderApp('/events', { events: [buildEvent()] })
  content.events.push(AUGUST_EVENT)

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
  await flushPendingWork()

  expect(screen.getByText('Ox Pull')).toBeOnTheScreen()
})
