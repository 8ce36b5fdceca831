import Calendar from 'lucide-react-native/icons/calendar'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { formatDate, formatTime } from '@/domain/dateFormats'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'

import { FieldFrame, type FieldProps } from './FieldFrame'
import { PickerButton } from './PickerButton'

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  mode: 'date' | 'time'
  /** Where the picker opens while the field is empty. Defaults to today or to noon. */
  suggestedValue?: string
  isClearable?: boolean
  /** Set when the parent shows the error, such as across a row of fields. */
  isErrorHidden?: boolean
  onPick?: (value: string) => void
}

/** Holds an island date or time as an ISO string, or '' while empty. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
  suggestedValue,
  isClearable = false,
  isErrorHidden = false,
  onPick,
}: DateTimeFieldProps<Values>): ReactNode {
  const { DateTimePicker } = useServices()
  const today = useToday()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { field, fieldState } = useController({ control, name })
  const { ref: controllerRef, value, onChange } = field
  // Half a row is too narrow for an icon, a date and the clear button.
  const hasIcon = mode === 'date' && !(isClearable && value)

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
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={isErrorHidden ? undefined : fieldState.error?.message}
      controllerRef={controllerRef}
    >
      <PickerButton
        label={label}
        valueText={value ? formatValue(value) : undefined}
        icon={hasIcon ? Calendar : undefined}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value || suggestedValue || (mode === 'date' ? today : '12:00')}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  )
}
