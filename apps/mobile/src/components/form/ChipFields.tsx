import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'

import { toggleItem } from '@/domain/toggleItem'

import { Chip } from '../Chip'
import type { Option } from '../Option'
import { ChipGroup } from './ChipGroup'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { useField } from './useField'

interface ChipFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  options: readonly Option<string | null>[]
}

export function SingleChipField<Values extends FieldValues>({
  options,
  ...fieldProps
}: ChipFieldProps<Values, string | null>): ReactNode {
  const { value, onChange, frameProps } = useField(fieldProps)
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup
        accessibilityLabel={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  )
}

export function MultipleChipField<Values extends FieldValues>({
  options,
  ...fieldProps
}: ChipFieldProps<Values, string[]>): ReactNode {
  const { value: fieldValue, onChange, frameProps } = useField(fieldProps)
  const selectedValues: unknown[] = fieldValue

  return (
    <FieldFrame {...frameProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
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
