import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'

import { toggleItem } from '@/domain/toggleItem'

import { Chip } from '../Chip'
import type { Option } from '../Option'
import { FieldFrame, type FieldProps } from './FieldFrame'

interface ChipFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  options: readonly Option<string | number | null>[]
}

export function SingleChipField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChipFieldProps<Values, string | null>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const { ref: controllerRef, value: selectedValue, onChange } = field
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      controllerRef={controllerRef}
    >
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...option }) => (
          <Chip
            key={option.label}
            role="radio"
            {...option}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  )
}

export function MultipleChipField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChipFieldProps<Values, string[] | number[]>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const { ref: controllerRef, value: fieldValue, onChange } = field
  const selectedValues: unknown[] = fieldValue

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      controllerRef={controllerRef}
    >
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...option }) => (
          <Chip
            key={option.label}
            role="checkbox"
            {...option}
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(toggleItem(selectedValues, value))}
          />
        ))}
      </View>
    </FieldFrame>
  )
}
