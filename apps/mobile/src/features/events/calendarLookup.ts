// Reads the cached calendar. Dates are compared as strings, because `Intl` is slow on Hermes.
import type { PublicEvent } from '@/api/generated/types.gen'
import { getMonth, getMonthBounds, type IsoDate } from '@/domain/dates'

import type { Calendar } from './CalendarProvider'
import type { EventMonth } from './queries'

export interface EventDay {
  date: IsoDate
  /** The day's own events by start time, then the multi-day events. */
  events: readonly PublicEvent[]
}

const daysByMonth = new WeakMap<EventMonth, EventDay[]>()

/** Returns every day of the month, in order. The result is computed once per response. */
export function listMonthDays(eventMonth: EventMonth): readonly EventDay[] {
  const days = daysByMonth.get(eventMonth) ?? groupEventsByDay(eventMonth)
  daysByMonth.set(eventMonth, days)
  return days
}

/** Returns no events if the month of `date` has not loaded. */
export function listEventsOnDate(calendar: Calendar, date: IsoDate): readonly PublicEvent[] {
  const eventMonth = calendar.find(({ month }) => month === getMonth(date))
  if (!eventMonth) return []
  return listMonthDays(eventMonth)[getDayOfMonth(date) - 1]?.events ?? []
}

export function findEvent(calendar: Calendar, eventId: string): PublicEvent | undefined {
  for (const { events } of calendar) {
    const event = events.find(({ id }) => id === eventId)
    if (event) return event
  }
  return undefined
}

function groupEventsByDay({ month, events }: EventMonth): EventDay[] {
  const { from, to } = getMonthBounds(month)
  const eventLists = Array.from({ length: getDayOfMonth(to) }, (): PublicEvent[] => [])
  const singleDayEvents = events.filter((event) => event.firstDate === event.lastDate)
  const multiDayEvents = events.filter((event) => event.firstDate !== event.lastDate)

  for (const event of [...singleDayEvents, ...multiDayEvents]) {
    const firstDay = getDayOfMonth(event.firstDate < from ? from : event.firstDate)
    const lastDay = getDayOfMonth(event.lastDate > to ? to : event.lastDate)
    for (let day = firstDay; day <= lastDay; day += 1) eventLists[day - 1]?.push(event)
  }
  return eventLists.map((dayEvents, index) => ({
    date: `${month}-${String(index + 1).padStart(2, '0')}`,
    events: dayEvents,
  }))
}

function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8))
}
