import { router } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useCalendarCopyStatus } from '@/features/deviceCalendar/calendarCopies'
import { formatEventDateTime } from '@/features/events/eventFormats'
import { useToday } from '@/services/ClockProvider'

import type { Bookmark } from '../bookmarks'
import { describeChanges } from '../changes'
import { canOpenDetail, formatLocation, getRoutePath } from '../snapshot'
import { useBookmarkActions } from '../useBookmarkActions'
import { IconLabel } from './IconLabel'

export function ChangeNotice({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const { id, acknowledged, current } = bookmark
  const { updateBookmark } = useBookmarkActions()
  const today = useToday()
  const copyStatus = useCalendarCopyStatus(current)
  const isScheduled = current.scheduleStatus === 'scheduled'
  const summary = isScheduled
    ? `Now ${joinParts([formatEventDateTime(current), formatLocation(current)], '\n')}`
    : `Was ${formatEventDateTime(acknowledged)}`

  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        {describeChanges(acknowledged, current).map((change) => (
          <IconLabel
            key={change}
            icon={isScheduled ? CalendarClock : CalendarX}
            label={change}
            color={isScheduled ? 'primary-text' : 'destructive'}
          />
        ))}
        <Text variant="rowTitle">{current.title}</Text>
        <Text variant="note" color="body-foreground">
          {summary}
        </Text>
        {current.scheduleStatusNote !== null && (
          <Text variant="note" color="muted-foreground">
            {current.scheduleStatusNote}
          </Text>
        )}
      </View>
      {copyStatus === 'outdated' && (
        <IconLabel
          icon={TriangleAlert}
          label="The copy in your calendar is out of date."
          color="destructive"
        />
      )}
      <View className="max-w-[440px] flex-row flex-wrap gap-2">
        <Button
          label="Got it"
          accessibilityLabel={`Got it, dismiss the change to ${current.title}`}
          variant="subtle"
          size="medium"
          onPress={() => updateBookmark(id, { acknowledged: current })}
          className="grow"
        />
        {canOpenDetail(current, today) && (
          <Button
            label="Details"
            accessibilityLabel={`Details of ${current.title}`}
            variant="secondary"
            size="medium"
            onPress={() => router.navigate(getRoutePath(current))}
            className="grow"
          />
        )}
      </View>
    </Card>
  )
}
