import axiosRetry, { exponentialDelay } from 'axios-retry'

import type { Services } from '@/services/Services'

import { getErrorStatus } from './errors'
import { client } from './generated/client.gen'

const REQUEST_TIMEOUT_MS = 15_000
const MAX_RETRY_COUNT = 5

// Writes are retried too: they carry client-generated ids, so they are idempotent.
axiosRetry(client.instance, {
  retries: MAX_RETRY_COUNT,
  retryCondition: (error) => (getErrorStatus(error) ?? 0) >= 500,
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
})

export function configureApiClient({ apiUrl, tokenStore }: Services): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Called only for routes that require a token, so public requests stay anonymous.
    auth: async () => (await tokenStore.getToken()) ?? undefined,
  })
}
