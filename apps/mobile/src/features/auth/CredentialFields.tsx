import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Lock from 'lucide-react-native/icons/lock'
import Mail from 'lucide-react-native/icons/mail'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Pressable } from 'react-native'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { Icon } from '@/components/Icon'

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon={Mail}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <Pressable
          role="button"
          aria-label={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
          className="-mr-3 size-11 items-center justify-center active:opacity-60"
        >
          <Icon icon={isRevealed ? EyeOff : Eye} size={18} color="muted-foreground" />
        </Pressable>
      }
      {...props}
    />
  )
}
