import { buildEvent } from '@tests/factories'

import { formatEventDetail, formatPeriod } from './eventDetails'

it.each([
  [null, 'Sat, Jul 10, 7:00 PM'],
  ['2027-07-10T21:00:00-04:00', 'Sat, Jul 10, 7:00 – 9:00 PM'],
  ['2027-07-11T01:00:00-04:00', 'Sat, Jul 10, 7:00 PM – Sun, Jul 11, 1:00 AM'],
])('formats a timed period with endsAt %s', (endsAt, expected) => {
  expect(formatPeriod({ startsAt: '2027-07-10T19:00:00-04:00', endsAt, allDay: false })).toBe(
    expected,
  )
})

it.each([
  ['2027-07-11T00:00:00-04:00', 'Sat, Jul 10'],
  ['2027-07-12T00:00:00-04:00', 'Sat, Jul 10 – Sun, Jul 11'],
])('excludes endsAt %s from an all-day period', (endsAt, expected) => {
  expect(formatPeriod({ startsAt: '2027-07-10T00:00:00-04:00', endsAt, allDay: true })).toBe(
    expected,
  )
})

it('includes the address and the coordinates in a location', () => {
  const event = buildEvent({ address: '89 Main Street', lat: 41.3906, lng: -70.5156 })

  expect(formatEventDetail(event, 'location')).toBe(
    'Old Whaling Church\n89 Main Street, Edgartown\nPin at 41.3906, -70.5156',
  )
})
