import { router } from 'expo-router'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { type ReactNode, useMemo, useState } from 'react'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { RowGroup } from '@/components/Card'
import { ChipRow } from '@/components/ChipRow'
import { NavigationRow } from '@/components/NavigationRow'
import { useIsDetailPane } from '@/components/screens/SplitView'
import { SectionHeader } from '@/components/SectionHeader'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { useTrackUsage } from '@/features/analytics/usageTracking'
import { useCalendar } from '@/features/events/CalendarProvider'
import { formatDayHeading } from '@/features/events/eventFormats'
import { hasEventEnded } from '@/features/events/eventProgress'
import { EventRow } from '@/features/events/EventRow'
import { getEventHref } from '@/features/events/eventSelection'
import { useNow, useToday } from '@/services/ClockProvider'

import { listConcurrentEventDays } from './concurrentEventDays'

/** Shows one day at a time, so that its height is the same for two days and for five weeks. */
export function ConcurrentEvents({ weekend }: { weekend: PublicWeekend }): ReactNode {
  const calendar = useCalendar()
  const today = useToday()
  const now = useNow()
  const isDetailPane = useIsDetailPane()
  const trackUsage = useTrackUsage('weekendDetail')
  const [selectedDate, setSelectedDate] = useState<IsoDate>()
  const days = useMemo(
    () => listConcurrentEventDays(calendar, weekend, today),
    [calendar, weekend, today],
  )

  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days[0]
  if (!selectedDay) return null

  function selectDate(date: IsoDate): void {
    trackUsage('filterUsed')
    setSelectedDate(date)
  }

  function openEventsTab(date: IsoDate): void {
    // From a stack screen, `navigate` would mount a second tab navigator.
    if (isDetailPane) router.navigate(`/events?date=${date}`)
    else router.dismissTo(`/events?date=${date}`)
  }

  return (
    <>
      <SectionHeader title="What else is on" />
      {weekend.startDate !== weekend.endDate && (
        <ChipRow
          accessibilityLabel="Day"
          options={days.map(({ date }) => ({ value: date, label: formatDayHeading(date, today) }))}
          value={selectedDay.date}
          onChange={selectDate}
        />
      )}
      <RowGroup>
        {selectedDay.events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            date={selectedDay.date}
            screen="weekendDetail"
            hasEnded={hasEventEnded(event, now)}
            onPress={(selection) => router.push(getEventHref(selection))}
          />
        ))}
        <NavigationRow
          icon={CalendarDays}
          label={`See everything on ${formatDate(selectedDay.date, 'monthDay')}`}
          onPress={() => openEventsTab(selectedDay.date)}
        />
      </RowGroup>
    </>
  )
}
