import type { EditorEvent, EventInput } from '@/api/generated/types.gen'
import {
  EMPTY_EVENT_VALUES,
  type EventFormValues,
  toEventContent,
  toEventFormValues,
} from '@/features/eventForm/eventFormValues'

import { getInitialStatus } from '../listings/reviewStatus'
import {
  type ScheduleStatusValues,
  toScheduleStatusInput,
  toScheduleStatusValues,
} from '../listings/scheduleStatusValues'
import type { SaveRequest } from '../records/useSaveRecord'

export type EventValues = EventFormValues & ScheduleStatusValues

export function toEventValues(event: EditorEvent | undefined): EventValues {
  return {
    ...(event ? toEventFormValues(event) : EMPTY_EVENT_VALUES),
    ...toScheduleStatusValues(event),
  }
}

/** A copy has the content of `event`, but not its cancellation or its note. */
export function toCopiedEventValues(event: EditorEvent): EventValues {
  return toEventValues({ ...event, scheduleStatus: 'scheduled', scheduleStatusNote: null })
}

export function toEventInput({ values, updatedAt, intent }: SaveRequest<EventValues>): EventInput {
  return {
    ...toEventContent(values),
    ...toScheduleStatusInput(values),
    status: getInitialStatus(intent),
    updatedAt,
  }
}
