import { subMinutes } from 'date-fns/subMinutes'

import { shiftDate } from '@/domain/dates'
import { toInstant } from '@/domain/islandTime'
import type { Snapshot } from '@/features/bookmarks/snapshot'

export const LEAD_TIMES = ['quarterHour', 'hour', 'day', 'week'] as const

/** How long before a listing starts its reminder is delivered. */
export type LeadTime = (typeof LEAD_TIMES)[number]

const LABELS: Record<LeadTime, string> = {
  quarterHour: '15 minutes before',
  hour: '1 hour before',
  day: 'The day before',
  week: 'A week before',
}

/** Island time. An all-day listing starts at midnight, so its shorter lead times all mean this. */
const SAME_DAY_TIME = '08:00'
/** Island time. It is daytime across the US, where a visitor may still be. */
const EARLIER_DAY_TIME = '12:00'

export function getTriggerTime(snapshot: Snapshot, leadTime: LeadTime): Date {
  if (leadTime === 'week') return toInstant(shiftDate(snapshot.firstDate, -7), EARLIER_DAY_TIME)
  if (leadTime === 'day') return toInstant(shiftDate(snapshot.firstDate, -1), EARLIER_DAY_TIME)
  if (snapshot.allDay) return toInstant(snapshot.firstDate, SAME_DAY_TIME)
  return subMinutes(snapshot.startsAt, leadTime === 'hour' ? 60 : 15)
}

export function formatLeadTime({ allDay }: Snapshot, leadTime: LeadTime): string {
  const isSameDay = leadTime === 'quarterHour' || leadTime === 'hour'
  return allDay && isSameDay ? 'That morning' : LABELS[leadTime]
}

/** Returns the distinct lead times that trigger after `now`, shortest first. */
export function listAvailableLeadTimes(snapshot: Snapshot, now: number): LeadTime[] {
  if (snapshot.scheduleStatus !== 'scheduled') return []
  return LEAD_TIMES.filter((leadTime) => !(snapshot.allDay && leadTime === 'quarterHour')).filter(
    (leadTime) => getTriggerTime(snapshot, leadTime).getTime() > now,
  )
}

/** Returns undefined if no lead time is available. */
export function getDefaultLeadTime(snapshot: Snapshot, now: number): LeadTime | undefined {
  const leadTimes = listAvailableLeadTimes(snapshot, now)
  const preferredLeadTime = snapshot.allDay ? 'day' : 'hour'
  return leadTimes.includes(preferredLeadTime) ? preferredLeadTime : leadTimes[0]
}
