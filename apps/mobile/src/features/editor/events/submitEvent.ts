import { getEditorSeries, saveEvent } from '@/api/generated/sdk.gen'
import type { EditorEvent } from '@/api/generated/types.gen'

import { applyIntent } from '../listings/reviewStatus'
import type { SaveRequest } from '../records/useSaveRecord'
import { type EventValues, toEventInput } from './eventValues'

/** 'following' includes the later dates of the event's series. */
export type EventScope = 'single' | 'following'

export async function submitEvent(
  request: SaveRequest<EventValues>,
  { scope, isDirty }: { scope: EventScope; isDirty: boolean },
): Promise<EditorEvent> {
  const { id, intent } = request
  // An unedited 'following' save copies all content, which a mere status change must not do.
  const contentScope = isDirty || intent === 'save' ? scope : 'single'
  const body = toEventInput(request)
  const { data: event } = await saveEvent({ path: { id }, query: { scope: contentScope }, body })
  if (intent !== 'save') {
    const laterEvents = scope === 'following' ? await loadLaterEvents(event) : []
    await applyIntent(intent, [event, ...laterEvents])
  }
  return event
}

/** Omits rejected dates, which stay rejected. */
async function loadLaterEvents({ seriesId, startsAt }: EditorEvent): Promise<EditorEvent[]> {
  if (!seriesId) return []
  const { data: series } = await getEditorSeries({ path: { id: seriesId } })
  return series.events.filter(
    (event) => event.status !== 'rejected' && Date.parse(event.startsAt) > Date.parse(startsAt),
  )
}
