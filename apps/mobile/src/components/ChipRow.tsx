import { type ReactNode, useEffect, useRef, useState } from 'react'
import { type LayoutChangeEvent, ScrollView, View } from 'react-native'

import { useAccessibilityState } from '@/services/accessibility'

import { Chip } from './Chip'
import type { Option } from './Option'

/** Width left visible before the selected chip, so that the previous chip stays reachable. */
const LEADING_WIDTH = 128

interface ChipRowProps<Value> {
  accessibilityLabel: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A single-choice row that scrolls through the screen margins and keeps its selection visible. */
export function ChipRow<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactNode {
  const { isReduceMotionEnabled } = useAccessibilityState()
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsetsByValue, setOffsetsByValue] = useState(new Map<Value, number>())
  const selectedOffset = offsetsByValue.get(value) ?? 0

  useEffect(() => {
    const x = Math.max(0, selectedOffset - LEADING_WIDTH)
    scrollViewRef.current?.scrollTo({ x, animated: !isReduceMotionEnabled })
  }, [selectedOffset, isReduceMotionEnabled])

  function recordOffset(optionValue: Value, event: LayoutChangeEvent): void {
    const { x } = event.nativeEvent.layout
    setOffsetsByValue((offsets) => new Map(offsets).set(optionValue, x))
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="-mx-4 -my-3">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-3"
      >
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => recordOffset(option.value, event)}
          />
        ))}
      </ScrollView>
    </View>
  )
}
