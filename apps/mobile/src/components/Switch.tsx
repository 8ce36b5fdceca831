import type { ReactNode } from 'react'
import { Switch as NativeSwitch, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

export interface SwitchProps {
  /** The accessible name. */
  label: string
  value: boolean
  onChange: (value: boolean) => void
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme()
  return (
    // On iOS, the native switch sets alignSelf: 'flex-start', which this view confines.
    <View>
      <NativeSwitch
        // The native switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors['muted-foreground'] }}
        thumbColor={colors['primary-foreground']}
      />
    </View>
  )
}
