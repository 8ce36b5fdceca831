import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

/** The layout of one row of a `RowGroup`. */
export const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 px-4 py-3'

export interface RowLabelProps {
  label: string
  description?: string
}

export function RowLabel({ label, description }: RowLabelProps): ReactNode {
  return (
    <View className="shrink grow">
      <Text>{label}</Text>
      {Boolean(description) && (
        <Text variant="metadata" color="muted-foreground">
          {description}
        </Text>
      )}
    </View>
  )
}
