import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'

import type { FieldFrameProps } from './FieldFrame'

interface FieldOptions<Values extends FieldValues, Name> {
  /** Defaults to the control of the enclosing `FormProvider`. */
  control?: Control<Values>
  name: Name
  label: string
  hint?: string
}

interface Field<Values extends FieldValues, Name extends FieldPath<Values>> extends Pick<
  ControllerRenderProps<Values, Name>,
  'value' | 'onChange' | 'onBlur'
> {
  isInvalid: boolean
  frameProps: FieldFrameProps
}

/** Binds a control and its `FieldFrame` to the form value at `name`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  hint,
}: FieldOptions<Values, Name>): Field<Values, Name> {
  const { field, fieldState } = useController({ control, name })
  const { ref: controllerRef, value, onChange, onBlur } = field
  return {
    value,
    onChange,
    onBlur,
    isInvalid: fieldState.invalid,
    frameProps: { label, hint, errorMessage: fieldState.error?.message, controllerRef },
  }
}
