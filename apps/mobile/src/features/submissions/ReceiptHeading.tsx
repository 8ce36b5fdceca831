import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'

import { formatDatesAndTown, STATUS_TAGS } from './receiptFormats'
import type { Receipt } from './receipts'

export function ReceiptHeading({ receipt: { status, values } }: { receipt: Receipt }): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <View className="gap-1">
      <View className={isLargeText ? 'flex-col-reverse gap-1' : 'flex-row items-start gap-3'}>
        <Text role="heading" variant="rowTitle" className={clsx(!isLargeText && 'flex-1')}>
          {values.title.trim()}
        </Text>
        <View className="pt-0.5">
          <Tag {...STATUS_TAGS[status]} />
        </View>
      </View>
      <Text variant="metadata" color="muted-foreground">
        {formatDatesAndTown(values)}
      </Text>
    </View>
  )
}
