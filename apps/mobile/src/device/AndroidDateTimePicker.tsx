import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import { ISLAND_TIME_ZONE } from '@/domain/islandTime'
import type { DateTimePickerProps } from '@/services/Services'

import { fromPickerInstant, toPickerInstant } from './pickerValues'

/**
 * The system's date or time dialog. The library's own component reopens the dialog whenever a
 * callback prop changes, which discards the user's selection.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const confirmInstant = useEffectEvent((instant: Date) =>
    onConfirm(fromPickerInstant(mode, instant)),
  )
  const dismissPicker = useEffectEvent(onDismiss)

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerInstant(mode, value),
      timeZoneName: ISLAND_TIME_ZONE,
      onValueChange: (_event, instant) => confirmInstant(instant),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    })
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode, value])

  return null
}
