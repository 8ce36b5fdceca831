import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { FieldFrame } from '@/components/form/FieldFrame'
import { MonthGrid } from '@/components/MonthGrid'
import type { Option } from '@/components/Option'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { formatTime } from '@/domain/dateFormats'
import type { DateTimePickerProps } from '@/services/Services'

const HOUR_OPTIONS = listTwoDigitValues(24, 1).map((value) => ({
  value,
  label: formatTime(`${value}:00`).replace(':00', ''),
}))
const MINUTE_OPTIONS = listTwoDigitValues(12, 5).map((value) => ({ value, label: `:${value}` }))

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onDismiss}>
      {props.mode === 'date' ? (
        <MonthGrid selectedDate={props.value} onSelect={props.onConfirm} />
      ) : (
        <TimePicker {...props} />
      )}
    </Sheet>
  )
}

function TimePicker({ value, onConfirm }: DateTimePickerProps): ReactNode {
  const [hour, setHour] = useState(value.slice(0, 2))
  const [minute, setMinute] = useState(value.slice(3))
  const time = `${hour}:${minute}`
  return (
    <>
      <Text variant="screenTitle" color="primary-text" className="text-center">
        {formatTime(time)}
      </Text>
      <ChipGrid label="Hour" options={HOUR_OPTIONS} value={hour} onChange={setHour} />
      <ChipGrid label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      <Button label="Done" onPress={() => onConfirm(time)} className="mt-2" />
    </>
  )
}

interface ChipGridProps {
  label: string
  options: Option<string>[]
  value: string
  onChange: (value: string) => void
}

function ChipGrid({ label, options, value, onChange }: ChipGridProps): ReactNode {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  )
}

function listTwoDigitValues(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'))
}
