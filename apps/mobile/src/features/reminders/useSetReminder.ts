import { useShowToast } from '@/components/ToastProvider'
import type { Snapshot } from '@/features/bookmarks/snapshot'
import { useBookmarkActions } from '@/features/bookmarks/useBookmarkActions'
import { useServices } from '@/services/ServicesProvider'
import { useSettingsPrompt } from '@/services/useSettingsPrompt'

import { formatLeadTime, type LeadTime } from './leadTimes'

const DENIED_PROMPT = {
  title: 'Notifications are off',
  message: 'Allow them in Settings, then set your reminder again.',
}

/** Returns a function that sets the reminder of a saved listing. A null `leadTime` turns it off. */
export function useSetReminder(): (snapshot: Snapshot, leadTime: LeadTime | null) => void {
  const { notifications, crashReporter } = useServices()
  const { updateBookmark } = useBookmarkActions()
  const showSettingsPrompt = useSettingsPrompt()
  const showToast = useShowToast()

  async function setReminder(snapshot: Snapshot, leadTime: LeadTime | null): Promise<void> {
    if (leadTime && !(await notifications.requestPermission())) {
      return showSettingsPrompt(DENIED_PROMPT)
    }
    if (!(await updateBookmark(snapshot.id, { leadTime }))) return
    showToast({
      message: leadTime
        ? `We’ll remind you ${formatLeadTime(snapshot, leadTime).toLowerCase()}`
        : 'Reminder turned off',
    })
  }

  return (snapshot, leadTime) => {
    setReminder(snapshot, leadTime).catch((error: unknown) => {
      crashReporter.recordError(error)
      showToast({ message: 'We couldn’t set that reminder. Please try again.' })
    })
  }
}
