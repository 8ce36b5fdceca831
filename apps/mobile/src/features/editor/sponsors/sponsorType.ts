import { getEditorSponsor } from '@/api/generated/sdk.gen'
import type { EditorSponsor } from '@/api/generated/types.gen'

import type { RecordType } from '../records/RecordType'

export const SPONSOR_TYPE: RecordType<EditorSponsor> = {
  name: 'sponsor',
  listPath: '/editor/sponsors',
  loadRecord: async (id) => (await getEditorSponsor({ path: { id } })).data,
}
