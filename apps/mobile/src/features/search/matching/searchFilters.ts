import { getWeekdayIndex, type IsoDate, shiftDate } from '@/domain/dates'

import type { IndexEntry } from './searchIndex'

const DAYS_PER_WEEK = 7

export type SearchFilter = 'tonight' | 'thisWeekend' | 'free'

export interface SearchClock {
  /** In epoch milliseconds. */
  now: number
  today: IsoDate
}

/** The Friday and the Sunday of the weekend that is in progress, or else of the next one. */
export function getWeekendBounds(today: IsoDate): { friday: IsoDate; sunday: IsoDate } {
  const sunday = shiftDate(today, (DAYS_PER_WEEK - getWeekdayIndex(today)) % DAYS_PER_WEEK)
  return { friday: shiftDate(sunday, -2), sunday }
}

/** The predicate accepts an entry that has not ended and that passes every one of `filters`. */
export function createEntryPredicate(
  filters: SearchFilter[],
  { now, today }: SearchClock,
): (entry: IndexEntry) => boolean {
  const { friday, sunday } = getWeekendBounds(today)
  const requiresTonight = filters.includes('tonight')
  const requiresWeekend = filters.includes('thisWeekend')
  const requiresFree = filters.includes('free')

  return ({ timing, isFree }) => {
    if (timing === null) return filters.length === 0
    const { firstDate, lastDate, endTime, isEvening } = timing
    const hasEnded = endTime === null ? lastDate < today : endTime <= now
    if (hasEnded) return false
    if (requiresTonight && (!isEvening || firstDate > today)) return false
    if (requiresWeekend && (firstDate > sunday || lastDate < friday)) return false
    return isFree || !requiresFree
  }
}
