import { focusManager, onlineManager, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { toIslandDateTime } from '@/domain/islandTime'
import { useServices } from '@/services/ServicesProvider'
import { useUserDataStore } from '@/storage/UserDataProvider'

import { refreshReceipts } from './refreshReceipts'
import { flushSubmissionQueue } from './submissionQueue'

/** Sends queued submissions and refreshes the others on launch, reconnect and foreground. */
export function useSubmissionSync(): void {
  const store = useUserDataStore()
  const { crashReporter } = useServices()
  useReceiptRefresh()

  // Not a query, which would ignore a reconnect while an earlier request is still timing out.
  useEffect(() => {
    function flushQueue(): void {
      flushSubmissionQueue(store).catch((error: unknown) => crashReporter.recordError(error))
    }
    flushQueue()
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && flushQueue())
    const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && flushQueue())
    return () => {
      unsubscribeOnline()
      unsubscribeFocus()
    }
  }, [store, crashReporter])
}

/** Refreshes the receipts on mount and whenever queries refetch, such as on pull to refresh. */
export function useReceiptRefresh(): void {
  const store = useUserDataStore()
  useQuery({
    queryKey: ['receiptRefresh'],
    async queryFn() {
      await refreshReceipts(store, toIslandDateTime(Date.now()).date)
      return null
    },
  })
}
