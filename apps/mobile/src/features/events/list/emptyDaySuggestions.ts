// Alternatives to a day on which the filter matches no event.
import type { PublicEvent } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'
import { type Town, TOWN_NEIGHBORS } from '@/domain/towns'

import { listEventsOnDate, listMonthDays } from '../calendarLookup'
import type { Calendar } from '../CalendarProvider'
import { type EventFilter, filterEvents } from './eventFilter'

const MAX_NEARBY_TOWN_COUNT = 3

interface NearbyTown {
  town: Town
  eventCount: number
}

/** The towns nearest to the filter's town that have events of its category on `date`. */
export function listNearbyTowns(
  calendar: Calendar,
  date: IsoDate,
  filter: EventFilter,
): NearbyTown[] {
  if (!filter.town) return []
  const events = listEventsOnDate(calendar, date)
  return TOWN_NEIGHBORS[filter.town]
    .map((town) => ({ town, eventCount: countEvents(events, { ...filter, town }) }))
    .filter(({ eventCount }) => eventCount > 0)
    .slice(0, MAX_NEARBY_TOWN_COUNT)
}

/** The first day after `date` on which any town has an event of the filter's category. */
export function findNextEventDate(
  calendar: Calendar,
  date: IsoDate,
  { category }: EventFilter,
): IsoDate | undefined {
  return calendar
    .flatMap(listMonthDays)
    .find((day) => day.date > date && countEvents(day.events, { town: null, category }) > 0)?.date
}

/** Canceled and postponed events are not counted. */
function countEvents(events: readonly PublicEvent[], filter: EventFilter): number {
  return filterEvents(events, filter).filter((event) => event.scheduleStatus === 'scheduled').length
}
