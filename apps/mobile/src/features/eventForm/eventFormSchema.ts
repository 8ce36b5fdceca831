import * as z from 'zod'

import { zEventPayload } from '@/api/generated/zod.gen'
import {
  createPhoneSchema,
  createTextSchema,
  createUrlSchema,
} from '@/components/form/fieldSchemas'
import { countDaysBetween, type IsoDate, type IsoTime } from '@/domain/dates'
import { splitTimestamp, toIslandTimestamp } from '@/domain/islandTime'

import { addFieldIssues } from './addFieldIssues'
import { type DateWindow, findDateError } from './dateWindow'
import type { EventFormValues } from './eventFormValues'
import { isPinStale, type MapPin } from './eventLocation'
import { type EventPeriod, toEventPeriod } from './eventPeriod'
import { listOccurrenceDates, type Recurrence } from './recurrence'

const apiFields = zEventPayload.shape

const eventFieldsSchema = z.object({
  title: createTextSchema(apiFields.title, 'Enter a title.'),
  allDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
  loadedPeriod: z.custom<EventPeriod>().optional(),
  recurrence: z.custom<Recurrence>(),
  town: apiFields.town.nullable().refine(Boolean, 'Choose a town.'),
  place: createTextSchema(apiFields.place, 'Enter a place.'),
  address: createTextSchema(apiFields.address),
  pin: z.custom<MapPin>().nullable(),
  category: apiFields.category,
  priceText: createTextSchema(apiFields.priceText),
  url: createUrlSchema(apiFields.url),
  phone: createPhoneSchema(apiFields.phone),
  description: createTextSchema(apiFields.description),
})

/** Validates `EventFormValues`. Add fields with `safeExtend`. */
export function createEventFormSchema(dateWindow: DateWindow): typeof eventFieldsSchema {
  return eventFieldsSchema.superRefine((values, context) =>
    addFieldIssues(context, {
      startDate: findDateError(values.startDate, dateWindow),
      startTime: findStartTimeError(values),
      endDate: findEndDateError(values),
      endTime: findEndTimeError(values),
      'recurrence.untilDate': findRecurrenceError(values, dateWindow),
      pin: findPinError(values),
    }),
  )
}

function findStartTimeError({ allDay, startDate, startTime }: EventFormValues): string | undefined {
  if (allDay) return undefined
  if (!startTime) return 'Choose a start time, or turn on All day.'
  return startDate ? findDstGapError(startDate, startTime) : undefined
}

function findEndDateError({ startDate, endDate, recurrence }: EventFormValues): string | undefined {
  if (!startDate || !endDate) return undefined
  if (endDate < startDate) return 'The end date can’t be before the start.'
  // An endDate that was meant as untilDate would make every occurrence as long as the series.
  const [firstDate, secondDate] = listOccurrenceDates(startDate, recurrence)
  if (!firstDate || !secondDate) return undefined
  const overlaps = countDaysBetween(startDate, endDate) > countDaysBetween(firstDate, secondDate)
  return overlaps ? 'The event must end before it repeats.' : undefined
}

function findEndTimeError(values: EventFormValues): string | undefined {
  const { allDay, startDate, startTime, endTime } = values
  const endDate = values.endDate || startDate
  if (allDay || !startDate || !startTime || endDate < startDate) return undefined
  if (!endTime) return endDate > startDate ? 'Choose an end time for the last day.' : undefined

  const gapError = findDstGapError(endDate, endTime)
  if (gapError) return gapError
  const { startsAt, endsAt } = toEventPeriod(values)
  const isOrdered = endsAt !== null && Date.parse(endsAt) > Date.parse(startsAt)
  return isOrdered ? undefined : 'The end time must be after the start time.'
}

function findDstGapError(date: IsoDate, time: IsoTime): string | undefined {
  const exists = splitTimestamp(toIslandTimestamp(date, time)).time === time
  return exists ? undefined : 'Clocks skip from 2 to 3 AM that night. Choose another time.'
}

function findPinError({ pin, ...location }: EventFormValues): string | undefined {
  return pin && isPinStale(pin, location) ? 'Keep the pin or remove it.' : undefined
}

function findRecurrenceError(
  { startDate, recurrence }: EventFormValues,
  dateWindow: DateWindow,
): string | undefined {
  if (recurrence.frequency === 'never') return undefined
  const dateError = findDateError(recurrence.untilDate, dateWindow)
  if (dateError || !startDate) return dateError
  if (recurrence.untilDate < startDate) return 'The last date can’t be before the first.'

  const dates = listOccurrenceDates(startDate, recurrence)
  const issue = apiFields.occurrenceDates.safeParse(dates).error?.issues[0]
  if (issue?.code === 'too_big') return `An event can repeat on up to ${issue.maximum} dates.`
  return issue && 'Keep at least one date.'
}
