import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { EditorImportSource } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { formatDate, formatTime } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { splitTimestamp } from '@/domain/islandTime'
import { formatNumber, joinParts } from '@/domain/textFormats'
import { useAnnouncement } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { formatImportCounts } from '../outcomes'
import { getReviewHref } from '../reviewHref'
import { useRefreshSource } from './queries'

interface SourceCardProps {
  source: EditorImportSource
  reviewItemCount: number
  isSelected: boolean
  onPress: () => void
}

export function SourceCard({
  source,
  reviewItemCount,
  isSelected,
  onPress,
}: SourceCardProps): ReactNode {
  const refresh = useRefreshSource()
  const isRefreshing = source.isRefreshing || refresh.isPending
  const timeText = formatRefreshTime(source, useToday())
  const counts = source.lastResult?.counts
  const resultText = counts ? formatImportCounts(counts) : source.lastResult?.errorMessage
  const resultColor = counts ? 'primary-text' : 'destructive'
  useAnnouncement(
    refresh.isSuccess && !isRefreshing ? joinParts([source.name, resultText], ': ') : undefined,
  )

  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        aria-label={joinParts([source.name, timeText, resultText], ', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className="flex-row items-center gap-2 p-4 pb-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="metadataStrong" color="muted-foreground">
            {timeText}
          </Text>
          <Text variant="cardTitle">{source.name}</Text>
          <Text variant="metadata" color="muted-foreground" numberOfLines={1}>
            {source.url.replace(/^https?:\/\//, '')}
          </Text>
          {Boolean(resultText) && (
            <View className="flex-row items-center gap-1.5 pt-2">
              <Icon icon={counts ? CircleCheck : CircleAlert} size={18} color={resultColor} />
              <Text variant="metadataStrong" color={resultColor} className="flex-1">
                {resultText}
              </Text>
            </View>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </Pressable>
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        <Button
          label={isRefreshing ? 'Refreshing…' : 'Refresh now'}
          accessibilityLabel={`Refresh ${source.name} now`}
          icon={RotateCw}
          variant={isSelected ? 'raised' : 'secondary'}
          size="medium"
          isPending={isRefreshing}
          className="grow"
          onPress={() => refresh.mutate(source.id)}
        />
        {reviewItemCount > 0 && (
          <Button
            label={`Review ${formatNumber(reviewItemCount)}`}
            accessibilityLabel={`Review ${formatNumber(reviewItemCount)} from ${source.name}`}
            size="medium"
            className="grow"
            onPress={() => router.navigate(getReviewHref(source.name))}
          />
        )}
      </View>
    </Card>
  )
}

/** "Checked today, 6:00 AM" or "Checked Jul 8, 6:00 AM" */
function formatRefreshTime({ lastRefreshedAt }: EditorImportSource, today: IsoDate): string {
  if (lastRefreshedAt === null) return 'Not checked yet'
  const { date, time } = splitTimestamp(lastRefreshedAt)
  return `Checked ${date === today ? 'today' : formatDate(date, 'monthDay')}, ${formatTime(time)}`
}
