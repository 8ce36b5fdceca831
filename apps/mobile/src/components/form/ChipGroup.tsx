import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Chip } from '../Chip'
import type { Option } from '../Option'

interface ChipGroupProps<Value> {
  accessibilityLabel: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Single-choice chips that wrap, so that every option is visible. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-2">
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
  )
}
