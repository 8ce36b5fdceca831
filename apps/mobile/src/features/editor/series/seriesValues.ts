import type { EditorSeries } from '@/api/generated/types.gen'
import { countDaysBetween, shiftDate } from '@/domain/dates'
import { inferRecurrence } from '@/features/eventForm/recurrence'

import { type EventValues, toEventValues } from '../events/eventValues'

/** The reference event, moved to the first date, with a rule that yields every stored date. */
export function toSeriesValues({ events, referenceEvent }: EditorSeries): EventValues {
  const values = toEventValues(referenceEvent)
  const dates = [...new Set(events.map((event) => event.firstDate))]
  const [startDate = values.startDate] = dates
  const dayOffset = countDaysBetween(values.startDate, startDate)
  return {
    ...values,
    startDate,
    endDate: values.endDate && shiftDate(values.endDate, dayOffset),
    recurrence: inferRecurrence(dates),
  }
}
