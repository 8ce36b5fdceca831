import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Icon } from './Icon'
import { ROW_CLASSES } from './Row'
import { Text } from './Text'

interface ActionRowProps {
  label: string
  icon: LucideIcon
  onPress: () => void
  isDestructive?: boolean
  isPending?: boolean
  isDisabled?: boolean
}

/** A row of a `RowGroup` that performs an action. */
export function ActionRow({
  label,
  icon,
  onPress,
  isDestructive = false,
  isPending = false,
  isDisabled = false,
}: ActionRowProps): ReactNode {
  const { colors } = useTheme()
  const color = isDestructive ? 'destructive' : 'primary-text'
  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-60', isDisabled && 'opacity-50')}
    >
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        {label}
      </Text>
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
    </Pressable>
  )
}
