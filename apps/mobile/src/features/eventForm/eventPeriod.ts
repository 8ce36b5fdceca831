// Converts between an event's timestamps and the island dates and times that a form shows.
import type { PublicEvent } from '@/api/generated/types.gen'
import { type IsoDate, type IsoTime, shiftDate } from '@/domain/dates'
import { splitTimestamp, toIslandTimestamp } from '@/domain/islandTime'

export type EventPeriod = Pick<PublicEvent, 'allDay' | 'startsAt' | 'endsAt'>

/** An unset date or time is ''. The times are ignored while `allDay` is true. */
export interface PeriodValues {
  allDay: boolean
  startDate: IsoDate
  startTime: IsoTime
  /** Inclusive. Unset means `startDate`. */
  endDate: IsoDate
  endTime: IsoTime
  /**
   * The timestamps of the edited record. An unchanged one is sent back as is, because a date and
   * a time omit its seconds and are ambiguous in the hour that repeats when DST ends.
   */
  loadedPeriod?: EventPeriod
}

export function toPeriodValues({ allDay, startsAt, endsAt }: EventPeriod): PeriodValues {
  const start = splitTimestamp(startsAt)
  const end = endsAt ? splitTimestamp(endsAt) : { date: start.date, time: '' }
  const endDate = allDay && endsAt ? shiftDate(end.date, -1) : end.date
  return {
    allDay,
    startDate: start.date,
    startTime: allDay ? '' : start.time,
    endDate: endDate === start.date ? '' : endDate,
    endTime: allDay ? '' : end.time,
    loadedPeriod: { allDay, startsAt, endsAt },
  }
}

export function toEventPeriod(values: PeriodValues): EventPeriod {
  const { allDay, startDate, startTime, endTime, loadedPeriod } = values
  const endDate = values.endDate || startDate
  if (allDay) {
    return {
      allDay,
      startsAt: toIslandTimestamp(startDate),
      endsAt: toIslandTimestamp(shiftDate(endDate, 1)),
    }
  }
  return {
    allDay,
    startsAt: resolveTimestamp(startDate, startTime, loadedPeriod?.startsAt),
    endsAt: endTime ? resolveTimestamp(endDate, endTime, loadedPeriod?.endsAt) : null,
  }
}

function resolveTimestamp(date: IsoDate, time: IsoTime, loadedTimestamp?: string | null): string {
  return loadedTimestamp?.startsWith(`${date}T${time}`)
    ? loadedTimestamp
    : toIslandTimestamp(date, time)
}
