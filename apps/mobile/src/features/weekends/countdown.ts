import { differenceInHours } from 'date-fns/differenceInHours'

import { countDaysBetween, type IsoDate } from '@/domain/dates'
import { toInstant, toIslandDateTime } from '@/domain/islandTime'
import { formatCount } from '@/domain/textFormats'

const MIN_HOURS_FOR_DAY_COUNT = 48
const IN_PROGRESS_TEXT = 'Happening now'

/** The time from `now` until island midnight on `startDate`, for a weekend that has not ended. */
export function formatCountdown(startDate: IsoDate, now: number): string {
  const dayCount = countDaysBetween(toIslandDateTime(now).date, startDate)
  if (dayCount <= 0) return IN_PROGRESS_TEXT

  const startsAt = toInstant(startDate)
  if (differenceInHours(startsAt, now) >= MIN_HOURS_FOR_DAY_COUNT) return `${dayCount} days to go`

  const hourCount = differenceInHours(startsAt, now, { roundingMethod: 'ceil' })
  return `${formatCount(hourCount, 'hour')} to go`
}

/** The countdown of a list row, which changes only at midnight. */
export function formatRelativeStart(startDate: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, startDate)
  if (dayCount <= 0) return IN_PROGRESS_TEXT
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`
}
