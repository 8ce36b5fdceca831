import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Keyboard, Pressable, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Icon } from '../Icon'
import { Text } from '../Text'
import { ClearButton } from './ClearButton'
import { FIELD_BOX_CLASSES } from './Input'

interface PickerButtonProps {
  label: string
  valueText: string | undefined
  placeholder?: string
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  isInvalid?: boolean
  onPress: () => void
  onClear?: () => void
}

/** Looks like an input and opens a picker. Its accessible name is "{label}, {valueText}". */
export function PickerButton({
  label,
  valueText,
  placeholder = 'Choose',
  icon,
  trailingIcon,
  isInvalid = false,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { shadows } = useTheme()

  function handlePress(): void {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <View
      className={clsx(FIELD_BOX_CLASSES, isInvalid ? 'border-destructive' : 'border-card')}
      style={shadows.card}
    >
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={handlePress}
        className="flex-1 flex-row items-center gap-2.5 self-stretch py-2 active:opacity-60"
      >
        {icon && <Icon icon={icon} size={18} />}
        <Text color={valueText ? 'foreground' : 'muted-foreground'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={18} />}
      </Pressable>
      {onClear && valueText !== undefined && <ClearButton fieldLabel={label} onPress={onClear} />}
    </View>
  )
}
