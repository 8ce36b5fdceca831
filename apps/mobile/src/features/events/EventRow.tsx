import { clsx } from 'clsx'
import Repeat from 'lucide-react-native/icons/repeat'
import { memo, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { AnalyticsScreen, PublicEvent } from '@/api/generated/types.gen'
import { Icon } from '@/components/Icon'
import { MetadataLine } from '@/components/MetadataLine'
import { SCHEDULE_STATUS_LABELS, ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { useIsCompactList, useIsWideWindow } from '@/components/screens/layout'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { SiteButton } from '@/features/links/WebsiteButtons'
import { useIsLargeText } from '@/services/accessibility'

import { EVENT_CATEGORY_ICONS } from './eventCategories'
import { EVENT_CATEGORY_NAMES } from './eventCategoryNames'
import { formatEventDateTime, formatEventTimeOnDate } from './eventFormats'
import type { EventSelection } from './eventSelection'

/** The classes of a row's parts, by the position of its Site button. */
const LAYOUTS = {
  trailing: {
    row: 'flex-row',
    content: 'flex-1 py-3.5',
    timeLine: '',
    site: '-ml-2 justify-center pr-3.5',
  },
  corner: {
    row: '',
    content: 'pb-3.5 pt-3',
    timeLine: 'min-h-9 content-center pr-24',
    site: 'absolute right-3 top-3',
  },
  below: { row: '', content: 'py-3.5', timeLine: '', site: 'items-start px-4 pb-3.5' },
}

interface EventRowProps {
  event: PublicEvent
  /** The day under which the row is listed. Without it, the row shows the event's dates. */
  date?: IsoDate
  /** The screen under which a tap on Site is counted. */
  screen: AnalyticsScreen
  /** A prop, so that a clock tick re-renders only the rows whose value changes. */
  hasEnded?: boolean
  /** True if the row represents every remaining occurrence of the event's series. */
  isSeries?: boolean
  isSelected?: boolean
  onPress: (selection: EventSelection) => void
}

/** A row of a `Card` or a `RowGroup`. */
export const EventRow = memo(function EventRow({
  event,
  date,
  screen,
  hasEnded = false,
  isSeries = false,
  isSelected = false,
  onPress,
}: EventRowProps): ReactNode {
  const sitePosition = useSitePosition({ screen, date })
  const layout = LAYOUTS[event.url === null ? 'trailing' : sitePosition]
  const showsEnded = hasEnded && event.scheduleStatus === 'scheduled'
  const statusLabel = showsEnded ? 'Ended' : SCHEDULE_STATUS_LABELS[event.scheduleStatus]
  const timeText = date ? formatEventTimeOnDate(event, date) : formatEventDateTime(event)
  const timeColor = statusLabel ? 'muted-foreground' : 'primary-text'
  const accessibilityLabel = joinParts(
    [
      statusLabel,
      event.title,
      date && formatDate(date, 'long'),
      timeText,
      isSeries && 'Repeats',
      EVENT_CATEGORY_NAMES[event.category],
      event.place,
      TOWN_NAMES[event.town],
    ],
    ', ',
  )

  return (
    <View className={clsx(layout.row, isSelected ? 'bg-primary-subtle' : 'bg-card')}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress({ eventId: event.id, date })}
        className={clsx('px-4 active:opacity-60', layout.content)}
      >
        <View
          className={clsx(
            'mb-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1',
            layout.timeLine,
          )}
        >
          <View className="shrink flex-row items-center gap-1.5">
            <Icon icon={EVENT_CATEGORY_ICONS[event.category]} size={15} color={timeColor} />
            <Text variant="metadataStrong" color={timeColor} className="shrink">
              {timeText}
            </Text>
            {isSeries && <Icon icon={Repeat} size={14} color="muted-foreground" />}
          </View>
          <ScheduleStatusTag status={event.scheduleStatus} />
          {showsEnded && <Tag variant="neutral" label="Ended" />}
        </View>
        <Text variant="rowTitle" color={statusLabel ? 'muted-foreground' : 'foreground'}>
          {event.title}
        </Text>
        <MetadataLine parts={[event.place, TOWN_NAMES[event.town]]} />
      </Pressable>
      {event.url !== null && (
        <View className={layout.site}>
          <SiteButton
            title={event.title}
            url={event.url}
            screen={screen}
            isRowSelected={isSelected}
          />
        </View>
      )}
    </View>
  )
})

function useSitePosition({
  screen,
  date,
}: Pick<EventRowProps, 'screen' | 'date'>): keyof typeof LAYOUTS {
  const isLargeText = useIsLargeText()
  const isCompactList = useIsCompactList()
  const isInWideDetail =
    useIsWideWindow() && (screen === 'eventDetail' || screen === 'weekendDetail')
  if (isLargeText) return 'below'
  if (!isCompactList || isInWideDetail) return 'trailing'
  // Without `date`, the time line includes the event's dates and does not fit beside Site.
  return date ? 'corner' : 'below'
}
