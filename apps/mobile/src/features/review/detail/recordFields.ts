// The labeled values that the detail of a review item lists.
import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Clock from 'lucide-react-native/icons/clock'
import FileText from 'lucide-react-native/icons/file-text'
import Globe from 'lucide-react-native/icons/globe'
import Info from 'lucide-react-native/icons/info'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import Ticket from 'lucide-react-native/icons/ticket'
import Type from 'lucide-react-native/icons/type'

import type { EditorEvent, EventDetail } from '@/api/generated/types.gen'
import { zEventDetail } from '@/api/generated/zod.gen'
import { formatDate } from '@/domain/dateFormats'
import { getMonth, type IsoDate } from '@/domain/dates'
import { EVENT_CATEGORY_ICONS } from '@/features/events/eventCategories'

import { EVENT_DETAIL_LABELS, formatEventDetail } from '../eventDetails'
import { formatTown, listScheduleParts } from '../reviewFormats'
import { getRecord, type ReviewItem } from '../reviewItem'
import type { Field } from './FieldList'

const SUMMARY_DETAILS: EventDetail[] = ['category', 'price', 'url', 'phone']

const DETAIL_ICONS: Record<Exclude<EventDetail, 'category'>, LucideIcon> = {
  scheduleStatus: CalendarX,
  title: Type,
  time: Clock,
  location: MapPin,
  price: Ticket,
  url: Globe,
  phone: Phone,
  description: FileText,
}

export function listRecordFields(item: ReviewItem, today: IsoDate): Field[] {
  const kindFields =
    item.kind === 'weekend'
      ? [
          { icon: MapPin, label: 'Town', value: formatTown(item) },
          { icon: Globe, label: 'Website', value: item.weekend.url },
        ]
      : SUMMARY_DETAILS.map((detail) => toEventField(item.event, detail))
  return [
    { icon: Clock, label: 'When', value: listScheduleParts(item, today).join('\n') },
    ...kindFields,
    { icon: Info, label: 'Note', value: getRecord(item).scheduleStatusNote },
  ]
}

/** A field for each month of `dates`, with a value such as "Tue 13, Tue 20". */
export function listMonthFields(dates: IsoDate[]): Field[] {
  return [...new Set(dates.map(getMonth))].map((month) => ({
    icon: CalendarDays,
    label: formatDate(month, 'monthYear'),
    value: dates
      .filter((date) => getMonth(date) === month)
      .map((date) => `${formatDate(date, 'shortWeekday')}\u00A0${formatDate(date, 'dayOfMonth')}`)
      .join(', '),
  }))
}

/** The time of `exception`, followed by each detail in which it differs from `firstEvent`. */
export function listExceptionFields(exception: EditorEvent, firstEvent: EditorEvent): Field[] {
  const changedDetails = zEventDetail.options.filter(
    (detail) => formatEventDetail(exception, detail) !== formatEventDetail(firstEvent, detail),
  )
  return [...new Set<EventDetail>(['time', ...changedDetails])]
    .map((detail) => toEventField(exception, detail))
    .map(({ icon, label, value }) => ({ icon, label, value: value || 'None' }))
}

function toEventField(event: EditorEvent, detail: EventDetail): Field {
  return {
    icon: detail === 'category' ? EVENT_CATEGORY_ICONS[event.category] : DETAIL_ICONS[detail],
    label: EVENT_DETAIL_LABELS[detail],
    value: formatEventDetail(event, detail),
  }
}
