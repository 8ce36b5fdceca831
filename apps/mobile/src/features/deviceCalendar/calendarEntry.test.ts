import { buildEvent, buildWeekend } from '@tests/factories'

import { buildCalendarEntry } from './calendarEntry'

const PUBLIC_URL = 'https://tidings.example'

function buildEventEntry(fields) {
  return buildCalendarEntry({ kind: 'event', event: buildEvent(fields) }, PUBLIC_URL)
}

function buildWeekendEntry(fields) {
  return buildCalendarEntry({ kind: 'weekend', weekend: buildWeekend(fields) }, PUBLIC_URL)
}

it('defaults to a duration of one hour if endsAt is null', () => {
  const { period } = buildEventEntry({ startsAt: '2027-07-10T19:00:00-04:00', endsAt: null })

  expect(period.endsAt).toEqual(new Date('2027-07-10T20:00:00-04:00'))
})

it('ends an all-day event on its last date, not at its exclusive endsAt', () => {
  const { period } = buildEventEntry({
    allDay: true,
    startsAt: '2027-07-10T00:00:00-04:00',
    endsAt: '2027-07-11T00:00:00-04:00',
  })

  expect(period).toEqual({ allDay: true, firstDate: '2027-07-10', lastDate: '2027-07-10' })
})

it('spans a weekend from startDate through endDate', () => {
  const { period } = buildWeekendEntry({ startDate: '2027-08-19', endDate: '2027-08-22' })

  expect(period).toEqual({ allDay: true, firstDate: '2027-08-19', lastDate: '2027-08-22' })
})

it('puts each URL on its own line of the notes', () => {
  const { notes } = buildEventEntry({
    id: 'a1',
    description: 'Bring a chair.',
    url: 'https://fair.example/tickets',
  })

  expect(notes).toBe(
    'Bring a chair.\n\nhttps://fair.example/tickets\n\nhttps://tidings.example/share/events/a1',
  )
})

it('joins the place, address, town and state as the location', () => {
  const { location } = buildEventEntry({ address: '89 Main Street' })

  expect(location).toBe('Old Whaling Church, 89 Main Street, Edgartown, MA')
})

it('uses the island as the location if town is null', () => {
  expect(buildWeekendEntry({ town: null }).location).toBe('Martha’s Vineyard, MA')
})
