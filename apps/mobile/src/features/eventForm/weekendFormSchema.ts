import * as z from 'zod'

import { zTown, zWeekendContent } from '@/api/generated/zod.gen'
import { createTextSchema, createUrlSchema } from '@/components/form/fieldSchemas'

import { addFieldIssues } from './addFieldIssues'
import { type DateWindow, findDateError } from './dateWindow'

const apiFields = zWeekendContent.shape

const weekendFieldsSchema = z.object({
  title: createTextSchema(apiFields.title, 'Enter a title.'),
  startDate: z.string(),
  endDate: z.string(),
  town: zTown.nullable(),
  url: createUrlSchema(apiFields.url),
  description: createTextSchema(apiFields.description),
})

/** Validates `WeekendFormValues`, whose first day must be in the window. Add fields with `safeExtend`. */
export function createWeekendFormSchema(dateWindow: DateWindow): typeof weekendFieldsSchema {
  return weekendFieldsSchema.superRefine(({ startDate, endDate }, context) =>
    addFieldIssues(context, {
      startDate: findDateError(startDate, dateWindow),
      endDate:
        endDate && endDate < startDate
          ? 'The last day can’t be before the first day.'
          : findDateError(endDate, { minDate: dateWindow.minDate }),
    }),
  )
}
