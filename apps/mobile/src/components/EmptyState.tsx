import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { clamp } from 'react-native-reanimated'

import { useAccessibilityState } from '@/services/accessibility'

import { Button } from './Button'
import { Cover } from './Cover'
import { Text } from './Text'

const MIN_ILLUSTRATION_SIZE = 96
const MAX_ILLUSTRATION_SIZE = 200
/** The height of the text, the action and the screen's bars, at the default text size. */
const RESERVED_HEIGHT = 450

interface EmptyStateProps {
  illustrationKey: string
  title: string
  message: string
  action?: { label: string; onPress: () => void }
}

/** Centers itself in the space that its parent leaves. */
export function EmptyState({
  illustrationKey,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const { fontScale } = useAccessibilityState()
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT * fontScale
  const size = clamp(availableHeight, MIN_ILLUSTRATION_SIZE, MAX_ILLUSTRATION_SIZE)
  return (
    <View className="w-full max-w-[380px] grow items-center justify-center gap-2 self-center px-4 pb-10 pt-4">
      <View
        className="mb-3 overflow-hidden rounded-full bg-muted"
        style={{ width: size, height: size }}
      >
        <Cover source={{ illustrationKey }} />
      </View>
      <Text role="heading" aria-level={1} variant="heroTitle" className="text-center">
        {title}
      </Text>
      <Text color="body-foreground" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-28" />}
    </View>
  )
}
