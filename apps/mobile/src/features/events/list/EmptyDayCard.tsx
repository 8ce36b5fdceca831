import { router } from 'expo-router'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MapPin from 'lucide-react-native/icons/map-pin'
import Plus from 'lucide-react-native/icons/plus'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'

import { NavigationRow } from '@/components/NavigationRow'
import { formatDate } from '@/domain/dateFormats'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { useToday } from '@/services/ClockProvider'

import { useCalendar } from '../CalendarProvider'
import { EVENT_CATEGORY_NAMES } from '../eventCategoryNames'
import { formatDaySummary } from './daySummary'
import { findNextEventDate, listNearbyTowns } from './emptyDaySuggestions'
import { MessageCard } from './MessageCard'
import type { ListControls } from './useListControls'

interface EmptyDayCardProps {
  controls: ListControls
  /** True if a big weekend is listed above the card. */
  hasWeekend: boolean
}

/** Replaces the events of the selected day when the filter matches none. */
export function EmptyDayCard({ controls, hasWeekend }: EmptyDayCardProps): ReactNode {
  const { filter, selectedDate, selectTown, selectCategory, selectDate } = controls
  const today = useToday()
  const calendar = useCalendar()
  const nearbyTowns = listNearbyTowns(calendar, selectedDate, filter)
  const hasNearbyTowns = nearbyTowns.length > 0
  const nextDate = findNextEventDate(calendar, selectedDate, filter)
  const noEventsText = hasWeekend
    ? 'Only the big weekend is on the calendar so far.'
    : 'It’s a quiet day all over the island.'
  const sentences = [
    filter.category && `You’re only seeing ${EVENT_CATEGORY_NAMES[filter.category]}.`,
    hasNearbyTowns && 'There’s more going on a short drive away.',
    !hasNearbyTowns && !filter.category && noEventsText,
  ]

  return (
    <MessageCard
      icon={Waves}
      title={formatDaySummary({ date: selectedDate, town: filter.town, eventCount: 0 }, today)}
      message={joinParts(sentences, ' ')}
    >
      {nearbyTowns.map(({ town, eventCount }) => (
        <NavigationRow
          key={town}
          icon={MapPin}
          label={`${TOWN_NAMES[town]} (${eventCount})`}
          onPress={() => selectTown(town)}
        />
      ))}
      {!hasNearbyTowns && nextDate !== undefined && (
        <NavigationRow
          icon={CalendarDays}
          label={`Skip to ${formatDate(nextDate)}`}
          description="The island’s next day with something on"
          onPress={() => selectDate(nextDate)}
        />
      )}
      {filter.category && (
        <NavigationRow
          icon={LayoutGrid}
          label="Show all kinds"
          onPress={() => selectCategory(null)}
        />
      )}
      {!hasNearbyTowns && nextDate === undefined && (
        <NavigationRow
          icon={Plus}
          label="Submit an event"
          onPress={() => router.navigate('/submit')}
        />
      )}
    </MessageCard>
  )
}
