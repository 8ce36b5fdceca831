import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { type ReactNode, type Ref, useState } from 'react'
import { Platform, TextInput, type TextInputProps, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Icon } from '../Icon'

export const FIELD_BOX_CLASSES =
  'min-h-[52px] flex-row items-center gap-2.5 rounded-field border-[1.5px] bg-card px-3.5'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  icon?: LucideIcon
  /** A control at the trailing edge. */
  accessory?: ReactNode
  isInvalid?: boolean
}

export function Input({
  icon,
  accessory,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactNode {
  const { colors, shadows } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderClass = isFocused ? 'border-primary-text' : 'border-card'
  return (
    <View
      className={clsx(FIELD_BOX_CLASSES, isInvalid ? 'border-destructive' : validBorderClass)}
      style={shadows.card}
    >
      {icon && <Icon icon={icon} size={18} />}
      <TextInput
        className={clsx(
          'min-w-0 flex-1 self-stretch bg-card px-0 py-3 font-sans outline-none',
          // On iOS, a line height misaligns the text of a single-line input.
          props.multiline ? 'min-h-32 text-body' : 'text-[16px]',
        )}
        style={[{ color: colors.foreground }, style]}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors['primary-text']}
        // Colors the caret on iOS. On Android it would draw an opaque highlight over selected text.
        selectionColor={Platform.select({ ios: colors['primary-text'] })}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {accessory}
    </View>
  )
}
