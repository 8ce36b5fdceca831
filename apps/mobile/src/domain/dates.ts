// Calendar arithmetic on ISO strings, which have no time zone and sort chronologically.
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval'
import { formatISO } from 'date-fns/formatISO'
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth'
import { parseISO } from 'date-fns/parseISO'

/** "YYYY-MM-DD" */
export type IsoDate = string
/** "YYYY-MM" */
export type IsoMonth = string
/** "HH:MM", 24-hour */
export type IsoTime = string

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount))
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(toIsoDate(addMonths(parseISO(month), monthCount)))
}

export function countDaysBetween(earlierDate: IsoDate, laterDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate))
}

/** Returns the date from `firstDate` through `lastDate` that is nearest to `date`. */
export function clampDate(date: IsoDate, firstDate: IsoDate, lastDate: IsoDate): IsoDate {
  if (date < firstDate) return firstDate
  return date > lastDate ? lastDate : date
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return parseISO(date).getDay()
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7)
}

export function getMonthBounds(month: IsoMonth): { from: IsoDate; to: IsoDate } {
  return { from: `${month}-01`, to: toIsoDate(lastDayOfMonth(parseISO(month))) }
}

/** Both bounds are inclusive. Returns no dates if `lastDate` is before `firstDate`. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  if (lastDate < firstDate) return []
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(toIsoDate)
}

export function listMonths(firstDate: IsoDate, lastDate: IsoDate): IsoMonth[] {
  const interval = { start: parseISO(firstDate), end: parseISO(lastDate) }
  return eachMonthOfInterval(interval).map(toIsoDate).map(getMonth)
}

function toIsoDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' })
}
