import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { EmptyState } from '@/components/EmptyState'
import { QueryFallback, type RetryableQuery } from '@/components/QueryFallback'
import { useFloatingBarClearance } from '@/components/screens/layout'
import { ScreenTitle } from '@/components/screens/ScreenTitle'
import { usePullToRefresh } from '@/components/usePullToRefresh'

/** Replaces the list and its filters if the calendar is empty or, given `failedQuery`, unavailable. */
export function EmptyCalendar({ failedQuery }: { failedQuery?: RetryableQuery }): ReactNode {
  const refreshControl = usePullToRefresh()
  const paddingBottom = useFloatingBarClearance()
  return (
    <ScrollView tabIndex={0} refreshControl={refreshControl} contentContainerClassName="grow">
      <View className="grow px-4" style={{ paddingBottom }}>
        <ScreenTitle title="Events" />
        {failedQuery ? (
          <QueryFallback query={failedQuery} skeleton={null} />
        ) : (
          <EmptyState
            illustrationKey="market"
            title="No events yet"
            message="Concerts, markets and talks show up here as soon as their dates are checked."
            action={{ label: 'Submit an event', onPress: () => router.navigate('/submit') }}
          />
        )}
      </View>
    </ScrollView>
  )
}
