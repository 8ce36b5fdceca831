import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useAccessibilityState } from '@/services/accessibility'

import { Text, type TextProps } from './Text'

/** At the default text size. */
const SEPARATOR_WIDTH = 13

interface MetadataLineProps extends Pick<TextProps, 'variant' | 'color'> {
  /** Strings or keyed `Text` elements. Empty and repeated parts are omitted. */
  parts: ReactNode[]
}

/** Shows `parts` with a dot between them, except where the line wraps. */
export function MetadataLine({
  parts,
  variant = 'metadata',
  color = 'muted-foreground',
}: MetadataLineProps): ReactNode {
  const width = SEPARATOR_WIDTH * useAccessibilityState().fontScale
  return (
    // Every part starts with a dot. The negative margin clips the first dot of each line.
    <View className="overflow-hidden">
      <View className="flex-row flex-wrap" style={{ marginLeft: -width }}>
        {[...new Set(parts)].filter(Boolean).map((part, index) => (
          <View key={index} className="max-w-full flex-row">
            <Text
              aria-hidden
              variant={variant}
              color={color}
              className="shrink-0 text-center"
              style={{ width }}
            >
              ·
            </Text>
            <Text variant={variant} color={color} className="shrink">
              {part}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}
