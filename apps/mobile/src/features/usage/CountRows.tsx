import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { formatNumber } from '@/domain/textFormats'

import { type DataPoint, findMaxPoint } from './usageSeries'

/** Labeled counts, each with a bar that is proportional to the maximum. */
export function CountRows({ points }: { points: DataPoint[] }): ReactNode {
  const maxCount = findMaxPoint(points)?.count ?? 1
  return (
    <Card className="gap-3.5 p-4 pb-5">
      {points.map(({ label, count }) => (
        <View key={label} accessible className="gap-1.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="note" className="shrink">
              {label}
            </Text>
            <Text variant="label">{formatNumber(count)}</Text>
          </View>
          <View className="h-1.5 rounded-full bg-muted">
            <View
              className="h-full rounded-full bg-primary-text"
              style={{ width: `${(count / maxCount) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </Card>
  )
}
