// The query client and its connections to app focus, network status and storage.
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import type { Services } from '@/services/Services'
import { contentPersister } from '@/storage/contentCache'

import { configureApiClient } from './client'

/** Queries whose key starts with this are public content: persisted, and available offline. */
export const CONTENT_KEY = 'content'
/** Queries whose key starts with this need a session: never persisted, and removed at sign-out. */
export const EDITOR_KEY = 'editor'

const CONTENT_STALE_TIME_MS = 5 * 60_000

export function createQueryClient(services: Services): QueryClient {
  configureApiClient(services)
  onlineManager.setEventListener((setOnline) => services.network.onStatusChange(setOnline))
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    )
    return () => subscription.remove()
  })

  const queryClient = new QueryClient({
    defaultOptions: {
      // networkMode 'always' makes an offline request fail instead of pausing. axios does the retries.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  })
  queryClient.setQueryDefaults([CONTENT_KEY], {
    persister: contentPersister.persisterFn,
    staleTime: CONTENT_STALE_TIME_MS,
  })
  return queryClient
}
