import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { RowGroup } from './Card'
import { Icon } from './Icon'
import type { Option } from './Option'
import { ROW_CLASSES } from './Row'
import { Text } from './Text'

interface OptionListProps<Value> {
  accessibilityLabel: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

/** A card of single-choice rows. */
export function OptionList<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  function selectValue(nextValue: Value): void {
    void selectionAsync()
    onChange(nextValue)
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <RowGroup>
        {options.map((option, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            className={clsx(ROW_CLASSES, 'active:opacity-60')}
          >
            {option.icon && <Icon icon={option.icon} />}
            <Text className="flex-1">{option.label}</Text>
            {option.value === value && <Icon icon={Check} color="primary-text" />}
          </Pressable>
        ))}
      </RowGroup>
    </View>
  )
}
