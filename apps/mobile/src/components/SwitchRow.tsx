import type { ReactNode } from 'react'
import { Switch, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { ROW_CLASSES, RowLabel, type RowLabelProps } from './Row'

interface SwitchRowProps extends RowLabelProps {
  value: boolean
  onChange: (value: boolean) => void
}

/** A row of a `RowGroup` with a switch. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View className={ROW_CLASSES}>
      <RowLabel label={label} description={description} />
      {/* On iOS, Switch sets alignSelf: 'flex-start', which this view confines. */}
      <View>
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors['muted-foreground'] }}
          thumbColor={colors['primary-foreground']}
        />
      </View>
    </View>
  )
}
