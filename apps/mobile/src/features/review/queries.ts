import { queryOptions } from '@tanstack/react-query'

import { listReviewItems } from '@/api/generated/sdk.gen'
import { EDITOR_KEY } from '@/api/queryClient'

export const reviewQueueQuery = queryOptions({
  queryKey: [EDITOR_KEY, 'review'],
  queryFn: async () => (await listReviewItems()).data,
})
