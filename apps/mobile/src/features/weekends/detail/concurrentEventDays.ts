import type { PublicWeekend } from '@/api/generated/types.gen'
import { type IsoDate, listDates } from '@/domain/dates'
import { sortByNearestTown } from '@/domain/towns'
import { type EventDay, listEventsOnDate } from '@/features/events/calendarLookup'
import type { Calendar } from '@/features/events/CalendarProvider'

import { getFirstRemainingDate } from '../weekendLists'

const MAX_EVENTS_PER_DAY = 4

/**
 * The remaining days of `weekend` that have other scheduled events. Each day keeps the events
 * nearest to `weekend.town`, in time order.
 */
export function listConcurrentEventDays(
  calendar: Calendar,
  weekend: PublicWeekend,
  today: IsoDate,
): EventDay[] {
  return listDates(getFirstRemainingDate(weekend, today), weekend.endDate)
    .map((date) => buildEventDay(calendar, weekend, date))
    .filter(({ events }) => events.length > 0)
}

function buildEventDay(calendar: Calendar, weekend: PublicWeekend, date: IsoDate): EventDay {
  const events = listEventsOnDate(calendar, date).filter(
    (event) => event.weekendId !== weekend.id && event.scheduleStatus === 'scheduled',
  )
  const rankedEvents = weekend.town ? sortByNearestTown(events, weekend.town) : events
  const nearestEvents = new Set(rankedEvents.slice(0, MAX_EVENTS_PER_DAY))
  return { date, events: events.filter((event) => nearestEvents.has(event)) }
}
