import { getApps } from '@react-native-firebase/app'
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics'

import type { CrashReporter } from '@/services/Services'

/**
 * Collects nothing until `setCollectionEnabled(true)`: firebase.json turns collection off on a new
 * installation, and later launches start with the last value that was set.
 */
export function createCrashReporter(): CrashReporter {
  // A development build may have no Firebase files, and getCrashlytics() then throws.
  const isConfigured = getApps().length > 0
  let isCollecting = false

  return {
    setCollectionEnabled(isEnabled) {
      if (!isConfigured) return
      isCollecting = isEnabled
      void setCrashlyticsCollectionEnabled(getCrashlytics(), isEnabled)
      // The SDK stores native crashes while collection is off, and would send them once it is on.
      if (!isEnabled) void deleteUnsentReports(getCrashlytics())
    },
    recordError(error) {
      if (!isCollecting) return
      recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)))
    },
  }
}
