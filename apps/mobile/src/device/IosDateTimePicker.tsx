import DateTimePicker from '@react-native-community/datetimepicker'
import { type ReactNode, useState } from 'react'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { ISLAND_TIME_ZONE } from '@/domain/islandTime'
import type { DateTimePickerProps } from '@/services/Services'
import { useTheme } from '@/theme/ThemeProvider'

import { fromPickerInstant, toPickerInstant } from './pickerValues'

/** The system's calendar or time wheels, in a sheet. */
export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme()
  const [instant, setInstant] = useState(() => toPickerInstant(mode, value))
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={instant}
        timeZoneName={ISLAND_TIME_ZONE}
        themeVariant={scheme}
        accentColor={colors['primary-text']}
        onValueChange={(_event, nextInstant) => setInstant(nextInstant)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onConfirm(fromPickerInstant(mode, instant))} />
    </Sheet>
  )
}
