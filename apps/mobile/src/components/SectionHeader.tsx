import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

interface SectionHeaderProps {
  title: string
  /** Secondary text at the trailing edge, such as a count. */
  detail?: string
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-2">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="metadata" color="muted-foreground">
          {detail}
        </Text>
      )}
    </View>
  )
}
