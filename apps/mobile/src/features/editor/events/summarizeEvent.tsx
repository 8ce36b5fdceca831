import Repeat from 'lucide-react-native/icons/repeat'

import type { EditorEvent } from '@/api/generated/types.gen'
import { Text } from '@/components/Text'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { TOWN_NAMES } from '@/domain/towns'
import { formatEventDates, formatEventTime } from '@/features/events/eventFormats'

import { getListingTags } from '../listings/getListingTags'
import type { RecordSummary } from '../records/RecordRow'

export function summarizeEvent(event: EditorEvent, today: IsoDate): RecordSummary {
  const tags = getListingTags(event, { isPast: event.lastDate < today })
  return {
    title: event.title,
    overline: [
      formatEventDates(event),
      event.firstDate === event.lastDate && formatEventTime(event),
    ],
    details: [event.place, TOWN_NAMES[event.town]],
    tags: event.seriesId ? [...tags, { label: 'Repeats', icon: Repeat }] : tags,
    badge: (
      <>
        <Text variant="columnLabel" color="primary-text" className="uppercase">
          {formatDate(event.firstDate, 'shortMonth')}
        </Text>
        <Text variant="columnNumber">{formatDate(event.firstDate, 'dayOfMonth')}</Text>
      </>
    ),
  }
}
