import Globe from 'lucide-react-native/icons/globe'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { FieldFrame, type FieldProps } from './FieldFrame'
import { Input, type InputProps } from './Input'
import { useField } from './useField'

export const URL_INPUT_PROPS = {
  icon: Globe,
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies InputProps

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur'>

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { value, onChange, onBlur, isInvalid, frameProps } = useField({
    control,
    name,
    label,
    hint,
  })
  return (
    <FieldFrame {...frameProps}>
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={isInvalid}
        {...inputProps}
      />
    </FieldFrame>
  )
}
