import { useMutation } from '@tanstack/react-query'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'

import { Button } from '@/components/Button'
import { useShowToast } from '@/components/ToastProvider'
import type { Listing } from '@/features/bookmarks/Listing'
import { createSnapshot } from '@/features/bookmarks/snapshot'
import { useBookmarkActions } from '@/features/bookmarks/useBookmarkActions'
import { usePublicUrl } from '@/features/config/queries'
import type { ConfirmationRequest } from '@/services/Services'
import { useServices } from '@/services/ServicesProvider'
import { useSettingsPrompt } from '@/services/useSettingsPrompt'
import { useUserDataStore } from '@/storage/UserDataProvider'

import { CALENDAR_COPIES, useCalendarCopyStatus } from './calendarCopies'
import { buildCalendarEntry } from './calendarEntry'

/** In a narrower window, the icon and the label do not both fit beside Visit. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360

const DUPLICATE_PROMPTS: Record<'current' | 'outdated', ConfirmationRequest> = {
  current: {
    title: 'Add it again?',
    message: 'You’ve already added this to your calendar.',
    confirmLabel: 'Add again',
    cancelLabel: 'Cancel',
  },
  outdated: {
    title: 'Add the new details?',
    message: 'This has changed since you added it. The old entry stays until you delete it.',
    confirmLabel: 'Add',
    cancelLabel: 'Cancel',
  },
}

const DENIED_PROMPT = {
  title: 'Calendar access is off',
  message: 'Allow it in Settings, then add this again.',
}

export function AddToCalendarButton({ listing }: { listing: Listing }): ReactNode {
  const { calendar, crashReporter, dialogs } = useServices()
  const { saveListing } = useBookmarkActions()
  const userDataStore = useUserDataStore()
  const publicUrl = usePublicUrl()
  const showSettingsPrompt = useSettingsPrompt()
  const showToast = useShowToast()
  const snapshot = createSnapshot(listing)
  const copyStatus = useCalendarCopyStatus(snapshot)
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON

  async function addToCalendar(): Promise<void> {
    const isConfirmed =
      copyStatus === 'absent' || (await dialogs.requestConfirmation(DUPLICATE_PROMPTS[copyStatus]))
    if (!isConfirmed) return

    const result = await calendar.addEntry(buildCalendarEntry(listing, publicUrl))
    if (result === 'denied') return showSettingsPrompt(DENIED_PROMPT)

    showToast({ message: 'Added to calendar' })
    await saveListing(snapshot)
    await userDataStore
      .updateValue(CALENDAR_COPIES, (copies) => ({ ...copies, [snapshot.id]: snapshot }))
      .catch(() =>
        showToast({ message: 'Added to calendar, but there’s no space to save it here.' }),
      )
  }

  const { mutate, isPending } = useMutation({
    mutationFn: addToCalendar,
    onError(error) {
      crashReporter.recordError(error)
      showToast({ message: 'We couldn’t add that to your calendar. Please try again.' })
    },
  })

  return (
    <Button
      label="Add to calendar"
      icon={hasIcon ? CalendarPlus : undefined}
      isPending={isPending}
      onPress={mutate}
      className="shrink grow"
    />
  )
}
