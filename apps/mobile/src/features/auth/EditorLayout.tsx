import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useStackScreenOptions } from '@/components/screens/useStackScreenOptions'
import { AreSheetsVisibleContext } from '@/components/Sheet'

import { useSessionStatus } from './SessionProvider'
import { SignInScreen } from './SignInScreen'

/**
 * Shows sign-in instead of any editor route until there is a session. After a 401 the stack stays
 * mounted but hidden, so an open form keeps its values.
 */
export function EditorLayout(): ReactNode {
  const status = useSessionStatus()
  const screenOptions = useStackScreenOptions()
  if (status === 'loading') return null

  const isSignedIn = status === 'signedIn'
  return (
    <>
      <View style={{ flex: 1, display: isSignedIn ? 'flex' : 'none' }}>
        <AreSheetsVisibleContext value={isSignedIn}>
          {status !== 'signedOut' && <Stack screenOptions={screenOptions} />}
        </AreSheetsVisibleContext>
      </View>
      {!isSignedIn && <SignInScreen />}
    </>
  )
}
