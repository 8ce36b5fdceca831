import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Icon } from './Icon'
import { Text } from './Text'

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'primary-foreground' },
  secondary: { classes: 'bg-muted', color: 'foreground' },
  subtle: { classes: 'bg-primary-subtle', color: 'primary-text' },
  destructive: { classes: 'bg-muted', color: 'destructive' },
  raised: { classes: 'bg-card', color: 'foreground' },
  plain: { classes: '', color: 'primary-text' },
} as const

const SIZES = {
  large: { classes: 'min-h-[52px] gap-2 px-5', text: 'bodyStrong', iconSize: 20, hitSlop: 0 },
  medium: { classes: 'min-h-11 gap-1.5 px-4', text: 'label', iconSize: 16, hitSlop: 0 },
  small: { classes: 'min-h-9 gap-1.5 px-3.5', text: 'label', iconSize: 16, hitSlop: 4 },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  /** Replaces `label` for a screen reader when several buttons have the same label. */
  accessibilityLabel?: string
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZES
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  isPending?: boolean
  isDisabled?: boolean
  /** Layout classes only. */
  className?: string
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isPending = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { colors, shadows } = useTheme()
  const { color } = VARIANTS[variant]
  const { text, iconSize, hitSlop } = SIZES[size]
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center rounded-full py-1.5 active:opacity-70',
        VARIANTS[variant].classes,
        SIZES[size].classes,
        isDisabled && 'opacity-50',
        className,
      )}
      style={variant === 'raised' ? shadows.card : undefined}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isPending && <Icon icon={icon} size={iconSize} color={color} />}
      <Text variant={text} color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  )
}
