import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { Option } from '../Option'
import { OptionSheet } from '../OptionSheet'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { PickerButton } from './PickerButton'
import { useField } from './useField'

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  options: readonly Option<string | null>[]
}

export function SelectField<Values extends FieldValues>({
  options,
  ...fieldProps
}: SelectFieldProps<Values>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { value, onChange, isInvalid, frameProps } = useField(fieldProps)
  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        trailingIcon={ChevronDown}
        isInvalid={isInvalid}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  )
}
