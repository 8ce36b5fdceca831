import { clsx } from 'clsx'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { EditorWeekend, SeriesReviewItem } from '@/api/generated/types.gen'
import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { useIsTwoColumnLayout } from '@/components/screens/useIsTwoColumnLayout'
import { SectionHeader } from '@/components/SectionHeader'
import { formatCount } from '@/domain/textFormats'
import { EventLocationCard } from '@/features/events/detail/EventLocationCard'
import { LinkedText } from '@/features/links/LinkedText'
import { WeekendSchedule } from '@/features/weekends/detail/WeekendSchedule'
import { useToday } from '@/services/ClockProvider'

import { getRecord, type ReviewItem } from '../reviewItem'
import { FieldList } from './FieldList'
import { listExceptionFields, listMonthFields, listRecordFields } from './recordFields'

/** Everything that approving `item` publishes, and the submitter's contact. */
export function RecordBody({ item }: { item: ReviewItem }): ReactNode {
  const today = useToday()
  const isTwoColumnLayout = useIsTwoColumnLayout()
  const columnClasses = clsx('gap-3', isTwoColumnLayout && 'flex-1')
  const { description } = getRecord(item)
  return (
    <>
      <View className={isTwoColumnLayout ? 'flex-row gap-4' : 'gap-3'}>
        <View className={columnClasses}>
          <FieldList fields={listRecordFields(item, today)} />
          {description !== '' && <SectionHeader title="Description" />}
          <LinkedText text={description} />
        </View>
        <View className={columnClasses}>
          {item.kind === 'weekend' ? (
            <CoverCard weekend={item.weekend} />
          ) : (
            <EventLocationCard event={item.event} />
          )}
        </View>
      </View>
      {item.kind === 'series' && <SeriesDates item={item} />}
      {item.kind === 'weekend' && item.weekend.schedule.length > 0 && (
        <WeekendSchedule weekend={item.weekend} />
      )}
      {item.source === 'submission' && (
        <>
          <SectionHeader title="Sent by" detail="Only editors see this" />
          <FieldList
            fields={[{ icon: UserRound, label: 'Contact', value: item.contact ?? 'None given' }]}
          />
        </>
      )}
    </>
  )
}

function CoverCard({ weekend }: { weekend: EditorWeekend }): ReactNode {
  return (
    <Card className="p-1.5">
      <View className="aspect-[1.7] overflow-hidden rounded-field bg-muted">
        <Cover source={weekend} />
      </View>
    </Card>
  )
}

function SeriesDates({ item }: { item: SeriesReviewItem }): ReactNode {
  return (
    <>
      <SectionHeader title={formatCount(item.occurrenceDates.length, 'date')} />
      <FieldList fields={listMonthFields(item.occurrenceDates)} />
      {item.exceptions.length > 0 && <SectionHeader title="Dates that differ" />}
      {item.exceptions.map((exception) => (
        <FieldList key={exception.id} fields={listExceptionFields(exception, item.event)} />
      ))}
    </>
  )
}
