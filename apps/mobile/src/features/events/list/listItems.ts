// Flattens days into the cells of the virtualized list.
import type { PublicEvent, PublicWeekend } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'

import type { EventDay } from '../calendarLookup'
import { hasEventEnded } from '../eventProgress'

export type EventListItem =
  | { type: 'dayHeader'; date: IsoDate; eventCount: number }
  | { type: 'overnightHeader' }
  | { type: 'weekend'; date: IsoDate; weekend: PublicWeekend }
  | { type: 'event'; date: IsoDate; event: PublicEvent; isFirst: boolean; isLast: boolean }
  | { type: 'emptyDay'; hasWeekend: boolean }
  | { type: 'sponsor' }

/** The first of `days` is the selected day. A later day is omitted if nothing is listed on it. */
export function buildDayItems(
  days: readonly EventDay[],
  weekends: readonly PublicWeekend[],
): EventListItem[] {
  const sponsorDay = days.find(({ events }) => events.length > 0)
  const items: EventListItem[] = []
  for (const day of days) {
    const { date, events } = day
    const dayWeekends = weekends.filter(
      (weekend) => weekend.startDate <= date && date <= weekend.endDate,
    )
    if (events.length > 0 || dayWeekends.length > 0) {
      items.push({ type: 'dayHeader', date, eventCount: events.length })
    }
    for (const weekend of dayWeekends) items.push({ type: 'weekend', date, weekend })
    if (day === days[0] && events.length === 0) {
      items.push({ type: 'emptyDay', hasWeekend: dayWeekends.length > 0 })
    }
    items.push(...buildEventItems(day))
    if (day === sponsorDay) items.push({ type: 'sponsor' })
  }
  return items
}

/** The section for events that are still in progress although `previousDay` was their last day. */
export function buildOvernightItems(previousDay: EventDay, now: number): EventListItem[] {
  const { date } = previousDay
  const events = previousDay.events.filter(
    (event) =>
      event.lastDate === date &&
      event.scheduleStatus === 'scheduled' &&
      event.endsAt !== null &&
      !hasEventEnded(event, now),
  )
  if (events.length === 0) return []
  return [{ type: 'overnightHeader' }, ...buildEventItems({ date, events })]
}

export function listHeaderIndices(items: readonly EventListItem[]): number[] {
  const indices: number[] = []
  items.forEach(({ type }, index) => {
    if (type === 'dayHeader' || type === 'overnightHeader') indices.push(index)
  })
  return indices
}

/** A multi-day record has one item per day, so its key includes the date. */
export function getItemKey(item: EventListItem): string {
  if (item.type === 'event') return `${item.date}/${item.event.id}`
  if (item.type === 'weekend') return `${item.date}/${item.weekend.id}`
  return item.type === 'dayHeader' ? item.date : item.type
}

function buildEventItems({ date, events }: EventDay): EventListItem[] {
  return events.map((event, index) => ({
    type: 'event',
    date,
    event,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }))
}
