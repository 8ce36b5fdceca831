import { buildMultiDayEvent, buildOvernightEvent } from '@tests/eventFactories'
import { buildEvent } from '@tests/factories'

import {
  formatEventDateTime,
  formatEventTime,
  formatEventTimeOnDate,
  formatEventTimeWithZone,
} from './eventFormats'

const TIMED_MULTI_DAY_EVENT = buildMultiDayEvent({
  allDay: false,
  startsAt: '2027-09-12T09:00:00-04:00',
  endsAt: '2027-10-16T17:00:00-04:00',
})

it('formats a summer event in daylight time while the clock is in standard time', () => {
  jest.setSystemTime(new Date('2027-01-09T12:00:00-05:00'))
  const event = buildEvent({ startsAt: '2027-07-10T19:00:00-04:00' })

  expect(formatEventDateTime(event)).toBe('Sat, Jul 10 · 7:00 PM')
})

it.each([
  ['7:00 PM', buildEvent()],
  ['7:00 – 9:30 PM', buildEvent({ endsAt: '2027-07-10T21:30:00-04:00' })],
  ['9:00 PM – 1:00 AM', buildOvernightEvent()],
  ['All day', buildMultiDayEvent()],
  ['Starts 9:00 AM, ends 5:00 PM', TIMED_MULTI_DAY_EVENT],
])('formats the time "%s"', (expectedText, event) => {
  expect(formatEventTime(event)).toBe(expectedText)
})

it('omits the time zone of an all-day event', () => {
  expect(formatEventTimeWithZone(buildMultiDayEvent())).toBe('All day')
})

it('labels a later day of a multi-day event with its last date', () => {
  expect(formatEventTimeOnDate(TIMED_MULTI_DAY_EVENT, '2027-10-01')).toBe('Through Oct 16')
})

it('includes the start time on the first day of a timed multi-day event', () => {
  expect(formatEventTimeOnDate(TIMED_MULTI_DAY_EVENT, '2027-09-12')).toBe(
    '9:00 AM · Through Oct 16',
  )
})
