import { countDaysBetween, type IsoDate, shiftDate } from '@/domain/dates'

/**
 * Returns the number of days that moves a schedule to `startDate` after its weekend has moved.
 * Returns undefined if `days` already fit the weekend, or would not fit after the move.
 */
export function findScheduleOffset(
  days: IsoDate[],
  startDate: IsoDate,
  endDate: IsoDate,
): number | undefined {
  const sortedDays = [...days].sort()
  const firstDay = sortedDays[0]
  const lastDay = sortedDays.at(-1)
  if (!firstDay || !lastDay || !startDate) return undefined
  if (startDate <= firstDay && lastDay <= endDate) return undefined
  const dayOffset = countDaysBetween(firstDay, startDate)
  return shiftDate(lastDay, dayOffset) <= endDate ? dayOffset : undefined
}
