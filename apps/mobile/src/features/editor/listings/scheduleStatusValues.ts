import * as z from 'zod'

import type { PublicEvent } from '@/api/generated/types.gen'
import { zEventInput, zScheduleStatus } from '@/api/generated/zod.gen'
import { createTextSchema, toOptionalText } from '@/components/form/fieldSchemas'

export const scheduleStatusSchema = z.object({
  scheduleStatus: zScheduleStatus,
  scheduleStatusNote: createTextSchema(zEventInput.shape.scheduleStatusNote),
})

export type ScheduleStatusValues = z.infer<typeof scheduleStatusSchema>

type ScheduleStatusInput = Pick<PublicEvent, keyof ScheduleStatusValues>

export function toScheduleStatusValues(
  listing: ScheduleStatusInput | undefined,
): ScheduleStatusValues {
  return {
    scheduleStatus: listing?.scheduleStatus ?? 'scheduled',
    scheduleStatusNote: listing?.scheduleStatusNote ?? '',
  }
}

export function toScheduleStatusInput(values: ScheduleStatusValues): ScheduleStatusInput {
  return {
    scheduleStatus: values.scheduleStatus,
    scheduleStatusNote: toOptionalText(values.scheduleStatusNote),
  }
}
