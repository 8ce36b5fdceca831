import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { SwitchRow } from '../SwitchRow'
import type { FieldProps } from './FieldFrame'

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>): ReactNode {
  const { shadows } = useTheme()
  const { field } = useController({ control, name })
  return (
    <View className="rounded-field bg-card" style={shadows.card}>
      <SwitchRow label={label} description={hint} value={field.value} onChange={field.onChange} />
    </View>
  )
}
