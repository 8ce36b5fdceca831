// Groups bookmarks by date and finds their overlaps.
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping'

import type { IsoDate } from '@/domain/dates'
import { isEventPast } from '@/features/events/eventProgress'

import { type Bookmark, excludeBookmarks } from '../bookmarks'
import { getInterval, type Snapshot } from '../snapshot'

export interface PlanDay {
  date: IsoDate
  /** Weekends, then the day's own events by start time, then multi-day events. */
  bookmarks: Bookmark[]
}

export interface Plan {
  /** By start time. Includes what ended earlier today. */
  upcoming: Bookmark[]
  /** The days on which an upcoming bookmark starts. One that has started counts as today's. */
  days: PlanDay[]
  /** Most recent first. */
  past: Bookmark[]
}

export function buildPlan(bookmarks: Bookmark[], now: number, today: IsoDate): Plan {
  const sorted = [...bookmarks].sort(
    (a, b) => getInterval(a.current).start - getInterval(b.current).start,
  )
  const upcoming = sorted.filter(
    ({ current }) => current.lastDate >= today || !isEventPast(current, now, today),
  )
  const clampToToday = (date: IsoDate): IsoDate => (date < today ? today : date)
  const getLastListedDate = ({ scheduleStatus, firstDate, lastDate }: Snapshot): IsoDate =>
    clampToToday(scheduleStatus === 'scheduled' ? lastDate : firstDate)
  const dates = new Set(upcoming.map(({ current }) => clampToToday(current.firstDate)))
  const days = [...dates].map((date) => ({
    date,
    bookmarks: upcoming
      .filter(({ current }) => current.firstDate <= date && date <= getLastListedDate(current))
      .sort((a, b) => getGroupIndex(a.current) - getGroupIndex(b.current)),
  }))
  return { upcoming, days, past: excludeBookmarks(sorted, upcoming).reverse() }
}

/** Returns the other `bookmarks` that take place at the same time as `snapshot`. */
export function findOverlaps(snapshot: Snapshot, bookmarks: Bookmark[]): Snapshot[] {
  if (!canOverlap(snapshot)) return []
  return bookmarks
    .map(({ current }) => current)
    .filter((other) => other.id !== snapshot.id && canOverlap(other))
    .filter((other) => areIntervalsOverlapping(getInterval(snapshot), getInterval(other)))
}

/** All-day and multi-day listings can be visited at any time, so they overlap nothing. */
function canOverlap({ scheduleStatus, allDay, firstDate, lastDate }: Snapshot): boolean {
  return scheduleStatus === 'scheduled' && !allDay && firstDate === lastDate
}

function getGroupIndex({ kind, firstDate, lastDate }: Snapshot): number {
  if (kind === 'weekend') return 0
  return firstDate === lastDate ? 1 : 2
}
