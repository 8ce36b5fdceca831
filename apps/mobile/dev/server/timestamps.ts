import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone'

import type { IsoDate } from '@/domain/dates'
import { ISLAND_TIME_ZONE, toIslandDateTime } from '@/domain/islandTime'

export function formatIslandTimestamp(instant: Date | string = new Date()): string {
  return formatInTimeZone(instant, ISLAND_TIME_ZONE, "yyyy-MM-dd'T'HH:mm:ssXXX")
}

export function getIslandDate(instant: number = Date.now()): IsoDate {
  return toIslandDateTime(instant).date
}
