// The label and the text of each group of event fields that a source can change.
import type { EventDetail, EventValues } from '@/api/generated/types.gen'
import { SCHEDULE_STATUS_LABELS } from '@/components/ScheduleStatusTag'
import { formatDate, formatDateRange, formatTime, formatTimeRange } from '@/domain/dateFormats'
import { shiftDate } from '@/domain/dates'
import { type IslandDateTime, splitTimestamp } from '@/domain/islandTime'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { EVENT_CATEGORY_NAMES } from '@/features/events/eventCategoryNames'

export const EVENT_DETAIL_LABELS: Record<EventDetail, string> = {
  scheduleStatus: 'Status',
  title: 'Title',
  time: 'Time',
  location: 'Place',
  category: 'Kind',
  price: 'Price',
  url: 'Website',
  phone: 'Phone',
  description: 'Description',
}

/** Returns null or '' if the event has no value for `detail`. */
export function formatEventDetail(event: EventValues, detail: EventDetail): string | null {
  switch (detail) {
    case 'scheduleStatus':
      return SCHEDULE_STATUS_LABELS[event.scheduleStatus] ?? 'Going ahead'
    case 'time':
      return formatPeriod(event, '\n')
    case 'location':
      return formatFullLocation(event)
    case 'category':
      return EVENT_CATEGORY_NAMES[event.category]
    case 'price':
      return event.priceText
    default:
      return event[detail]
  }
}

/** "Sat, Jul 10, 7:00 – 9:00 PM", for imported values, which have no `firstDate` or `lastDate`. */
export function formatPeriod(
  event: Pick<EventValues, 'startsAt' | 'endsAt' | 'allDay'>,
  separator = ', ',
): string {
  const start = splitTimestamp(event.startsAt)
  if (event.endsAt === null)
    return event.allDay ? formatDate(start.date) : formatDateTime(start, separator)

  const end = splitTimestamp(event.endsAt)
  // endsAt is exclusive: an all-day event ends at the midnight after its last date.
  if (event.allDay) return formatDateRange(start.date, shiftDate(end.date, -1))
  if (start.date !== end.date) return `${formatDateTime(start)} – ${formatDateTime(end)}`
  return joinParts([formatDate(start.date), formatTimeRange(start.time, end.time)], separator)
}

function formatDateTime({ date, time }: IslandDateTime, separator = ', '): string {
  return joinParts([formatDate(date), formatTime(time)], separator)
}

function formatFullLocation({ place, address, town, lat, lng }: EventValues): string {
  const pinText = lat !== null && lng !== null && `Pin at ${lat.toFixed(4)}, ${lng.toFixed(4)}`
  return joinParts([place, joinParts([address, TOWN_NAMES[town]], ', '), pinText], '\n')
}
