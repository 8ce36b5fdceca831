import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { MetadataLine } from '@/components/MetadataLine'
import { ScheduleStatusNotice } from '@/components/ScheduleStatusNotice'
import { CoverScreen } from '@/components/screens/CoverScreen'
import { CoverScreenSkeleton } from '@/components/screens/CoverScreenSkeleton'
import { DetailTitle } from '@/components/screens/DetailTitle'
import { MissingRecordScreen } from '@/components/screens/MissingRecordScreen'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { formatCompactDateRange, formatDateRange } from '@/domain/dateFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { useScreenView } from '@/features/analytics/usageTracking'
import type { Listing } from '@/features/bookmarks/Listing'
import { ListingActions } from '@/features/bookmarks/ListingActions'
import { hasListingFooter, ListingFooter } from '@/features/bookmarks/ListingFooter'
import { LinkedText } from '@/features/links/LinkedText'
import { useIsLargeText } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { CountdownTag } from './CountdownTag'
import { ConcurrentEvents } from './detail/ConcurrentEvents'
import { WeekendSchedule } from './detail/WeekendSchedule'
import { useHolidays, weekendsQuery } from './queries'
import { findOverlappingHoliday, listUpcomingWeekends } from './weekendLists'

export function WeekendScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <WeekendDetail weekendId={id} />
}

export function WeekendDetail({ weekendId }: { weekendId: string }): ReactNode {
  const query = useQuery(weekendsQuery)
  const today = useToday()
  useScreenView('weekendDetail')

  const weekend = listUpcomingWeekends(query.data ?? [], today).find(({ id }) => id === weekendId)
  if (!weekend) {
    return (
      <MissingRecordScreen
        recordName="weekend"
        parentHref="/"
        query={query}
        skeleton={<CoverScreenSkeleton />}
      />
    )
  }

  const listing: Listing = { kind: 'weekend', weekend }
  return (
    <CoverScreen
      title={weekend.title}
      parentHref="/"
      cover={weekend}
      actions={<ListingActions listing={listing} />}
      footer={hasListingFooter(listing) && <ListingFooter listing={listing} />}
    >
      <WeekendHeading weekend={weekend} />
      <ScheduleStatusNotice record={weekend} />
      <LinkedText text={weekend.description} />
      <WeekendSchedule weekend={weekend} />
      <ConcurrentEvents weekend={weekend} />
    </CoverScreen>
  )
}

function WeekendHeading({ weekend }: { weekend: PublicWeekend }): ReactNode {
  const holiday = findOverlappingHoliday(weekend, useHolidays())
  const formatDates = useIsLargeText() ? formatCompactDateRange : formatDateRange
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <CountdownTag weekend={weekend} />
        {holiday && <Tag variant="neutral" label={`Long weekend: ${holiday.name}`} />}
      </View>
      <DetailTitle title={weekend.title} />
      <MetadataLine
        variant="body"
        parts={[
          <Text key="dates" variant="bodyStrong">
            {formatDates(weekend.startDate, weekend.endDate)}
          </Text>,
          weekend.town && TOWN_NAMES[weekend.town],
        ]}
      />
    </View>
  )
}
