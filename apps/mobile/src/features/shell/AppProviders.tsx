import { QueryClientProvider } from '@tanstack/react-query'
import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { createQueryClient } from '@/api/queryClient'
import { ToastProvider } from '@/components/ToastProvider'
import { SessionProvider } from '@/features/auth/SessionProvider'
import { ClockProvider } from '@/services/ClockProvider'
import type { Services } from '@/services/Services'
import { ServicesProvider } from '@/services/ServicesProvider'
import { UserDataProvider } from '@/storage/UserDataProvider'
import { ThemeProvider } from '@/theme/ThemeProvider'
import { useBundledFonts } from '@/theme/useBundledFonts'

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services))
  const areFontsReady = useBundledFonts()
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <SessionProvider>
                <ClockProvider>
                  <UserDataProvider>
                    <ThemeProvider>
                      <ToastProvider>{areFontsReady && children}</ToastProvider>
                    </ThemeProvider>
                  </UserDataProvider>
                </ClockProvider>
              </SessionProvider>
            </QueryClientProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
