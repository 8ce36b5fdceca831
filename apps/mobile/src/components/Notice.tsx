import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

const VARIANTS = {
  accent: { classes: 'bg-primary-subtle', color: 'primary-text' },
  destructive: { classes: 'bg-muted', color: 'destructive' },
} as const

interface NoticeProps {
  icon: LucideIcon
  message: string
  variant?: keyof typeof VARIANTS
}

/** An inline banner with an icon and one message. */
export function Notice({ icon, message, variant = 'accent' }: NoticeProps): ReactNode {
  const { classes, color } = VARIANTS[variant]
  return (
    <View className={clsx('flex-row items-center gap-2.5 rounded-2xl px-3.5 py-2.5', classes)}>
      <Icon icon={icon} size={18} color={color} />
      <Text variant="metadataStrong" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  )
}
