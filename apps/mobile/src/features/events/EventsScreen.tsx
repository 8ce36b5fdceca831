import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'

import { useSplitSelection } from '@/components/screens/SplitView'
import { TabScreen } from '@/components/screens/TabScreen'
import { useScreenView } from '@/features/analytics/usageTracking'
import { useAnnouncement } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { useCalendar } from './CalendarProvider'
import { EventDetail } from './EventDetail'
import { type EventSelection, getEventHref } from './eventSelection'
import { formatDaySummary } from './list/daySummary'
import { EmptyCalendar } from './list/EmptyCalendar'
import { EventList } from './list/EventList'
import { useListContent } from './list/useListContent'
import { useListControls } from './list/useListControls'

export function EventsScreen(): ReactNode {
  const today = useToday()
  const calendar = useCalendar()
  const controls = useListControls()
  const { selectedDate, filter } = controls
  const content = useListContent(selectedDate, filter)
  const { items, unloadedMonth } = content
  useScreenView('events')

  const firstRow = items.find((item) => item.type === 'event')
  const [selection, selectEvent] = useSplitSelection<EventSelection>(
    firstRow && { eventId: firstRow.event.id, date: firstRow.date },
    getEventHref,
    `${selectedDate}/${filter.town}/${filter.category}`,
  )

  const isFocused = useIsFocused()
  const eventCount = content.getEventCount(selectedDate)
  useAnnouncement(
    isFocused && eventCount !== undefined
      ? formatDaySummary({ date: selectedDate, town: filter.town, eventCount }, today)
      : undefined,
  )

  const isUnavailable = calendar.length === 0 && Boolean(unloadedMonth?.error)
  const isEmpty =
    !unloadedMonth &&
    calendar.every(({ events }) => events.length === 0) &&
    items.every((item) => item.type === 'emptyDay')

  return (
    <TabScreen
      detail={
        selection && (
          <EventDetail key={selection.eventId} {...selection} onSelectEvent={selectEvent} />
        )
      }
    >
      {isUnavailable || isEmpty ? (
        <EmptyCalendar failedQuery={unloadedMonth} />
      ) : (
        <EventList
          content={content}
          controls={controls}
          selection={selection}
          onSelectEvent={selectEvent}
        />
      )}
    </TabScreen>
  )
}
