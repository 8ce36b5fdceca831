// The editor's session: the stored token, and whether the server still accepts it.
import { isAxiosError } from 'axios'
import { createStore, type StoreApi } from 'zustand'

import type { Services } from '@/services/Services'

/** `expired` follows a 401. Unlike `signedOut`, it keeps the editor's open screens mounted. */
export type SessionStatus = 'loading' | 'signedOut' | 'signedIn' | 'expired'

export interface Session {
  statusStore: StoreApi<SessionStatus>
  restoreSession: () => Promise<void>
  /** Rejects if `accessToken` cannot be stored. */
  startSession: (accessToken: string) => Promise<void>
  endSession: () => Promise<void>
  /** Expires the session if `error` is a 401 for the current token. */
  handleRequestError: (error: unknown) => Promise<void>
}

export function createSession({ tokenStore, crashReporter }: Services): Session {
  const statusStore = createStore<SessionStatus>(() => 'loading')
  const recordError = (error: unknown): void => crashReporter.recordError(error)

  return {
    statusStore,
    async restoreSession() {
      const token = await tokenStore.getToken().catch(recordError)
      statusStore.setState(token ? 'signedIn' : 'signedOut')
    },
    async startSession(accessToken) {
      await tokenStore.setToken(accessToken)
      statusStore.setState('signedIn')
    },
    async endSession() {
      await tokenStore.clearToken().catch(recordError)
      statusStore.setState('signedOut')
    },
    async handleRequestError(error) {
      if (!isAxiosError(error) || error.response?.status !== 401) return
      const token = await tokenStore.getToken()
      // A slow request can fail after a new sign-in has replaced the token that it carried.
      const isTokenReplaced = token && error.config?.headers.Authorization !== `Bearer ${token}`
      if (isTokenReplaced || statusStore.getState() !== 'signedIn') return
      await tokenStore.clearToken().catch(recordError)
      statusStore.setState('expired')
    },
  }
}
