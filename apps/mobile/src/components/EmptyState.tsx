import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from './Button'
import { Cover } from './Cover'
import { Text } from './Text'

interface EmptyStateProps {
  illustrationKey: string
  title: string
  message: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({
  illustrationKey,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[380px] grow items-center justify-center gap-2 self-center px-4 py-10">
      <View className="mb-3 size-[200px] overflow-hidden rounded-full bg-muted">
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
