import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import { type Href, router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import type { GuideCategory, PublicGuide } from '@/api/generated/types.gen'
import { ChipRow } from '@/components/ChipRow'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { ScreenTitle } from '@/components/screens/ScreenTitle'
import { useSplitSelection } from '@/components/screens/SplitView'
import { TabScreen } from '@/components/screens/TabScreen'
import { useTabListProps } from '@/components/screens/useTabListProps'
import { formatCount } from '@/domain/textFormats'
import { useScreenView, useTrackUsage } from '@/features/analytics/usageTracking'
import { SponsorBanner } from '@/features/sponsors/SponsorBanner'
import { useAnnouncement } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { GuideCard } from './GuideCard'
import { GUIDE_CATEGORY_OPTIONS } from './guideCategories'
import { GuideDetail } from './GuideDetail'
import { GuidesSkeleton } from './GuidesSkeleton'
import { guidesQuery } from './queries'
import { sortGuidesBySeason } from './seasons'

const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...GUIDE_CATEGORY_OPTIONS]

const getGuideHref = (guideId: string): Href => `/guides/${guideId}`

export function GuidesScreen(): ReactNode {
  const query = useQuery(guidesQuery)
  const [category, setCategory] = useState<GuideCategory | null>(null)
  const allGuides = sortGuidesBySeason(query.data ?? [], useToday())
  const guides = allGuides.filter((guide) => !category || guide.category === category)
  const [selectedId, selectGuide] = useSplitSelection(guides[0]?.id, getGuideHref, category)

  const listProps = useTabListProps<PublicGuide>()
  const trackUsage = useTrackUsage('guides')
  useScreenView('guides')
  useAnnouncement(category ? formatCount(guides.length, 'guide') : undefined)

  function changeCategory(nextCategory: GuideCategory | null): void {
    trackUsage('filterUsed')
    setCategory(nextCategory)
  }

  return (
    <TabScreen detail={selectedId && <GuideDetail key={selectedId} guideId={selectedId} />}>
      <FlashList
        {...listProps}
        data={guides}
        keyExtractor={(guide) => guide.id}
        renderItem={({ item: guide, index }) => (
          <View className="gap-3 px-4 pb-3">
            <GuideCard
              guide={guide}
              isSelected={guide.id === selectedId}
              onPress={() => selectGuide(guide.id)}
            />
            {index === 0 && <SponsorBanner slot="guides" />}
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            <ScreenTitle title="Guides" />
            {allGuides.length > 0 && (
              <ChipRow
                accessibilityLabel="Kind of guide"
                options={FILTER_OPTIONS}
                value={category}
                onChange={changeCategory}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="grow px-4">
            {query.data ? (
              <NoGuides isFiltered={allGuides.length > 0} onClearFilter={() => setCategory(null)} />
            ) : (
              <QueryFallback query={query} skeleton={<GuidesSkeleton />} />
            )}
          </View>
        }
      />
    </TabScreen>
  )
}

function NoGuides({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean
  onClearFilter: () => void
}): ReactNode {
  return (
    <EmptyState
      illustrationKey="books"
      title={isFiltered ? 'No guides like that yet' : 'No guides yet'}
      message="New guides are added through the year."
      action={
        isFiltered
          ? { label: 'Show all guides', onPress: onClearFilter }
          : { label: 'Browse events', onPress: () => router.navigate('/events') }
      }
    />
  )
}
