import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

import { getMonth, type IsoDate, type IsoMonth, type IsoTime } from './dates'

const DATE_PATTERNS = {
  /** Sat, Jul 10 */
  short: 'EEE, MMM d',
  /** Saturday, Jul 10 */
  long: 'EEEE, MMM d',
  /** Saturday, July 10, 2027 */
  full: 'EEEE, MMMM d, yyyy',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
  year: 'yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  dayOfMonth: 'd',
}

export function formatDate(
  date: IsoDate | IsoMonth,
  style: keyof typeof DATE_PATTERNS = 'short',
): string {
  return format(parseISO(date), DATE_PATTERNS[style])
}

/** "Thu, Aug 12 – Sun, Aug 15", or one date if both are equal. */
export function formatDateRange(firstDate: IsoDate, lastDate: IsoDate): string {
  if (firstDate === lastDate) return formatDate(firstDate)
  return `${formatDate(firstDate)} – ${formatDate(lastDate)}`
}

/** "Aug 12 – 15", "Sep 12 – Oct 16", or "Fri, Aug 20" if both dates are equal. */
export function formatCompactDateRange(firstDate: IsoDate, lastDate: IsoDate): string {
  if (firstDate === lastDate) return formatDate(firstDate)
  const lastDateStyle = getMonth(firstDate) === getMonth(lastDate) ? 'dayOfMonth' : 'monthDay'
  return `${formatDate(firstDate, 'monthDay')} – ${formatDate(lastDate, lastDateStyle)}`
}

/** "July – August 2027", or "July 2027" if both dates are in one month. */
export function formatMonthRange(firstDate: IsoDate, lastDate: IsoDate): string {
  const lastMonthText = formatDate(lastDate, 'monthYear')
  if (getMonth(firstDate) === getMonth(lastDate)) return lastMonthText
  return `${formatDate(firstDate, 'month')} – ${lastMonthText}`
}

/** "7:00 PM" */
export function formatTime(time: IsoTime): string {
  return `${formatClockTime(time)} ${getMeridiem(time)}`
}

/** "7:30 – 9:30 PM" or "9:00 PM – 1:00 AM" */
export function formatTimeRange(startTime: IsoTime, endTime: IsoTime): string {
  const sharesMeridiem = startTime < endTime && getMeridiem(startTime) === getMeridiem(endTime)
  const startText = sharesMeridiem ? formatClockTime(startTime) : formatTime(startTime)
  return `${startText} – ${formatTime(endTime)}`
}

function formatClockTime(time: IsoTime): string {
  const hour = Number(time.slice(0, 2)) % 12 || 12
  return `${hour}:${time.slice(3)}`
}

function getMeridiem(time: IsoTime): string {
  return time < '12:00' ? 'AM' : 'PM'
}
