import { getEditorGuide } from '@/api/generated/sdk.gen'
import type { EditorGuide } from '@/api/generated/types.gen'

import type { RecordType } from '../records/RecordType'

export const GUIDE_TYPE: RecordType<EditorGuide> = {
  name: 'guide',
  listPath: '/editor/guides',
  loadRecord: async (id) => (await getEditorGuide({ path: { id } })).data,
}
