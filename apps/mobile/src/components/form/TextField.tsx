import Globe from 'lucide-react-native/icons/globe'
import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { FieldFrame, type FieldProps } from './FieldFrame'
import { Input, type InputProps } from './Input'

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
  const { field, fieldState } = useController({ control, name })
  const { ref: controllerRef, value, onChange, onBlur } = field
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      controllerRef={controllerRef}
    >
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  )
}
