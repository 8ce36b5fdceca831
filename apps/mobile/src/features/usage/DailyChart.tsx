import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { formatNumber } from '@/domain/textFormats'

import { type DataPoint, findMaxPoint } from './usageSeries'

const CHART_HEIGHT = 132
const MIN_BAR_HEIGHT = 3

/** One bar per day. A screen reader gets the caption, which names the maximum. */
export function DailyChart({ points }: { points: DataPoint[] }): ReactNode {
  const maxPoint = findMaxPoint(points)
  const heightPerCount = maxPoint ? CHART_HEIGHT / maxPoint.count : 0
  const caption = maxPoint
    ? `Busiest day: ${formatNumber(maxPoint.count)} on ${maxPoint.label}`
    : 'None so far'

  return (
    <View accessible role="img" aria-label={`Chart by day. ${caption}`} className="gap-2">
      <View className="flex-row items-center gap-1.5 border-b border-border pb-1.5">
        <View className="size-2 rounded-full bg-foreground" />
        <Text variant="metadataStrong" color="body-foreground" className="shrink">
          {caption}
        </Text>
      </View>
      <View className="flex-row items-end justify-between" style={{ height: CHART_HEIGHT }}>
        {points.map((point) => (
          <View
            key={point.label}
            className={clsx('w-[2.3%] rounded', getBarColorClass(point, maxPoint))}
            style={{ height: Math.max(MIN_BAR_HEIGHT, point.count * heightPerCount) }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="metadata" color="muted-foreground">
          {points[0]?.label}
        </Text>
        <Text variant="metadata" color="muted-foreground">
          Today
        </Text>
      </View>
    </View>
  )
}

function getBarColorClass(point: DataPoint, maxPoint: DataPoint | undefined): string {
  if (point === maxPoint) return 'bg-foreground'
  return point.count > 0 ? 'bg-primary-text' : 'bg-muted'
}
