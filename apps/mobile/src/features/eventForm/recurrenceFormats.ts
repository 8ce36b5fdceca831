import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'

import {
  getMonthlyMode,
  getWeekdays,
  getWeekOrdinal,
  type MonthlyMode,
  type Recurrence,
} from './recurrence'

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
]
const ORDINAL_NAMES = ['First', 'Second', 'Third', 'Fourth']

/** "Daily", "Tuesdays, Thursdays", "Every other Tuesday" or "Last Fridays" */
export function formatRecurrence(startDate: IsoDate, recurrence: Recurrence): string {
  const weekdays = getWeekdays(startDate, recurrence)
  const weekdayNames = WEEKDAY_NAMES.filter((_name, index) => weekdays.includes(index))
  switch (recurrence.frequency) {
    case 'never':
      return 'Once'
    case 'daily':
      return 'Daily'
    case 'weekly':
      return weekdayNames.map((name) => `${name}s`).join(', ')
    case 'biweekly':
      return `Every other ${weekdayNames.join(', ')}`
    case 'monthly':
      return `${formatMonthlyWeekday(startDate, getMonthlyMode(startDate, recurrence))}s`
  }
}

/** "Second Tuesday" or "Last Friday" */
export function formatMonthlyWeekday(date: IsoDate, mode: MonthlyMode): string {
  const position = mode === 'last' ? 'Last' : ORDINAL_NAMES[getWeekOrdinal(date) - 1]
  return `${position} ${formatDate(date, 'weekday')}`
}
