import { getEditorWeekend } from '@/api/generated/sdk.gen'
import type { EditorWeekend } from '@/api/generated/types.gen'

import type { RecordType } from '../records/RecordType'

export const WEEKEND_TYPE: RecordType<EditorWeekend> = {
  name: 'weekend',
  listPath: '/editor/weekends',
  loadRecord: async (id) => (await getEditorWeekend({ path: { id } })).data,
}
