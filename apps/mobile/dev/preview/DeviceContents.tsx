import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { NavigationRow } from '@/components/NavigationRow'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import { formatCount } from '@/domain/textFormats'
import type { CalendarEntry } from '@/services/Services'

import { notificationTaps } from './deviceEvents'
import { useDeviceState } from './previewState'

/** Lists what the app has written to the simulated calendar and notification schedule. */
export function DeviceContents({
  onNotificationTap,
}: {
  onNotificationTap: () => void
}): ReactNode {
  const { calendarEntries, scheduledNotifications } = useDeviceState()

  function tapNotification(path: string): void {
    onNotificationTap()
    notificationTaps.emit(path)
  }

  return (
    <>
      <SectionHeader
        title="Device calendar"
        detail={formatCount(calendarEntries.length, 'entry', 'entries')}
      />
      <RowGroup>
        {calendarEntries.map((entry, index) => (
          <View key={index} className="px-4 py-3">
            <Text>{entry.title}</Text>
            <Text variant="metadata" color="muted-foreground">
              {formatPeriod(entry)}
            </Text>
          </View>
        ))}
      </RowGroup>
      <SectionHeader
        title="Scheduled notifications"
        detail={formatCount(scheduledNotifications.length, 'notification')}
      />
      <RowGroup>
        {scheduledNotifications.map(({ id, title, triggersAt, path }) => (
          <NavigationRow
            key={id}
            label={title}
            description={triggersAt.toISOString()}
            onPress={() => tapNotification(path)}
          />
        ))}
      </RowGroup>
    </>
  )
}

function formatPeriod({ period }: CalendarEntry): string {
  if (period.allDay) return `${period.firstDate} to ${period.lastDate}`
  return `${period.startsAt.toISOString()} to ${period.endsAt.toISOString()}`
}
