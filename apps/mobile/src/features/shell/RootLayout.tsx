import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStackScreenOptions } from '@/components/screens/useStackScreenOptions'
import { CalendarProvider } from '@/features/events/CalendarProvider'

import { BackgroundTasks } from './BackgroundTasks'
import { NavigationTheme } from './NavigationTheme'

export function RootLayout(): ReactNode {
  const screenOptions = useStackScreenOptions()
  const insets = useSafeAreaInsets()

  useEffect(() => SplashScreen.hide(), [])

  return (
    <CalendarProvider>
      <View
        role="main"
        className="flex-1 bg-background"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <NavigationTheme>
          <Stack screenOptions={screenOptions} />
        </NavigationTheme>
      </View>
      <BackgroundTasks />
    </CalendarProvider>
  )
}
