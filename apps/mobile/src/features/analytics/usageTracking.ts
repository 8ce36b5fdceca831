import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'

import { recordAnalyticsEvent } from '@/api/generated/sdk.gen'
import type { AnalyticsEventName, AnalyticsScreen } from '@/api/generated/types.gen'
import { useUserDataStore } from '@/storage/UserDataProvider'

import { DATA_COLLECTION_PREFERENCE } from './dataCollection'

/** Returns a function that counts one anonymous event on `screen`. */
export function useTrackUsage(screen: AnalyticsScreen): (name: AnalyticsEventName) => void {
  const userDataStore = useUserDataStore()
  return useCallback(
    (name) => {
      if (!userDataStore.getValue(DATA_COLLECTION_PREFERENCE)) return
      // A failed event is dropped.
      void recordAnalyticsEvent({
        body: { name, screen },
        throwOnError: false,
        'axios-retry': { retries: 0 },
      })
    },
    [userDataStore, screen],
  )
}

export function useScreenView(screen: AnalyticsScreen): void {
  const trackUsage = useTrackUsage(screen)
  useFocusEffect(useCallback(() => trackUsage('screenView'), [trackUsage]))
}
