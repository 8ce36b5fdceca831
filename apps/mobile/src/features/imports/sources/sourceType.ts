import { getImportSource } from '@/api/generated/sdk.gen'
import type { EditorImportSource } from '@/api/generated/types.gen'
import type { RecordType } from '@/features/editor/records/RecordType'

export const SOURCE_TYPE: RecordType<EditorImportSource> = {
  name: 'source',
  listPath: '/editor/import-sources',
  loadRecord: async (id) => (await getImportSource({ path: { id } })).data,
}
