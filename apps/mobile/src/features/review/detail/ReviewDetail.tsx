import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { MetadataLine } from '@/components/MetadataLine'
import { Notice } from '@/components/Notice'
import { ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { DetailTitle } from '@/components/screens/DetailTitle'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { useAnnouncement } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { ReviewActions } from '../decisions/ReviewActions'
import { OrganizerButton } from '../OrganizerButton'
import { formatAge, formatOrigin } from '../reviewFormats'
import { getRecord, type ReviewItem } from '../reviewItem'
import { listWarnings } from '../reviewWarnings'
import { SourceChanges } from '../SourceChanges'
import { RecordBody } from './RecordBody'
import { useSeenItem } from './useSeenItem'

const STALE_MESSAGE = 'This just changed.'

interface ReviewDetailProps {
  item: ReviewItem
  hasActions?: boolean
  /** The parent renders `RejectSheet`, so that a typed note outlives this component. */
  onRequestNote: (item: ReviewItem) => void
  onDecided?: () => void
}

export function ReviewDetail({
  item: queueItem,
  hasActions = true,
  onRequestNote,
  onDecided,
}: ReviewDetailProps): ReactNode {
  const { item, isStale, showLatestVersion } = useSeenItem(queueItem)
  useAnnouncement(isStale ? STALE_MESSAGE : undefined)

  const footer = isStale ? (
    <Button
      label="See the latest"
      icon={RefreshCw}
      onPress={showLatestVersion}
      className="shrink grow"
    />
  ) : (
    <ReviewActions item={item} onRequestNote={() => onRequestNote(item)} onDecided={onDecided} />
  )

  return (
    <ScrollScreen
      key={item.updatedAt}
      title={getRecord(item).title}
      heading={<ReviewHeading item={item} />}
      parentHref="/editor/review"
      footer={(hasActions || isStale) && footer}
    >
      {isStale && <Notice icon={RefreshCw} message={STALE_MESSAGE} />}
      {listWarnings(item).map((warning) => (
        <Notice key={warning.message} {...warning} />
      ))}
      <OrganizerButton item={item} />
      <DuplicateButton item={item} />
      {item.kind === 'sourceUpdate' && (
        <>
          <SourceChanges item={item} />
          <SectionHeader title="As it’s listed now" />
        </>
      )}
      <RecordBody item={item} />
    </ScrollScreen>
  )
}

function ReviewHeading({ item }: { item: ReviewItem }): ReactNode {
  const today = useToday()
  const { title, scheduleStatus } = getRecord(item)
  return (
    <View className="gap-1 pt-2">
      <MetadataLine variant="metadataStrong" parts={[formatOrigin(item), formatAge(item, today)]} />
      <DetailTitle title={title} />
      <ScheduleStatusTag status={scheduleStatus} />
    </View>
  )
}

function DuplicateButton({ item }: { item: ReviewItem }): ReactNode {
  if (!item.possibleDuplicate) return null
  const { id } = item.possibleDuplicate
  return (
    <Button
      label="See the listed one"
      variant="secondary"
      size="medium"
      trailingIcon={ChevronRight}
      onPress={() => router.push(item.kind === 'weekend' ? `/weekends/${id}` : `/events/${id}`)}
    />
  )
}
