// The production entry: the app on iOS and Android, with the device's own capabilities.
import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import type { ReactNode } from 'react'

import { createDeviceServices } from '@/device/createDeviceServices'
import { Root } from '@/Root'

const services = createDeviceServices()

// RootLayout hides it once the fonts and the user's data have loaded.
void SplashScreen.preventAutoHideAsync()

function App(): ReactNode {
  return <Root services={services} />
}

registerRootComponent(App)
