import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { SourceUpdateReviewItem } from '@/api/generated/types.gen'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'

import { EVENT_DETAIL_LABELS, formatEventDetail } from './eventDetails'

const VARIANTS = {
  listed: { prefix: 'Listed', classes: 'border-muted bg-muted', color: 'body-foreground' },
  proposed: {
    prefix: 'New',
    classes: 'border-primary-text bg-primary-subtle',
    color: 'primary-text',
  },
} as const

interface SourceChangesProps {
  item: SourceUpdateReviewItem
  /** Truncates each value. */
  numberOfLines?: number
}

/** Each changed detail's listed value beside the value that the source now gives. */
export function SourceChanges({ item, numberOfLines }: SourceChangesProps): ReactNode {
  const isLargeText = useIsLargeText()
  const columns = [
    { ...VARIANTS.listed, event: item.event },
    { ...VARIANTS.proposed, event: item.proposed },
  ]
  return item.changedDetails.map((detail) => (
    <View key={detail} className={clsx('gap-1.5', !isLargeText && 'flex-row')}>
      {columns.map(({ prefix, classes, color, event }) => (
        <View
          key={prefix}
          className={clsx(
            'gap-0.5 rounded-2xl border px-3 py-2.5',
            classes,
            !isLargeText && 'flex-1',
          )}
        >
          <Text variant="tag" color={color}>
            {prefix} {EVENT_DETAIL_LABELS[detail].toLowerCase()}
          </Text>
          <Text variant="metadata" color={color} numberOfLines={numberOfLines}>
            {formatEventDetail(event, detail) || 'None'}
          </Text>
        </View>
      ))}
    </View>
  ))
}
