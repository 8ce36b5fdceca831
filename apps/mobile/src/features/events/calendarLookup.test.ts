import { buildEventCalendar, buildMultiDayEvent, buildOvernightEvent } from '@tests/eventFactories'
import { buildEvent } from '@tests/factories'

import { findEvent, listEventsOnDate, listMonthDays } from './calendarLookup'

it.each([
  ['2027-09-11', 0],
  ['2027-09-12', 1],
  ['2027-09-30', 1],
  ['2027-10-01', 1],
  ['2027-10-16', 1],
  ['2027-10-17', 0],
])('on %s, lists an event of Sep 12 – Oct 16 %i times', (date, expectedCount) => {
  const calendar = buildEventCalendar([buildMultiDayEvent()])

  expect(listEventsOnDate(calendar, date)).toHaveLength(expectedCount)
})

it('lists a multi-day event after the single-day events', () => {
  const derby = buildMultiDayEvent()
  const concert = buildEvent({ startsAt: '2027-10-01T19:00:00-04:00' })

  expect(listEventsOnDate(buildEventCalendar([derby, concert]), '2027-10-01')).toEqual([
    concert,
    derby,
  ])
})

it('does not list an overnight event on the following date', () => {
  expect(listEventsOnDate(buildEventCalendar([buildOvernightEvent()]), '2027-07-11')).toEqual([])
})

it('reuses the index of an unchanged month', () => {
  const [eventMonth] = buildEventCalendar([buildEvent()])

  expect(listMonthDays(eventMonth)).toBe(listMonthDays(eventMonth))
})

it('finds an event in a later month', () => {
  const derby = buildMultiDayEvent()

  expect(findEvent(buildEventCalendar([buildEvent(), derby]), derby.id)).toBe(derby)
})
