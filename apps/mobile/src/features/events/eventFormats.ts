import type { PublicEvent } from '@/api/generated/types.gen'
import { formatDate, formatDateRange, formatTime, formatTimeRange } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { splitTimestamp } from '@/domain/islandTime'
import { joinParts } from '@/domain/textFormats'

type EventTiming = Pick<PublicEvent, 'startsAt' | 'endsAt' | 'allDay' | 'firstDate' | 'lastDate'>

/** "Today" or "Sun, Jul 11" */
export function formatDayHeading(date: IsoDate, today: IsoDate): string {
  return date === today ? 'Today' : formatDate(date)
}

/** "Sat, Jul 10" or "Sun, Sep 12 – Sat, Oct 16" */
export function formatEventDates(event: Pick<PublicEvent, 'firstDate' | 'lastDate'>): string {
  return formatDateRange(event.firstDate, event.lastDate)
}

/** "All day", "7:00 PM", "7:30 – 9:30 PM" or, over several days, "Starts 9:00 AM, ends 5:00 PM" */
export function formatEventTime(event: EventTiming): string {
  if (event.allDay) return 'All day'
  const startTime = splitTimestamp(event.startsAt).time
  if (event.endsAt === null) return formatTime(startTime)
  const endTime = splitTimestamp(event.endsAt).time
  if (event.firstDate === event.lastDate) return formatTimeRange(startTime, endTime)
  return `Starts ${formatTime(startTime)}, ends ${formatTime(endTime)}`
}

/** "7:30 – 9:30 PM ET", for a reader who may be in another time zone. */
export function formatEventTimeWithZone(event: EventTiming): string {
  return joinParts([formatEventTime(event), !event.allDay && 'ET'], ' ')
}

/** The time of an event that is listed under `date`. A multi-day event reads "Through Oct 16". */
export function formatEventTimeOnDate(event: EventTiming, date: IsoDate): string {
  if (event.firstDate === event.lastDate) return formatEventTime(event)
  const startsOnDate = !event.allDay && date === event.firstDate
  return joinParts([
    startsOnDate && formatTime(splitTimestamp(event.startsAt).time),
    `Through ${formatDate(event.lastDate, 'monthDay')}`,
  ])
}

/** "Sat, Jul 10 · 7:00 PM", or only the dates of a multi-day event. */
export function formatEventDateTime(event: EventTiming): string {
  const isSingleDay = event.firstDate === event.lastDate
  return joinParts([formatEventDates(event), isSingleDay && formatEventTime(event)])
}
