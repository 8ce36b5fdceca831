// Expands a repetition rule to island dates. It has no times, so DST cannot shift a date.
import {
  countDaysBetween,
  getMonth,
  getWeekdayIndex,
  type IsoDate,
  listDates,
  shiftDate,
} from '@/domain/dates'

export const FREQUENCIES = ['never', 'daily', 'weekly', 'biweekly', 'monthly'] as const

export type Frequency = (typeof FREQUENCIES)[number]

/** Whether a monthly rule means "the fourth Friday" or "the last Friday". */
export type MonthlyMode = 'ordinal' | 'last'

export interface Recurrence {
  frequency: Frequency
  /** For the weekly frequencies; 0 is Sunday. Empty means the weekday of the start date. */
  weekdays: number[]
  /** Applies only if the start date fits both modes. */
  monthlyMode: MonthlyMode
  /** Inclusive, or '' while unset. */
  untilDate: IsoDate
  skippedDates: IsoDate[]
}

export const NO_RECURRENCE: Recurrence = {
  frequency: 'never',
  weekdays: [],
  monthlyMode: 'ordinal',
  untilDate: '',
  skippedDates: [],
}

/** Returns the dates of the rule in ascending order, including the skipped ones. */
export function listRuleDates(startDate: IsoDate, recurrence: Recurrence): IsoDate[] {
  if (recurrence.frequency === 'never') return [startDate]
  const dates = listDates(startDate, recurrence.untilDate)
  switch (recurrence.frequency) {
    case 'daily':
      return dates
    case 'weekly':
      return filterByWeekday(dates, getWeekdays(startDate, recurrence))
    case 'biweekly':
      return filterAlternateWeeks(filterByWeekday(dates, getWeekdays(startDate, recurrence)))
    case 'monthly':
      return filterByWeekday(dates, [getWeekdayIndex(startDate)]).filter(
        getMonthlyMode(startDate, recurrence) === 'last'
          ? isInLastWeek
          : (date) => getWeekOrdinal(date) === getWeekOrdinal(startDate),
      )
  }
}

export function listOccurrenceDates(startDate: IsoDate, recurrence: Recurrence): IsoDate[] {
  const skippedDates = new Set(recurrence.frequency === 'never' ? [] : recurrence.skippedDates)
  return listRuleDates(startDate, recurrence).filter((date) => !skippedDates.has(date))
}

/**
 * The inverse of `listOccurrenceDates`: the rule that yields exactly `dates` from the first of
 * them with the fewest skipped dates. `dates` must be ascending and unique.
 */
export function inferRecurrence(dates: IsoDate[]): Recurrence {
  const startDate = dates[0]
  const untilDate = dates.at(-1)
  if (!startDate || !untilDate) return NO_RECURRENCE

  const weekdays = [...new Set(dates.map(getWeekdayIndex))]
  const candidates: Recurrence[] = [
    { ...NO_RECURRENCE, untilDate, frequency: 'weekly', weekdays },
    { ...NO_RECURRENCE, untilDate, frequency: 'biweekly', weekdays },
    { ...NO_RECURRENCE, untilDate, frequency: 'monthly', monthlyMode: 'ordinal' },
    { ...NO_RECURRENCE, untilDate, frequency: 'monthly', monthlyMode: 'last' },
  ]
  const includedDates = new Set(dates)
  const skipOtherDates = (rule: Recurrence): Recurrence => ({
    ...rule,
    skippedDates: listRuleDates(startDate, rule).filter((date) => !includedDates.has(date)),
  })
  return candidates
    .map(skipOtherDates)
    .filter((rule) => listOccurrenceDates(startDate, rule).length === dates.length)
    .reduce(
      (best, rule) => (rule.skippedDates.length < best.skippedDates.length ? rule : best),
      skipOtherDates({ ...NO_RECURRENCE, untilDate, frequency: 'daily' }),
    )
}

export function getWeekdays(startDate: IsoDate, { weekdays }: Recurrence): number[] {
  return weekdays.length > 0 ? weekdays : [getWeekdayIndex(startDate)]
}

export function getMonthlyMode(startDate: IsoDate, { monthlyMode }: Recurrence): MonthlyMode {
  if (fitsBothMonthlyModes(startDate)) return monthlyMode
  return isInLastWeek(startDate) ? 'last' : 'ordinal'
}

export function fitsBothMonthlyModes(date: IsoDate): boolean {
  return getWeekOrdinal(date) === 4 && isInLastWeek(date)
}

/** Returns 2 for the second Tuesday of a month. */
export function getWeekOrdinal(date: IsoDate): number {
  return Math.ceil(Number(date.slice(8)) / 7)
}

function isInLastWeek(date: IsoDate): boolean {
  return getMonth(shiftDate(date, 7)) !== getMonth(date)
}

function filterByWeekday(dates: IsoDate[], weekdays: number[]): IsoDate[] {
  return dates.filter((date) => weekdays.includes(getWeekdayIndex(date)))
}

/** Weeks start on Monday, so that a Saturday and its Sunday stay together. */
function filterAlternateWeeks(dates: IsoDate[]): IsoDate[] {
  const [firstDate] = dates
  if (!firstDate) return []
  const firstMonday = shiftDate(firstDate, -((getWeekdayIndex(firstDate) + 6) % 7))
  return dates.filter((date) => countDaysBetween(firstMonday, date) % 14 < 7)
}
