import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import type { AnalyticsEventName, UsageReport } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ChipRow } from '@/components/ChipRow'
import { EmptyState } from '@/components/EmptyState'
import type { Option } from '@/components/Option'
import { EDITOR_OFFLINE_TEXT, QueryFallback } from '@/components/QueryFallback'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { Sheet } from '@/components/Sheet'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Text } from '@/components/Text'

import { CountRows } from './CountRows'
import { DailyChart } from './DailyChart'
import { usageReportQuery } from './queries'
import { formatNumber, listDailyCounts, listScreenCounts } from './usageSeries'

const EVENT_NAME_OPTIONS: Option<AnalyticsEventName>[] = [
  { value: 'screenView', label: 'Screen views' },
  { value: 'filterUsed', label: 'Filters used' },
  { value: 'visitTap', label: 'Site visits' },
]

export function UsageScreen(): ReactNode {
  const query = useQuery(usageReportQuery)
  return (
    <ScrollScreen title="Usage" subtitle="Counts of taps, never of people" parentHref="/editor">
      {query.data ? (
        <UsageCharts report={query.data} onRefresh={query.refetch} />
      ) : (
        <QueryFallback
          query={query}
          offlineText={EDITOR_OFFLINE_TEXT}
          skeleton={<UsageSkeleton />}
        />
      )}
    </ScrollScreen>
  )
}

function UsageCharts({
  report,
  onRefresh,
}: {
  report: UsageReport
  onRefresh: () => void
}): ReactNode {
  const [eventName, setEventName] = useState<AnalyticsEventName>('screenView')
  const [isDailySheetOpen, setIsDailySheetOpen] = useState(false)
  const dailyCounts = listDailyCounts(report, eventName)
  const screenCounts = listScreenCounts(report, eventName)

  if (report.screens.length === 0) {
    return (
      <EmptyState
        illustrationKey="beach"
        title="Nothing to count yet"
        message="The chart fills in as people use the app."
        action={{ label: 'Check again', onPress: onRefresh }}
      />
    )
  }

  return (
    <>
      <ChipRow
        accessibilityLabel="What to count"
        options={EVENT_NAME_OPTIONS}
        value={eventName}
        onChange={setEventName}
      />
      <Card className="gap-3 p-4">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="screenTitle">{formatNumber(report.totals[eventName])}</Text>
          <Text variant="note" color="muted-foreground">
            in the last {report.days.length} days
          </Text>
        </View>
        <DailyChart points={dailyCounts} />
        <Button
          label="See each day"
          variant="secondary"
          size="medium"
          onPress={() => setIsDailySheetOpen(true)}
        />
      </Card>
      {screenCounts.length > 0 && (
        <>
          <SectionHeader title="By screen" />
          <CountRows points={screenCounts} />
        </>
      )}
      {isDailySheetOpen && (
        <Sheet title="Day by day" onClose={() => setIsDailySheetOpen(false)}>
          <CountRows points={[...dailyCounts].reverse()} />
        </Sheet>
      )}
    </>
  )
}

function UsageSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-9 w-4/5 rounded-full" />
      <SkeletonBlock className="h-80 rounded-card" />
      <SkeletonBlock className="mt-2 h-6 w-28 rounded-full" />
      <SkeletonBlock className="h-56 rounded-card" />
    </Skeleton>
  )
}
