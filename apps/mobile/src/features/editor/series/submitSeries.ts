import { saveSeries } from '@/api/generated/sdk.gen'
import type { EditorEvent } from '@/api/generated/types.gen'
import { listOccurrenceDates } from '@/features/eventForm/recurrence'

import { type EventValues, toEventInput } from '../events/eventValues'
import { applyIntent } from '../listings/reviewStatus'
import type { SaveRequest } from '../records/useSaveRecord'

/** Saves the series `request.id` and resolves to its reference event. */
export async function submitSeries(request: SaveRequest<EventValues>): Promise<EditorEvent> {
  const { id, values, intent } = request
  const body = {
    event: toEventInput(request),
    occurrenceDates: listOccurrenceDates(values.startDate, values.recurrence),
  }
  const { events, referenceEvent } = (await saveSeries({ path: { id }, body })).data
  // A date that was decided separately keeps its status.
  await applyIntent(
    intent,
    events.filter((event) => event.status === referenceEvent.status),
  )
  return referenceEvent
}
