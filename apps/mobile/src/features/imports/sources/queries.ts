import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import { listImportSources, refreshImportSource } from '@/api/generated/sdk.gen'
import { EDITOR_KEY } from '@/api/queryClient'
import { useShowToast } from '@/components/ToastProvider'

const POLL_INTERVAL_MS = 2_000

/** A refresh is a background job, so the list is polled until every job has finished. */
export const sourcesQuery = queryOptions({
  queryKey: [EDITOR_KEY, 'importSources'],
  queryFn: async () => (await listImportSources()).data,
  refetchInterval: ({ state }) =>
    state.data?.some((source) => source.isRefreshing) ? POLL_INTERVAL_MS : false,
})

/** The mutation takes the id of a source and starts its refresh. */
export function useRefreshSource(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient()
  const showToast = useShowToast()
  return useMutation({
    mutationFn: (id: string) => refreshImportSource({ path: { id } }),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: sourcesQuery.queryKey }),
  })
}
