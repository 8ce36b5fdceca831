import { useQueryClient } from '@tanstack/react-query'
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { client } from '@/api/generated/client.gen'
import { EDITOR_KEY } from '@/api/queryClient'
import { useServices } from '@/services/ServicesProvider'
import { useRequiredContext } from '@/services/useRequiredContext'

import { createSession, type Session, type SessionStatus } from './session'

const SessionContext = createContext<Session | null>(null)

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices()
  const queryClient = useQueryClient()
  const [session] = useState(() => createSession(services))
  const status = useStore(session.statusStore)

  useEffect(() => {
    void session.restoreSession()
    const interceptors = client.instance.interceptors.response
    const interceptorId = interceptors.use(null, async (error: unknown) => {
      await session.handleRequestError(error)
      throw error
    })
    return () => interceptors.eject(interceptorId)
  }, [session])

  // As an effect, the removal runs after the editor's screens have unmounted, so none refetches.
  useEffect(() => {
    if (status === 'signedOut') queryClient.removeQueries({ queryKey: [EDITOR_KEY] })
    if (status === 'signedIn') void queryClient.invalidateQueries({ queryKey: [EDITOR_KEY] })
  }, [status, queryClient])

  return <SessionContext value={session}>{children}</SessionContext>
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider')
}

export function useSessionStatus(): SessionStatus {
  return useStore(useSession().statusStore)
}

export function useIsSignedIn(): boolean {
  return useSessionStatus() === 'signedIn'
}
