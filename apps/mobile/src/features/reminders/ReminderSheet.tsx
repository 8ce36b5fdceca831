import type { ReactNode } from 'react'
import { View } from 'react-native'

import { OptionList } from '@/components/OptionList'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import type { Snapshot } from '@/features/bookmarks/snapshot'
import { formatEventDateTime } from '@/features/events/eventFormats'

import { formatLeadTime, type LeadTime } from './leadTimes'
import { useSetReminder } from './useSetReminder'

interface ReminderSheetProps {
  snapshot: Snapshot
  leadTimes: LeadTime[]
  selectedLeadTime: LeadTime | null
  onClose: () => void
}

export function ReminderSheet({
  snapshot,
  leadTimes,
  selectedLeadTime,
  onClose,
}: ReminderSheetProps): ReactNode {
  const setReminder = useSetReminder()
  const options = [
    ...leadTimes.map((value) => ({ value, label: formatLeadTime(snapshot, value) })),
    { value: null, label: 'No reminder' },
  ]

  function selectLeadTime(leadTime: LeadTime | null): void {
    onClose()
    if (leadTime !== selectedLeadTime) setReminder(snapshot, leadTime)
  }

  return (
    <Sheet title="Remind me" onClose={onClose}>
      <View className="px-1">
        <Text variant="bodyStrong">{snapshot.title}</Text>
        <Text variant="metadata" color="muted-foreground">
          {formatEventDateTime(snapshot)}
        </Text>
      </View>
      <OptionList
        accessibilityLabel="Reminder time"
        options={options}
        value={selectedLeadTime}
        onChange={selectLeadTime}
      />
      <Text variant="metadata" color="muted-foreground" className="px-1">
        If the time changes, your reminder follows when you next open Tidings.
      </Text>
    </Sheet>
  )
}
