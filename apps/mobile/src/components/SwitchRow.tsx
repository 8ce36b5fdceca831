import type { ReactNode } from 'react'
import { Switch, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Text } from './Text'

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** A row of a `RowGroup` with a switch. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View className="min-h-[54px] flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="metadata" color="muted-foreground">
            {description}
          </Text>
        )}
      </View>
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
