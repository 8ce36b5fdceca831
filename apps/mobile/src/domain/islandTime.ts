// Conversions between instants and island wall-clock time.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime'
import { differenceInHours } from 'date-fns/differenceInHours'

import type { IsoDate, IsoTime } from './dates'

export const ISLAND_TIME_ZONE = 'America/New_York'

export interface IslandDateTime {
  date: IsoDate
  time: IsoTime
}

// formatInTimeZone from date-fns-tz is an hour off inside the device's own DST gap.
const ISLAND_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: ISLAND_TIME_ZONE,
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
})

/** Uses `Intl`, which is slow on Hermes. For a timestamp from the API, use `splitTimestamp`. */
export function toIslandDateTime(instant: Date | number): IslandDateTime {
  const parts = ISLAND_FORMAT.formatToParts(instant)
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  )
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
}

export function toInstant(date: IsoDate, time: IsoTime = '00:00'): Date {
  return fromZonedTime(`${date}T${time}:00`, ISLAND_TIME_ZONE)
}

/** The API writes every timestamp with the island's offset, so its text is already island time. */
export function splitTimestamp(timestamp: string): IslandDateTime {
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) }
}

/** The inverse of `splitTimestamp`. A time that DST skips is replaced by one that exists. */
export function toIslandTimestamp(date: IsoDate, time: IsoTime = '00:00'): string {
  const instant = toInstant(date, time)
  const resolved = toIslandDateTime(instant)
  const wallClock = `${resolved.date}T${resolved.time}:00`
  const hoursBehindUtc = differenceInHours(instant, `${wallClock}Z`)
  return `${wallClock}-0${hoursBehindUtc}:00`
}

export function isDeviceInIslandTimeZone(): boolean {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone === ISLAND_TIME_ZONE
}
