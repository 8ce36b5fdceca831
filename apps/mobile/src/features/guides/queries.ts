import { queryOptions } from '@tanstack/react-query'

import { listGuides } from '@/api/generated/sdk.gen'
import { CONTENT_KEY } from '@/api/queryClient'

export const guidesQuery = queryOptions({
  queryKey: [CONTENT_KEY, 'guides'],
  queryFn: async () => (await listGuides()).data,
})
