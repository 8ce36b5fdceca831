import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable, type ViewProps } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Icon } from './Icon'
import { Text } from './Text'

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string
  icon?: LucideIcon
  role: 'radio' | 'checkbox'
  isSelected: boolean
  onPress: () => void
}

export function Chip({ label, icon, role, isSelected, onPress, onLayout }: ChipProps): ReactNode {
  const { shadows } = useTheme()
  const color = isSelected ? 'background' : 'foreground'

  function handlePress(): void {
    void selectionAsync()
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={handlePress}
      onLayout={onLayout}
      className={clsx(
        'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 py-1 active:opacity-70',
        isSelected ? 'bg-foreground' : 'bg-card',
      )}
      style={shadows.card}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}
