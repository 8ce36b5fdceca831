// The dev entry: the app in a browser, with a stand-in for each device capability.
import '@expo/metro-runtime'
import './preview/randomUuidPolyfill'
import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'

import { createPushService } from '@/device/push'
import { Root } from '@/Root'

import { createPreviewServices } from './preview/createPreviewServices'
import { DevMenu } from './preview/DevMenu'
import { LargeTextStyles } from './preview/LargeTextStyles'
import { LineBreakStyles } from './preview/LineBreakStyles'
import { StackStyles } from './preview/StackStyles'
import { SwitchStyles } from './preview/SwitchStyles'
import { SystemOverlays } from './preview/SystemOverlays'

// The end-to-end tests set no address: they serve the preview and the API from one origin.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin
const serverPush = process.env.EXPO_PUBLIC_NO_SOCKET ? null : createPushService(apiUrl)
const services = createPreviewServices(apiUrl, serverPush)

function PreviewApp(): ReactNode {
  return (
    <Root services={services}>
      <DevMenu />
      <SystemOverlays />
      <LargeTextStyles />
      <StackStyles />
      <LineBreakStyles />
      <SwitchStyles />
    </Root>
  )
}

registerRootComponent(PreviewApp)
