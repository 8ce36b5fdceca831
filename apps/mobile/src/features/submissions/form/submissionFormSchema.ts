import type * as z from 'zod'

import { zEventSubmission } from '@/api/generated/zod.gen'
import { createTextSchema } from '@/components/form/fieldSchemas'
import type { DateWindow } from '@/features/eventForm/dateWindow'
import { createEventFormSchema } from '@/features/eventForm/eventFormSchema'
import { createWeekendFormSchema } from '@/features/eventForm/weekendFormSchema'

import { type SubmissionValues, submissionValuesSchema } from '../submissionValues'

const contact = createTextSchema(zEventSubmission.shape.contact)

/** Applies the rules of the chosen kind, and passes the fields of the other kind through. */
export function createSubmissionFormSchema(
  dateWindow: DateWindow,
): z.ZodType<SubmissionValues, SubmissionValues> {
  const schemasByKind = {
    event: createEventFormSchema(dateWindow).safeExtend({ contact }),
    weekend: createWeekendFormSchema(dateWindow).safeExtend({ contact }),
  }
  return submissionValuesSchema.superRefine((values, context) => {
    const issues = schemasByKind[values.kind].safeParse(values).error?.issues ?? []
    for (const { path, message } of issues) context.addIssue({ code: 'custom', path, message })
  })
}
