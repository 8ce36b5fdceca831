import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'

import { formatDatesAndTown, STATUS_TAGS } from './receiptFormats'
import type { Receipt } from './receipts'

export function ReceiptHeading({ receipt: { status, values } }: { receipt: Receipt }): ReactNode {
  return (
    <View className="gap-1">
      {/* The tag moves above a title that needs the whole width. */}
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" variant="rowTitle" className="max-w-full">
          {values.title.trim()}
        </Text>
        <Tag {...STATUS_TAGS[status]} />
      </View>
      <Text variant="metadata" color="muted-foreground">
        {formatDatesAndTown(values)}
      </Text>
    </View>
  )
}
