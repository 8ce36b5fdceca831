import * as z from 'zod'

import type { EditorWeekend, WeekendInput } from '@/api/generated/types.gen'
import { zScheduleItemInput } from '@/api/generated/zod.gen'
import { createTextSchema, toOptionalText } from '@/components/form/fieldSchemas'
import type { IsoDate } from '@/domain/dates'
import { createWeekendFormSchema } from '@/features/eventForm/weekendFormSchema'
import {
  EMPTY_WEEKEND_VALUES,
  toWeekendContent,
  toWeekendFormValues,
  type WeekendFormValues,
} from '@/features/eventForm/weekendFormValues'

import { coverSchema, toCoverValues } from '../images/coverValues'
import {
  scheduleStatusSchema,
  toScheduleStatusInput,
  toScheduleStatusValues,
} from '../listings/scheduleStatusValues'

const scheduleItemSchema = z.object({
  title: createTextSchema(zScheduleItemInput.shape.title, 'Say what’s happening.'),
  day: z.string(),
  time: z.string(),
  place: createTextSchema(zScheduleItemInput.shape.place),
  eventId: z.string().nullable(),
})

const editorFieldsSchema = scheduleStatusSchema.extend({
  cover: coverSchema,
  featured: z.boolean(),
  featureOrder: z
    .string()
    .trim()
    .regex(/^\d{0,4}$/, 'Enter a whole number up to 9999.'),
  sponsorId: z.string().nullable(),
  schedule: z.array(scheduleItemSchema),
})

export type ScheduleItemValues = z.infer<typeof scheduleItemSchema>
export type WeekendValues = WeekendFormValues & z.infer<typeof editorFieldsSchema>

export function createWeekendSchema(maxDate: IsoDate): z.ZodType<WeekendValues, WeekendValues> {
  return createWeekendFormSchema({ maxDate })
    .safeExtend(editorFieldsSchema.shape)
    .superRefine(({ startDate, endDate, schedule }, context) => {
      for (const [index, { day }] of schedule.entries()) {
        if (day && startDate <= day && day <= endDate) continue
        const message = 'Choose one of the weekend’s days.'
        context.addIssue({ code: 'custom', path: ['schedule', index, 'day'], message })
      }
    })
}

export function toWeekendValues(weekend: EditorWeekend | undefined): WeekendValues {
  return {
    ...(weekend ? toWeekendFormValues(weekend) : EMPTY_WEEKEND_VALUES),
    ...toScheduleStatusValues(weekend),
    cover: toCoverValues(weekend),
    featured: weekend?.featured ?? false,
    featureOrder: String(weekend?.featureOrder ?? 0),
    sponsorId: weekend?.sponsorId ?? null,
    schedule: (weekend?.schedule ?? []).map(({ title, day, time, place, eventId }) => ({
      title,
      day,
      time: time ?? '',
      place: place ?? '',
      eventId,
    })),
  }
}

export function toWeekendInput(values: WeekendValues): WeekendInput {
  return {
    ...toWeekendContent(values),
    ...toScheduleStatusInput(values),
    ...values.cover,
    featured: values.featured,
    featureOrder: Number(values.featureOrder),
    sponsorId: values.sponsorId,
    schedule: values.schedule.map((item) => ({
      ...item,
      time: item.time || null,
      place: toOptionalText(item.place),
    })),
  }
}
