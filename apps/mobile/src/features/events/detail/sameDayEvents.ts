import type { PublicEvent } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'
import { sortByNearestTown } from '@/domain/towns'

import { listEventsOnDate } from '../calendarLookup'
import type { Calendar } from '../CalendarProvider'

const MAX_EVENT_COUNT = 5

/** Other events on `date`: those in the town of `event` first, then by distance, then by time. */
export function listSameDayEvents(
  calendar: Calendar,
  event: PublicEvent,
  date: IsoDate,
): PublicEvent[] {
  const otherEvents = listEventsOnDate(calendar, date).filter(({ id }) => id !== event.id)
  return sortByNearestTown(otherEvents, event.town).slice(0, MAX_EVENT_COUNT)
}
