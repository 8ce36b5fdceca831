import { screen } from '@testing-library/react-native'
import { pressButton, pressControl, setOnline } from '@tests/actions'
import { buildMultiDayEvent } from '@tests/eventFactories'
import { buildEvent, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp, restartApp } from '@tests/renderApp'

const DESCRIPTION =
  'Tickets (https://fair.example/tickets).\n\nAges 5-12, ZIP 02575. Call 508-555-0142.'

function renderDetail(event, options) {
  return renderApp(`/events/${event.id}`, { events: [event], ...options })
}

it('acceptance check 8: shows special characters in the title', async () => {
  await renderDetail(buildEvent({ title: 'Café Night – Kids’ Edition' }))

  expect(screen.getByRole('heading', { name: 'Café Night – Kids’ Edition' })).toBeOnTheScreen()
})

it('acceptance check 9: lists the other two events of the day', async () => {
  const events = ['Concert', 'Lecture', 'Story Time'].map((title) => buildEvent({ title }))

  await renderDetail(events[0], { events })

  const rows = screen.getAllByRole('button', { name: /Saturday, Jul 10/ })
  expect(rows).toHaveLength(2)
  expect(rows[0]).toHaveTextContent(/Lecture/)
  expect(rows[1]).toHaveTextContent(/Story Time/)
})

it('uses the date parameter for "Also this day" of a multi-day event', async () => {
  const derby = buildMultiDayEvent()
  const concert = buildEvent({ startsAt: '2027-10-01T19:00:00-04:00' })

  await renderApp(`/events/${derby.id}?date=2027-10-01`, { events: [derby, concert] })

  expect(screen.getByText('Harbor Band Concert')).toBeOnTheScreen()
})

it('adds ET to the time on a device in another zone', async () => {
  await renderDetail(buildEvent())

  expect(screen.getByText('7:00 PM ET')).toBeOnTheScreen()
})

it('shows the status note of a scheduled event', async () => {
  await renderDetail(buildEvent({ scheduleStatusNote: 'Moved from Friday for rain' }))

  expect(screen.getByText('Moved from Friday for rain')).toBeOnTheScreen()
})

it('opens the weekend that the event is part of', async () => {
  const weekend = buildWeekend()
  await renderDetail(buildEvent({ weekendId: weekend.id }), { weekends: [weekend] })

  await pressButton('Part of Agricultural Fair')

  expect(screen).toHavePathname(`/weekends/${weekend.id}`)
})

describe('location', () => {
  it.each([
    [1, { lat: 41.39, lng: -70.51 }],
    [0, { lat: null, lng: null }],
    [0, { lat: 42.36, lng: -71.06 }],
  ])('shows %i maps for %j', async (expectedMapCount, coordinates) => {
    await renderDetail(buildEvent(coordinates))

    expect(screen.queryAllByLabelText(/^Map of the island/)).toHaveLength(expectedMapCount)
  })

  it('searches by place and town for Directions without coordinates', async () => {
    const { services } = await renderDetail(buildEvent())

    await pressButton('Directions')

    expect(services.links.openDirections).toHaveBeenCalledWith({
      searchQuery: 'Old Whaling Church, Edgartown, MA',
      coordinates: null,
    })
  })
})

describe('links', () => {
  it('opens a URL in the description', async () => {
    const { services } = await renderDetail(buildEvent({ description: DESCRIPTION }))

    await pressControl('link', 'https://fair.example/tickets')

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://fair.example/tickets')
  })

  it('repeats each link of the description as a button for a screen reader', async () => {
    const services = createFakeServices({ isScreenReaderEnabled: true })

    await renderDetail(buildEvent({ description: DESCRIPTION }), { services })

    expect(screen.getByRole('button', { name: 'https://fair.example/tickets' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: '508-555-0142' })).toBeOnTheScreen()
  })

  it('dials the phone field', async () => {
    const { services } = await renderDetail(buildEvent({ phone: '508-555-0142' }))

    await pressButton('Call 508-555-0142')

    expect(services.links.openExternalApp).toHaveBeenCalledWith('tel:+15085550142')
  })

  it('prefills the email that reports a change', async () => {
    const event = buildEvent({ title: 'Surf & Turf' })
    const { services } = await renderDetail(event)

    await pressButton('Report a change')

    const url = new URL(services.links.openExternalApp.mock.lastCall[0])
    expect({ recipient: url.pathname, ...Object.fromEntries(url.searchParams) }).toEqual({
      recipient: 'hello@tidings.example',
      subject: 'Change to “Surf & Turf”',
      body: `Surf & Turf\r\nSat, Jul 10 · 7:00 PM\r\nhttps://tidings.example/share/events/${event.id}\r\n\r\nWhat changed?\r\n`,
    })
  })
})

describe('loading', () => {
  it('opens a never-visited event offline after a restart', async () => {
    const derby = buildMultiDayEvent()
    await renderApp('/guides', { events: [derby] })
    await setOnline(false)

    await restartApp(`/events/${derby.id}`, { services: createFakeServices({ isOnline: false }) })

    expect(screen.getByRole('heading', { name: 'Fall Fishing Derby' })).toBeOnTheScreen()
  })

  it('requests an event that is outside the cached months', async () => {
    await renderDetail(buildEvent({ startsAt: '2027-05-01T19:00:00-04:00' }))

    expect(screen.getByRole('heading', { name: 'Harbor Band Concert' })).toBeOnTheScreen()
  })

  it('shows not-found after a 404', async () => {
    await renderDetail(buildEvent(), { events: [] })

    expect(screen.getByRole('heading', { name: 'This event isn’t listed' })).toBeOnTheScreen()
  })
})
