import { queryOptions } from '@tanstack/react-query'

import { getEditorSummary } from '@/api/generated/sdk.gen'
import { EDITOR_KEY } from '@/api/queryClient'

export const editorSummaryQuery = queryOptions({
  queryKey: [EDITOR_KEY, 'summary'],
  queryFn: async () => (await getEditorSummary()).data,
})
