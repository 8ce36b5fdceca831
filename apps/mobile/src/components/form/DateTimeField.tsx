import Calendar from 'lucide-react-native/icons/calendar'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import { formatDate, formatTime } from '@/domain/dateFormats'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'

import { useScreenWidth } from '../screens/SplitView'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { PickerButton } from './PickerButton'
import { useField } from './useField'

/** The share of the screen that a field in a `FieldRow` needs for a date and its icon. */
const MIN_WIDTH_WITH_ICON = 175
const CLEAR_BUTTON_WIDTH = 32

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  mode: 'date' | 'time'
  /** Where the picker opens while the field is empty. Defaults to today or to noon. */
  suggestedValue?: string
  placeholder?: string
  isClearable?: boolean
  /** Set when the parent shows the error, such as across a row of fields. */
  isErrorHidden?: boolean
  onPick?: (value: string) => void
}

/** Holds an island date or time as an ISO string, or '' while empty. */
export function DateTimeField<Values extends FieldValues>({
  mode,
  suggestedValue,
  placeholder,
  isClearable = false,
  isErrorHidden = false,
  onPick,
  ...fieldProps
}: DateTimeFieldProps<Values>): ReactNode {
  const { DateTimePicker } = useServices()
  const today = useToday()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { value, onChange, isInvalid, frameProps } = useField(fieldProps)
  const availableWidth = useScreenWidth() / 2 - (isClearable && value ? CLEAR_BUTTON_WIDTH : 0)
  const hasIcon = mode === 'date' && availableWidth >= MIN_WIDTH_WITH_ICON

  function formatValue(isoValue: string): string {
    if (mode === 'time') return formatTime(isoValue)
    const isCurrentYear = formatDate(isoValue, 'year') === formatDate(today, 'year')
    return formatDate(isoValue, isCurrentYear ? 'short' : 'monthDayYear')
  }

  function confirmValue(nextValue: string): void {
    setIsPickerOpen(false)
    onChange(nextValue)
    onPick?.(nextValue)
  }

  return (
    <FieldFrame {...frameProps} errorMessage={isErrorHidden ? undefined : frameProps.errorMessage}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatValue(value) : undefined}
        placeholder={placeholder}
        icon={hasIcon ? Calendar : undefined}
        isInvalid={isInvalid}
        onPress={() => setIsPickerOpen(true)}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || suggestedValue || (mode === 'date' ? today : '12:00')}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  )
}
