// Events that span midnight, and the cached calendar.
import { buildEvent } from './factories'

/** Saturday 2027-07-10, 9 PM to 1 AM. */
export function buildOvernightEvent(overrides) {
  return buildEvent({
    title: 'Dock Dance',
    startsAt: '2027-07-10T21:00:00-04:00',
    endsAt: '2027-07-11T01:00:00-04:00',
    ...overrides,
  })
}

/** All day, 2027-09-12 through 2027-10-16. */
export function buildMultiDayEvent(overrides) {
  return buildEvent({
    title: 'Fall Fishing Derby',
    allDay: true,
    startsAt: '2027-09-12T00:00:00-04:00',
    endsAt: '2027-10-17T00:00:00-04:00',
    lastDate: '2027-10-16',
    ...overrides,
  })
}

/** July through October 2027. `events` must be in order of start time. */
export function buildEventCalendar(events) {
  return ['2027-07', '2027-08', '2027-09', '2027-10'].map((month) => ({
    month,
    events: events.filter(
      (event) => event.firstDate.slice(0, 7) <= month && month <= event.lastDate.slice(0, 7),
    ),
  }))
}
