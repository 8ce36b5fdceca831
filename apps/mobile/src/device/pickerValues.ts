// The native pickers edit an instant, which they display in ISLAND_TIME_ZONE.
import { toInstant, toIslandDateTime } from '@/domain/islandTime'
import type { DateTimePickerProps } from '@/services/Services'

type Mode = DateTimePickerProps['mode']
type Value = DateTimePickerProps['value']

/** Any date without a DST transition, so that every time of day exists exactly once. */
const TIME_PICKER_DATE = '2027-01-15'

export function toPickerInstant(mode: Mode, value: Value): Date {
  return mode === 'date' ? toInstant(value, '12:00') : toInstant(TIME_PICKER_DATE, value)
}

export function fromPickerInstant(mode: Mode, instant: Date): Value {
  return toIslandDateTime(instant)[mode]
}
