import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { LocalNotification, NotificationService, Unsubscribe } from '@/services/Services'

const CHANNEL_ID = 'reminders'
/** The limit of iOS. The schedule is replaced at each launch, which adds the later ones. */
const MAX_SCHEDULED_COUNT = 64

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that triggers in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  let lastReplacement = Promise.resolve()

  return {
    requestPermission,
    replaceSchedule(notifications) {
      // Replacements run in sequence: overlapping ones could restore a canceled notification.
      lastReplacement = Promise.allSettled([lastReplacement]).then(() =>
        writeSchedule(notifications),
      )
      return lastReplacement
    },
    onOpen: subscribeToTaps,
  }
}

async function requestPermission(): Promise<boolean> {
  await createChannel()
  const { granted } = await Notifications.requestPermissionsAsync()
  return granted
}

/** Idempotent. Android lists the channel in the app's notification settings. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

async function writeSchedule(notifications: LocalNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync()
  const { granted } = await Notifications.getPermissionsAsync()
  if (!granted) return

  const earliestNotifications = [...notifications]
    .sort((first, second) => first.triggersAt.getTime() - second.triggersAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT)

  for (const { id, title, body, path, triggersAt } of earliestNotifications) {
    // iOS rejects a trigger time that has passed.
    if (triggersAt.getTime() <= Date.now()) continue
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggersAt,
        channelId: CHANNEL_ID,
      },
    })
  }
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The module retains the last response, which the next subscriber would report again.
    Notifications.clearLastNotificationResponse()
    const path = response.notification.request.content.data?.path
    if (typeof path === 'string') listener(path)
  }

  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) reportTap(launchResponse)

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap)
  return () => subscription.remove()
}
