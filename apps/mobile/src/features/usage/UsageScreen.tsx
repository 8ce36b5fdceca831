import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import type { AnalyticsEventName, UsageReport } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ChipRow } from '@/components/ChipRow'
import type { Option } from '@/components/Option'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { Sheet } from '@/components/Sheet'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { formatNumber } from '@/domain/textFormats'
import { EditorFallback } from '@/features/editor/EditorFallback'

import { CountRows } from './CountRows'
import { DailyChart } from './DailyChart'
import { usageReportQuery } from './queries'
import { listDailyCounts, listScreenCounts } from './usageSeries'

const EVENT_NAME_OPTIONS: Option<AnalyticsEventName>[] = [
  { value: 'screenView', label: 'Screen views' },
  { value: 'filterUsed', label: 'Filters used' },
  { value: 'visitTap', label: 'Site visits' },
]

export function UsageScreen(): ReactNode {
  const query = useQuery(usageReportQuery)
  return (
    <ScrollScreen title="Usage" subtitle="Counts of taps, never of people" parentHref="/editor">
      {query.data && query.data.screens.length > 0 ? (
        <UsageCharts report={query.data} />
      ) : (
        <EditorFallback
          query={query}
          emptyState={{
            illustrationKey: 'beach',
            title: 'Nothing to count yet',
            message: 'The chart fills in as people use the app.',
            action: { label: 'Check again', onPress: query.refetch },
          }}
          skeleton={<UsageSkeleton />}
        />
      )}
    </ScrollScreen>
  )
}

function UsageCharts({ report }: { report: UsageReport }): ReactNode {
  const [eventName, setEventName] = useState<AnalyticsEventName>('screenView')
  const [isDailySheetOpen, setIsDailySheetOpen] = useState(false)
  const dailyCounts = listDailyCounts(report, eventName)
  const screenCounts = listScreenCounts(report, eventName)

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
      <Card className="gap-4 p-4">
        <SkeletonBlock className="h-9 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3 w-2/3 rounded-full" />
        <SkeletonBlock className="h-40 rounded-xl" />
        <SkeletonBlock className="h-11 rounded-full" />
      </Card>
      <SkeletonBlock className="mt-2 h-6 w-28 rounded-full" />
      <Card className="gap-5 p-4">
        {['w-full', 'w-3/4', 'w-1/2', 'w-1/3'].map((widthClass) => (
          <View key={widthClass} className="gap-2">
            <SkeletonBlock className="h-3.5 w-24 rounded-full" />
            <SkeletonBlock className={`h-1.5 rounded-full ${widthClass}`} />
          </View>
        ))}
      </Card>
    </Skeleton>
  )
}
