import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'

import type { IsoDate } from '@/domain/dates'
import { toIslandDateTime } from '@/domain/islandTime'

import { useRequiredContext } from './useRequiredContext'

const TICK_INTERVAL_MS = 60_000

// Separate contexts, so that a tick does not re-render the consumers of the date.
const NowContext = createContext<number | null>(null)
const TodayContext = createContext<IsoDate | null>(null)

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const updateNow = (): void => setNow(new Date())
    const timeoutId = setTimeout(updateNow, TICK_INTERVAL_MS - (now.getTime() % TICK_INTERVAL_MS))
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateNow)
    return () => {
      clearTimeout(timeoutId)
      subscription.remove()
    }
  }, [now])

  return (
    <NowContext value={now.getTime()}>
      <TodayContext value={toIslandDateTime(now).date}>{children}</TodayContext>
    </NowContext>
  )
}

/** The current time in epoch milliseconds. Re-renders the caller once a minute. */
export function useNow(): number {
  return useRequiredContext(NowContext, 'ClockProvider')
}

/** The current island date. Re-renders the caller at island midnight. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'ClockProvider')
}
