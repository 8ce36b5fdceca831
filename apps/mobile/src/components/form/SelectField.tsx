import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { Option } from '../Option'
import { OptionSheet } from '../OptionSheet'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { PickerButton } from './PickerButton'

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  options: readonly Option<string | null>[]
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Values>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { field, fieldState } = useController({ control, name })
  const { ref: controllerRef, value, onChange } = field
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      controllerRef={controllerRef}
    >
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        trailingIcon={ChevronDown}
        isInvalid={fieldState.invalid}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  )
}
