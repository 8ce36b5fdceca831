import type { PublicScheduleItem } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'

interface ScheduleDay {
  date: IsoDate
  items: PublicScheduleItem[]
}

/** Days are in date order. Within a day, untimed items come first and the rest follow by time. */
export function groupScheduleByDay(schedule: PublicScheduleItem[]): ScheduleDay[] {
  const dates = [...new Set(schedule.map((item) => item.day))].sort()
  return dates.map((date) => ({
    date,
    items: schedule
      .filter((item) => item.day === date)
      .sort((a, b) => (a.time ?? '').localeCompare(b.time ?? '')),
  }))
}
