import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CalendarProvider } from '@/features/events/CalendarProvider'
import { useTheme } from '@/theme/ThemeProvider'

import { BackgroundTasks } from './BackgroundTasks'

export function RootLayout(): ReactNode {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  useEffect(() => SplashScreen.hide(), [])

  return (
    <CalendarProvider>
      <View
        role="main"
        className="flex-1 bg-background"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </View>
      <BackgroundTasks />
    </CalendarProvider>
  )
}
