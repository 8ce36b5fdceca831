import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useServices } from '@/services/ServicesProvider'

const MIN_DELAY_MS = 500
/** Spreads the requests of all connected phones over this interval. */
const MAX_JITTER_MS = 2000

/** Refetches active queries once after each burst of push messages. */
export function useLiveUpdates(): void {
  const { push, crashReporter } = useServices()
  const queryClient = useQueryClient()

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = push.onMessage(() => {
      clearTimeout(timeoutId)
      const delayMs = MIN_DELAY_MS + Math.random() * MAX_JITTER_MS
      timeoutId = setTimeout(() => queryClient.invalidateQueries(), delayMs)
    })
    // The app works without live updates, and the next launch registers again.
    push.register().catch((error: unknown) => crashReporter.recordError(error))
    return () => {
      clearTimeout(timeoutId)
      unsubscribe()
    }
  }, [push, crashReporter, queryClient])
}
