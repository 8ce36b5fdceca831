import { useQueryClient } from '@tanstack/react-query'
import { type ErrorBoundaryProps, useNavigationContainerRef, useRoute } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { ScrollView } from 'react-native'

import { EmptyState } from '@/components/EmptyState'
import { useCrashReportingPreference } from '@/features/analytics/dataCollection'
import { useServices } from '@/services/ServicesProvider'

export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices()
  const queryClient = useQueryClient()
  const navigationRef = useNavigationContainerRef()
  const rootRoute = useRoute()

  // If the first render throws, the root layout has not run these two effects.
  useCrashReportingPreference()
  useEffect(() => SplashScreen.hide(), [])

  useEffect(() => crashReporter.recordError(error), [crashReporter, error])

  // The boundary's own `retry` keeps the navigation state, so it can reopen the screen that threw.
  function restartApp(): void {
    void queryClient.invalidateQueries()
    navigationRef.resetRoot({ routes: [{ name: rootRoute.name }] })
  }

  return (
    <ScrollView role="main" className="bg-background" contentContainerClassName="grow py-10">
      <EmptyState
        illustrationKey="harbor"
        title="Something went wrong"
        message="Your saved plans and submissions are safe on this phone."
        action={{ label: 'Try again', onPress: restartApp }}
      />
    </ScrollView>
  )
}
