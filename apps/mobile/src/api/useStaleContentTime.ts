import { notifyManager, useQueryClient } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'

import { CONTENT_KEY } from './queryClient'
import { useIsOnline } from './useIsOnline'

/**
 * While cached content cannot be refreshed, returns when its oldest part was fetched, in epoch
 * milliseconds. Otherwise returns null.
 */
export function useStaleContentTime(): number | null {
  const isOnline = useIsOnline()
  const queryCache = useQueryClient().getQueryCache()
  const subscribeToCache = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  )

  return useSyncExternalStore(subscribeToCache, () => {
    const fetchTimes = queryCache
      .findAll({ queryKey: [CONTENT_KEY], type: 'active' })
      .filter(({ state }) => state.data !== undefined && (!isOnline || state.status === 'error'))
      .map(({ state }) => state.dataUpdatedAt)
    return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null
  })
}
