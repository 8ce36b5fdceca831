import { router } from 'expo-router'
import { useEffect } from 'react'

import { type Bookmark, BOOKMARKS } from '@/features/bookmarks/bookmarks'
import { getRoutePath } from '@/features/bookmarks/snapshot'
import { formatTimeAndLocation } from '@/features/sharing/shareText'
import type { LocalNotification } from '@/services/Services'
import { useServices } from '@/services/ServicesProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { getTriggerTime } from './leadTimes'

/** Keeps the device's notification schedule equal to the reminders, and opens a tapped one. */
export function useReminderNotifications(): void {
  const { notifications, crashReporter } = useServices()
  const [bookmarks] = useUserData(BOOKMARKS)

  useEffect(() => {
    notifications
      .replaceSchedule(buildNotifications(bookmarks, Date.now()))
      .catch((error: unknown) => crashReporter.recordError(error))
  }, [bookmarks, notifications, crashReporter])

  useEffect(() => notifications.onOpen((path) => router.navigate(path)), [notifications])
}

/** Returns the reminders that trigger after `now`, for the listings whose status is 'scheduled'. */
function buildNotifications(bookmarks: Bookmark[], now: number): LocalNotification[] {
  return bookmarks
    .flatMap(({ id, current, leadTime }) => {
      if (leadTime === null || current.scheduleStatus !== 'scheduled') return []
      return {
        id,
        title: current.title,
        body: formatTimeAndLocation(current),
        triggersAt: getTriggerTime(current, leadTime),
        path: getRoutePath(current),
      }
    })
    .filter(({ triggersAt }) => triggersAt.getTime() > now)
}
