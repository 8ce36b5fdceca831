import { getEditorEvent } from '@/api/generated/sdk.gen'
import type { EditorEvent } from '@/api/generated/types.gen'

import type { RecordType } from '../records/RecordType'

export const EVENT_TYPE: RecordType<EditorEvent> = {
  name: 'event',
  listPath: '/editor/events',
  loadRecord: async (id) => (await getEditorEvent({ path: { id } })).data,
}
