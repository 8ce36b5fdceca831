import type { ErrorBoundaryProps } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { ScrollView } from 'react-native'

import { EmptyState } from '@/components/EmptyState'
import { useCrashReportingPreference } from '@/features/analytics/dataCollection'
import { useServices } from '@/services/ServicesProvider'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices()

  // If the first render throws, the root layout has not run these two effects.
  useCrashReportingPreference()
  useEffect(() => SplashScreen.hide(), [])

  useEffect(() => crashReporter.recordError(error), [crashReporter, error])

  return (
    <ScrollView role="main" className="bg-background" contentContainerClassName="grow py-10">
      <EmptyState
        illustrationKey="harbor"
        title="Something went wrong"
        message="Your saved plans and submissions are safe on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ScrollView>
  )
}
