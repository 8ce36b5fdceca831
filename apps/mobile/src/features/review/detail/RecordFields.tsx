import type { ReactNode } from 'react'
import { View } from 'react-native'

import type {
  EditorEvent,
  EditorScheduleItem,
  EventDetail,
  SeriesReviewItem,
} from '@/api/generated/types.gen'
import { zEventDetail } from '@/api/generated/zod.gen'
import { SectionHeader } from '@/components/SectionHeader'
import { Tag } from '@/components/Tag'
import { formatDate, formatTime } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { formatCount, joinParts } from '@/domain/textFormats'
import { LinkedText } from '@/features/links/LinkedText'
import { useToday } from '@/services/ClockProvider'

import { EVENT_DETAIL_LABELS, formatEventDetail } from '../eventDetails'
import { formatSchedule, formatTown } from '../reviewFormats'
import { getRecord, type ReviewItem } from '../reviewItem'
import { type Field, FieldList } from './FieldList'

const LISTED_DETAILS: EventDetail[] = ['location', 'category', 'price', 'url', 'phone']

/** Everything that approving `item` publishes, and the submitter's contact. */
export function RecordFields({ item }: { item: ReviewItem }): ReactNode {
  const today = useToday()
  const { description } = getRecord(item)
  return (
    <>
      <FieldList fields={listRecordFields(item, today)} />
      {description !== '' && <SectionHeader title="Description" />}
      <LinkedText text={description} />
      {item.kind === 'series' && <SeriesDates item={item} />}
      {item.kind === 'weekend' && item.weekend.schedule.length > 0 && (
        <>
          <SectionHeader title="Schedule" />
          <FieldList fields={item.weekend.schedule.map(toScheduleField)} />
        </>
      )}
      {item.source === 'submission' && (
        <>
          <SectionHeader title="Sent by" detail="Only editors see this" />
          <FieldList fields={[{ label: 'Contact', value: item.contact ?? 'None given' }]} />
        </>
      )}
    </>
  )
}

function SeriesDates({ item }: { item: SeriesReviewItem }): ReactNode {
  return (
    <>
      <SectionHeader title={formatCount(item.occurrenceDates.length, 'date')} />
      <View className="flex-row flex-wrap gap-1.5">
        {item.occurrenceDates.map((date, index) => (
          <Tag key={index} label={formatDate(date)} />
        ))}
      </View>
      {item.exceptions.length > 0 && <SectionHeader title="Dates that differ" />}
      {item.exceptions.map((exception) => (
        <FieldList key={exception.id} fields={listExceptionFields(exception, item.event)} />
      ))}
    </>
  )
}

function listRecordFields(item: ReviewItem, today: IsoDate): Field[] {
  const kindFields =
    item.kind === 'weekend'
      ? [
          { label: 'Town', value: formatTown(item) },
          { label: 'Website', value: item.weekend.url },
        ]
      : LISTED_DETAILS.map((detail) => toEventField(item.event, detail))
  return [
    { label: 'When', value: formatSchedule(item, today) },
    ...kindFields,
    { label: 'Note', value: getRecord(item).scheduleStatusNote },
  ]
}

/** Each detail in which `exception` differs from `firstEvent`, which always includes the time. */
function listExceptionFields(exception: EditorEvent, firstEvent: EditorEvent): Field[] {
  return zEventDetail.options
    .filter(
      (detail) => formatEventDetail(exception, detail) !== formatEventDetail(firstEvent, detail),
    )
    .map((detail) => toEventField(exception, detail))
    .map(({ label, value }) => ({ label, value: value || 'None' }))
}

function toEventField(event: EditorEvent, detail: EventDetail): Field {
  return { label: EVENT_DETAIL_LABELS[detail], value: formatEventDetail(event, detail) }
}

function toScheduleField({ day, time, title, place }: EditorScheduleItem): Field {
  return { label: formatDate(day), value: joinParts([time && formatTime(time), title, place]) }
}
