import { useCrashReportingPreference } from '@/features/analytics/dataCollection'

import { useLiveUpdates } from './useLiveUpdates'
import { useOfflineContent } from './useOfflineContent'

/** Runs the work that belongs to no screen. As a leaf component, it re-renders nothing else. */
export function BackgroundTasks(): null {
  useCrashReportingPreference()
  useLiveUpdates()
  useOfflineContent()
  return null
}
