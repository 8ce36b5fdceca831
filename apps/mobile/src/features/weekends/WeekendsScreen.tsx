import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import { type Href, router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { ScreenTitle } from '@/components/screens/ScreenTitle'
import { useSplitSelection } from '@/components/screens/SplitView'
import { TabScreen } from '@/components/screens/TabScreen'
import { useScrollThreshold } from '@/components/screens/useScrollThreshold'
import { useTabListProps } from '@/components/screens/useTabListProps'
import { SectionHeader } from '@/components/SectionHeader'
import { formatDate } from '@/domain/dateFormats'
import { useScreenView } from '@/features/analytics/usageTracking'
import { SavedButton } from '@/features/bookmarks/SavedButton'
import { useToday } from '@/services/ClockProvider'

import { FeaturedCarousel } from './carousel/FeaturedCarousel'
import { weekendsQuery } from './queries'
import { WeekendDetail } from './WeekendDetail'
import {
  addMonthHeaders,
  listFeaturedWeekends,
  listUpcomingWeekends,
  type WeekendListItem,
} from './weekendLists'
import { WeekendRow } from './WeekendRow'
import { WeekendsSkeleton } from './WeekendsSkeleton'

const getWeekendHref = (weekendId: string): Href => `/weekends/${weekendId}`

export function WeekendsScreen(): ReactNode {
  const query = useQuery(weekendsQuery)
  const today = useToday()
  const weekends = listUpcomingWeekends(query.data ?? [], today)
  const [selectedId, selectWeekend] = useSplitSelection(weekends[0]?.id, getWeekendHref)

  const listProps = useTabListProps<WeekendListItem>()
  const [headerHeight, setHeaderHeight] = useState(Infinity)
  const [isHeaderScrolledAway, handleScroll] = useScrollThreshold(headerHeight)
  useScreenView('weekends')

  return (
    <TabScreen detail={selectedId && <WeekendDetail key={selectedId} weekendId={selectedId} />}>
      <FlashList
        {...listProps}
        data={addMonthHeaders(weekends, today)}
        keyExtractor={({ weekend }) => weekend.id}
        renderItem={({ item: { weekend, headerMonth } }) => (
          <View className="gap-3 px-4 pb-2.5">
            {headerMonth !== undefined && (
              <SectionHeader
                title={formatDate(headerMonth, 'month')}
                detail={formatDate(headerMonth, 'year')}
              />
            )}
            <WeekendRow
              weekend={weekend}
              screen="weekends"
              isSelected={weekend.id === selectedId}
              onPress={() => selectWeekend(weekend.id)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View
            className="gap-3 pb-2"
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            <View className="px-4">
              <ScreenTitle title="Weekends" actions={<SavedButton />} />
            </View>
            {weekends.length > 0 && (
              <FeaturedCarousel
                weekends={listFeaturedWeekends(weekends)}
                isInViewport={!isHeaderScrolledAway}
                onSelect={selectWeekend}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="grow px-4 pt-1">
            {query.data ? (
              <NoWeekends />
            ) : (
              <QueryFallback query={query} skeleton={<WeekendsSkeleton />} />
            )}
          </View>
        }
        onScroll={handleScroll}
      />
    </TabScreen>
  )
}

function NoWeekends(): ReactNode {
  return (
    <EmptyState
      illustrationKey="sailing"
      title="No big weekends yet"
      message="Fairs, fireworks and festivals show up here as soon as their dates are checked."
      action={{ label: 'Browse events', onPress: () => router.navigate('/events') }}
    />
  )
}
