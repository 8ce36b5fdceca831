import { useCrashReportingPreference } from '@/features/analytics/dataCollection'
import { useBookmarkSync } from '@/features/bookmarks/useBookmarkSync'
import { useReminderNotifications } from '@/features/reminders/notifications'
import { useSubmissionSync } from '@/features/submissions/useSubmissionSync'

import { useLiveUpdates } from './useLiveUpdates'
import { useOfflineContent } from './useOfflineContent'

/** Runs the work that belongs to no screen. As a leaf component, it re-renders nothing else. */
export function BackgroundTasks(): null {
  useBookmarkSync()
  useCrashReportingPreference()
  useLiveUpdates()
  useOfflineContent()
  useReminderNotifications()
  useSubmissionSync()
  return null
}
