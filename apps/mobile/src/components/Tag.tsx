import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

const VARIANTS = {
  accent: { classes: 'bg-primary-subtle px-2.5 py-1', color: 'primary-text' },
  neutral: { classes: 'bg-muted px-2.5 py-1', color: 'body-foreground' },
  destructive: { classes: 'border border-destructive px-2.5 py-[3px]', color: 'destructive' },
  overPicture: { classes: 'border border-border bg-card px-3 py-[7px]', color: 'foreground' },
} as const

export interface TagProps {
  label: string
  icon?: LucideIcon
  variant?: keyof typeof VARIANTS
}

export function Tag({ label, icon, variant = 'accent' }: TagProps): ReactNode {
  const { classes, color } = VARIANTS[variant]
  return (
    // The outer row keeps the tag at its content width inside a column.
    <View className="max-w-full flex-row">
      <View className={clsx('shrink flex-row items-center gap-1.5 rounded-full', classes)}>
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text variant="tag" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  )
}
