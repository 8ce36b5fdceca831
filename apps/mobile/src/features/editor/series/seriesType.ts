import { getEditorSeries } from '@/api/generated/sdk.gen'
import type { EditorSeries } from '@/api/generated/types.gen'

import type { RecordType } from '../records/RecordType'

export const SERIES_TYPE: RecordType<EditorSeries> = {
  name: 'repeating event',
  listPath: '/editor/events',
  loadRecord: async (id) => (await getEditorSeries({ path: { id } })).data,
}
