import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '../Text'

interface ScreenTitleProps {
  title: string
  subtitle?: string
  actions?: ReactNode
}

export function ScreenTitle({ title, subtitle, actions }: ScreenTitleProps): ReactNode {
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="screenTitle" className="shrink">
          {title}
        </Text>
        {actions && <View className="shrink flex-row items-center gap-2">{actions}</View>}
      </View>
      {Boolean(subtitle) && <Text color="muted-foreground">{subtitle}</Text>}
    </View>
  )
}
