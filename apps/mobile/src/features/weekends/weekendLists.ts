// Each function expects `weekends` by start date, the order in which the API returns them.
import type { Holiday, PublicWeekend } from '@/api/generated/types.gen'
import { getMonth, type IsoDate, type IsoMonth } from '@/domain/dates'

export interface WeekendListItem {
  weekend: PublicWeekend
  /** Set on the first weekend of each month. */
  headerMonth: IsoMonth | undefined
}

/** A cached weekend may have ended since it was fetched. */
export function listUpcomingWeekends(weekends: PublicWeekend[], today: IsoDate): PublicWeekend[] {
  return weekends.filter((weekend) => weekend.endDate >= today)
}

/** If no weekend is featured, returns the next one. */
export function listFeaturedWeekends(weekends: PublicWeekend[]): PublicWeekend[] {
  const featuredWeekends = weekends
    .filter((weekend) => weekend.featured)
    .sort((a, b) => a.featureOrder - b.featureOrder || a.startDate.localeCompare(b.startDate))
  return featuredWeekends.length > 0 ? featuredWeekends : weekends.slice(0, 1)
}

/** A weekend in progress is listed under the current month. */
export function addMonthHeaders(weekends: PublicWeekend[], today: IsoDate): WeekendListItem[] {
  const months = weekends.map((weekend) => getMonth(getFirstRemainingDate(weekend, today)))
  return weekends.map((weekend, index) => ({
    weekend,
    headerMonth: months[index] === months[index - 1] ? undefined : months[index],
  }))
}

export function getFirstRemainingDate({ startDate }: PublicWeekend, today: IsoDate): IsoDate {
  return startDate > today ? startDate : today
}

export function findOverlappingHoliday(
  { startDate, endDate }: PublicWeekend,
  holidays: Holiday[],
): Holiday | undefined {
  return holidays.find(({ date }) => startDate <= date && date <= endDate)
}
