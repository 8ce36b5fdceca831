import { deleteEvent } from '@/api/generated/sdk.gen'

import { findRecord } from '../records/RecordType'
import { SERIES_TYPE } from './seriesType'

/** Deletes every event of the series `id`, if it exists. */
export async function deleteSeries(id: string): Promise<void> {
  const firstEvent = (await findRecord(SERIES_TYPE, id))?.events[0]
  if (firstEvent) await deleteEvent({ path: { id: firstEvent.id }, query: { scope: 'following' } })
}
