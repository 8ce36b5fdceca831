import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { RowLabel } from '../Row'
import { Switch } from '../Switch'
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
    <View
      className="min-h-[52px] flex-row items-center gap-1 rounded-field bg-card py-2.5 pl-4 pr-3"
      style={shadows.card}
    >
      <RowLabel label={label} description={hint} />
      <Switch label={label} value={field.value} onChange={field.onChange} />
    </View>
  )
}
