import { queryOptions } from '@tanstack/react-query'

import { listSponsors } from '@/api/generated/sdk.gen'
import { CONTENT_KEY } from '@/api/queryClient'

export const sponsorsQuery = queryOptions({
  queryKey: [CONTENT_KEY, 'sponsors'],
  queryFn: async () => (await listSponsors()).data,
})
