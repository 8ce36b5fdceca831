import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CardSegment } from '@/components/CardSegment'
import { SectionHeader } from '@/components/SectionHeader'
import { formatCount } from '@/domain/textFormats'
import { SponsorBanner } from '@/features/sponsors/SponsorBanner'
import { useNow, useToday } from '@/services/ClockProvider'

import { formatDayHeading } from '../eventFormats'
import { hasEventEnded } from '../eventProgress'
import { EventRow } from '../EventRow'
import type { EventSelection } from '../eventSelection'
import { EmptyDayCard } from './EmptyDayCard'
import type { EventListItem } from './listItems'
import type { ListControls } from './useListControls'
import { WeekendLink } from './WeekendLink'

const HEADER_CLASSES = 'bg-background px-4 pb-2.5'

interface EventListCellProps {
  item: EventListItem
  controls: ListControls
  selection: EventSelection | undefined
  onSelectEvent: (selection: EventSelection) => void
}

export function EventListCell({
  item,
  controls,
  selection,
  onSelectEvent,
}: EventListCellProps): ReactNode {
  const now = useNow()
  const today = useToday()
  switch (item.type) {
    case 'overnightHeader':
      return (
        <View className={HEADER_CLASSES}>
          <SectionHeader title="Still going" detail="From last night" />
        </View>
      )
    case 'dayHeader':
      return (
        <View className={HEADER_CLASSES}>
          <SectionHeader
            title={formatDayHeading(item.date, today)}
            detail={item.eventCount > 0 ? formatCount(item.eventCount, 'event') : undefined}
          />
        </View>
      )
    case 'weekend':
      return (
        <View className="px-4 pb-2">
          <WeekendLink weekend={item.weekend} />
        </View>
      )
    case 'event':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <EventRow
            event={item.event}
            date={item.date}
            screen="events"
            hasEnded={hasEventEnded(item.event, now)}
            isSelected={selection?.eventId === item.event.id && selection.date === item.date}
            onPress={onSelectEvent}
          />
        </CardSegment>
      )
    case 'emptyDay':
      return (
        <View className="px-4 pb-3 pt-1">
          <EmptyDayCard controls={controls} hasWeekend={item.hasWeekend} />
        </View>
      )
    case 'sponsor':
      return <SponsorBanner slot="events" className="mx-4 mb-2" />
  }
}
