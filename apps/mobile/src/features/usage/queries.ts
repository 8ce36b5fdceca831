import { queryOptions } from '@tanstack/react-query'

import { getUsageReport } from '@/api/generated/sdk.gen'
import { EDITOR_KEY } from '@/api/queryClient'

export const usageReportQuery = queryOptions({
  queryKey: [EDITOR_KEY, 'usage'],
  queryFn: async () => (await getUsageReport()).data,
})
