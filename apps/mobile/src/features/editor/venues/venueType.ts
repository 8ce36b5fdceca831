import { getEditorVenue } from '@/api/generated/sdk.gen'
import type { PublicVenue } from '@/api/generated/types.gen'

import type { RecordType } from '../records/RecordType'

export const VENUE_TYPE: RecordType<PublicVenue> = {
  name: 'venue',
  listPath: '/editor/venues',
  loadRecord: async (id) => (await getEditorVenue({ path: { id } })).data,
}
