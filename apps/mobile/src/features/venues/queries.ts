import { queryOptions } from '@tanstack/react-query'

import { listVenues } from '@/api/generated/sdk.gen'
import { CONTENT_KEY } from '@/api/queryClient'

export const venuesQuery = queryOptions({
  queryKey: [CONTENT_KEY, 'venues'],
  queryFn: async () => (await listVenues()).data,
})
