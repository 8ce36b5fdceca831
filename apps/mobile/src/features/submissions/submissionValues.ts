// The values of the submit form, which drafts and receipts also store.
import * as z from 'zod'

import type { SubmissionKind } from '@/api/generated/types.gen'
import { countDaysBetween, type IsoDate, shiftDate } from '@/domain/dates'
import { TOWNS } from '@/domain/towns'
import { EMPTY_EVENT_VALUES, type EventFormValues } from '@/features/eventForm/eventFormValues'
import { FREQUENCIES, listOccurrenceDates } from '@/features/eventForm/recurrence'

/** A weekend uses only some of the fields. The others are kept in case the kind changes back. */
export interface SubmissionValues extends EventFormValues {
  kind: SubmissionKind
  contact: string
}

export const EMPTY_SUBMISSION_VALUES: SubmissionValues = {
  ...EMPTY_EVENT_VALUES,
  kind: 'event',
  contact: '',
}

/** The storage format. It checks types only, because a draft can hold invalid input. */
export const submissionValuesSchema: z.ZodType<SubmissionValues, SubmissionValues> = z.object({
  kind: z.enum(['event', 'weekend']),
  title: z.string(),
  allDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
  recurrence: z.object({
    frequency: z.enum(FREQUENCIES),
    weekdays: z.array(z.number()),
    monthlyMode: z.enum(['ordinal', 'last']),
    untilDate: z.string(),
    skippedDates: z.array(z.string()),
  }),
  town: z.enum(TOWNS).nullable(),
  place: z.string(),
  address: z.string(),
  pin: z
    .object({
      town: z.enum(TOWNS),
      place: z.string(),
      address: z.string(),
      lat: z.number(),
      lng: z.number(),
    })
    .nullable(),
  category: z.enum(['music', 'art', 'talk', 'kids', 'market', 'other']),
  priceText: z.string(),
  url: z.string(),
  phone: z.string(),
  description: z.string(),
  contact: z.string(),
})

/** Returns null unless the values describe a repeating event. */
export function listSeriesDates({
  kind,
  startDate,
  recurrence,
}: SubmissionValues): IsoDate[] | null {
  const isSeries = kind === 'event' && recurrence.frequency !== 'never'
  return isSeries ? listOccurrenceDates(startDate, recurrence) : null
}

/** The date on which the last occurrence ends. */
export function getLastDate(values: SubmissionValues): IsoDate {
  const { startDate, endDate } = values
  const lastStartDate = listSeriesDates(values)?.at(-1) ?? startDate
  return shiftDate(lastStartDate, countDaysBetween(startDate, endDate || startDate))
}
