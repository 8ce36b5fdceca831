import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'

/** The inclusive range of dates that a form accepts. */
export interface DateWindow {
  /** Today, or undefined to accept past dates. */
  minDate?: IsoDate
  maxDate: IsoDate
}

export function findDateError(
  date: IsoDate,
  { minDate, maxDate }: Partial<DateWindow>,
): string | undefined {
  if (!date) return 'Choose a date.'
  if (minDate && date < minDate) return 'Choose today or a later date.'
  if (maxDate && date > maxDate) {
    return `Choose a date on or before ${formatDate(maxDate, 'monthDayYear')}.`
  }
  return undefined
}
