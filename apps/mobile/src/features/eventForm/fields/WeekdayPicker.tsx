import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { FieldFrame } from '@/components/form/FieldFrame'
import { Text } from '@/components/Text'
import { toggleItem } from '@/domain/toggleItem'
import { useIsLargeText } from '@/services/accessibility'
import { useTheme } from '@/theme/ThemeProvider'

import { WEEKDAY_NAMES } from '../recurrenceFormats'

interface WeekdayPickerProps {
  weekdays: number[]
  onChange: (weekdays: number[]) => void
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { shadows } = useTheme()
  const isLargeText = useIsLargeText()

  function toggleWeekday(weekday: number): void {
    void selectionAsync()
    onChange(toggleItem(weekdays, weekday))
  }

  return (
    <FieldFrame label="On these days">
      <View role="group" aria-label="On these days" className="flex-row flex-wrap gap-2">
        {WEEKDAY_NAMES.map((name, weekday) => {
          const isSelected = weekdays.includes(weekday)
          return (
            <Pressable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              hitSlop={{ left: 5, right: 5 }}
              onPress={() => toggleWeekday(weekday)}
              className={clsx(
                'min-h-11 items-center justify-center rounded-full active:opacity-70',
                isLargeText ? 'min-w-[22%] px-2' : 'flex-1',
                isSelected ? 'bg-foreground' : 'bg-card',
              )}
              style={shadows.card}
            >
              <Text variant="tag" color={isSelected ? 'background' : 'foreground'}>
                {name.slice(0, 3)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </FieldFrame>
  )
}
