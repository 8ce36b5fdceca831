import { screen } from '@testing-library/react-native'
import { pressButton, returnFromBackground } from '@tests/actions'
import { editRecord, renderSaved, restartOffline, storeBookmarks } from '@tests/bookmarkFixtures'
import { buildEvent, buildWeekend } from '@tests/factories'
import { mockApi } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'

function queryNoticeHeading() {
  return screen.queryByRole('heading', { name: 'What changed' })
}

it('shows a notice when an event moves to another month', async () => {
  const event = buildEvent({ startsAt: '2027-07-30T21:00:00-04:00' })
  await renderSaved({ events: [event] })

  await editRecord(event, {
    startsAt: '2027-08-01T21:00:00-04:00',
    firstDate: '2027-08-01',
    lastDate: '2027-08-01',
  })

  expect(screen.getByText('Moved from 9 PM Friday, Jul 30')).toBeOnTheScreen()
})

it('shows the editor’s note when a weekend is postponed', async () => {
  const weekend = buildWeekend()
  await renderSaved({ weekends: [weekend] })

  await editRecord(weekend, { scheduleStatus: 'postponed', scheduleStatusNote: 'High winds' })

  expect(screen.getByText('High winds')).toBeOnTheScreen()
})

it('counts the notices on the button that opens Saved', async () => {
  const event = buildEvent()
  await storeBookmarks({ events: [event] })
  await renderApp('/', { events: [event] })

  await editRecord(event, { scheduleStatus: 'canceled' })

  expect(screen.getByRole('button', { name: 'Saved, 1 change' })).toBeOnTheScreen()
})

it('keeps a notice after an offline restart', async () => {
  const event = buildEvent()
  await renderSaved({ events: [event] })
  await editRecord(event, { place: 'Harbor Park' })

  await restartOffline('/saved')

  expect(screen.getByText('Moved from Old Whaling Church, Edgartown')).toBeOnTheScreen()
})

it('does not repeat a dismissed notice after a restart', async () => {
  const event = buildEvent()
  await renderSaved({ events: [event] })
  await editRecord(event, { place: 'Harbor Park' })

  await pressButton(/^Got it/)
  await restartApp('/saved', { events: [event] })

  expect(queryNoticeHeading()).not.toBeOnTheScreen()
})

describe('a listing that is missing from the cache', () => {
  it('is removed even if it ends after the last month of the calendar', async () => {
    const event = buildEvent({ endsAt: '2028-01-02T17:00:00-05:00', lastDate: '2028-01-02' })
    const { content } = await renderSaved({ events: [event] })

    content.events = []
    await returnFromBackground()

    expect(queryNoticeHeading()).toBeOnTheScreen()
  })

  it.each([
    ['events', buildEvent()],
    ['weekends', buildWeekend()],
  ])('is removed once /%s confirms it', async (collection, record) => {
    const { content } = await renderSaved({ [collection]: [record] })

    content[collection] = []
    await returnFromBackground()

    expect(queryNoticeHeading()).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^No longer listed,/ })).toBeDisabled()
  })

  it('is reinstated when it is published again', async () => {
    const event = buildEvent()
    await storeBookmarks({ events: [event] })
    const { content } = await renderApp('/saved')
    await pressButton(/^Got it/)

    content.events = [event]
    await editRecord(event)

    expect(screen.getByText('Back on')).toBeOnTheScreen()
  })

  it.each([
    ['returns the event', (request, event) => request.reply(200, event)],
    ['times out', (request) => request.timeout()],
    ['gets a 404 from a captive portal', (request) => request.reply(404, '<h1>Not found</h1>')],
  ])('is not removed if GET /events/{id} %s', async (_name, mockResponse) => {
    const event = buildEvent()
    await storeBookmarks({ events: [event] })
    mockResponse(mockApi.onGet(`/events/${event.id}`), event)

    await renderApp('/saved')

    expect(mockApi.history.get.map(({ url }) => url)).toContain(`/events/${event.id}`)
    expect(queryNoticeHeading()).not.toBeOnTheScreen()
  })

  it.each([
    ['has ended', '2027-08-16T09:00:00-04:00'],
    ['has ended by the server’s clock only', '2027-08-15T23:58:00-04:00'],
  ])('is not removed if it is a weekend that %s', async (_name, deviceTime) => {
    jest.setSystemTime(new Date(deviceTime))
    await storeBookmarks({ weekends: [buildWeekend({ title: 'Fair', endDate: '2027-08-15' })] })

    await renderApp('/saved')

    expect(screen.getByRole('button', { name: /^Fair,/ })).toBeOnTheScreen()
    expect(queryNoticeHeading()).not.toBeOnTheScreen()
  })

  it('is not removed if the cache predates it', async () => {
    await renderApp('/saved')
    await storeBookmarks({ events: [buildEvent()], weekends: [buildWeekend()] })

    await restartOffline('/saved')

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2)
    expect(queryNoticeHeading()).not.toBeOnTheScreen()
  })
})
