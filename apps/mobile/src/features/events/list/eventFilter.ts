import type { EventCategory, PublicEvent } from '@/api/generated/types.gen'
import type { Town } from '@/domain/towns'

import { type EventDay, listMonthDays } from '../calendarLookup'
import type { Calendar } from '../CalendarProvider'

/** A null field matches every event. */
export interface EventFilter {
  town: Town | null
  category: EventCategory | null
}

export function filterEvents(
  events: readonly PublicEvent[],
  { town, category }: EventFilter,
): PublicEvent[] {
  return events.filter(
    (event) => (!town || event.town === town) && (!category || event.category === category),
  )
}

/** Returns every day of the loaded months, each with its events that match `filter`. */
export function listFilteredDays(calendar: Calendar, filter: EventFilter): EventDay[] {
  return calendar
    .flatMap(listMonthDays)
    .map(({ date, events }) => ({ date, events: filterEvents(events, filter) }))
}
