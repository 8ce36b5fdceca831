import './theme/global.css'
import { ExpoRoot } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'

import { AppProviders } from '@/features/shell/AppProviders'
import type { Services } from '@/services/Services'

const ROUTES = require.context('./app')

/** The whole app. `children` is drawn over every screen. */
export function Root({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
      {children}
    </AppProviders>
  )
}
