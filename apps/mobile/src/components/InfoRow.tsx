import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsLargeText } from '@/services/accessibility'

import { Icon } from './Icon'
import { Text } from './Text'

interface InfoRowProps {
  icon: LucideIcon
  title: string
  message: string
}

/** A non-interactive row of a `Card` or a `RowGroup`. */
export function InfoRow({ icon, title, message }: InfoRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <View accessible className={clsx('gap-3 p-4', !isLargeText && 'flex-row')}>
      <View className="size-11 items-center justify-center rounded-full bg-primary-subtle">
        <Icon icon={icon} color="primary-text" />
      </View>
      <View className="shrink">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="note" color="muted-foreground">
          {message}
        </Text>
      </View>
    </View>
  )
}
