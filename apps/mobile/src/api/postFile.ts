import type { PickedFile } from '@/services/Services'

import { client } from './generated/client.gen'

export const BYTES_PER_MEGABYTE = 1024 * 1024

/** Long enough for the largest file on a weak signal. */
const TOTAL_TIMEOUT_MS = 30 * 60_000
/** The time allowed without progress. After the last byte, it covers the parsing of an import. */
const IDLE_TIMEOUT_MS = 120_000

interface FileRequest {
  url: '/uploads' | '/imports'
  file: PickedFile
  fields?: Record<string, string>
  abortController?: AbortController
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

/**
 * Posts an authenticated multipart request and returns the unvalidated response body. The generated
 * functions require a `Blob`, but React Native uploads a file by its URI.
 */
export async function postFile({
  url,
  file,
  fields = {},
  abortController = new AbortController(),
  onProgress,
}: FileRequest): Promise<unknown> {
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) body.append(name, value)
  file.appendTo(body, 'file')

  const abortRequest = (): void => abortController.abort()
  let timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS)
  try {
    const response = await client.post({
      url,
      body,
      security: [{ scheme: 'bearer', type: 'http' }],
      timeout: TOTAL_TIMEOUT_MS,
      signal: abortController.signal,
      onUploadProgress(event) {
        clearTimeout(timeoutId)
        timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS)
        onProgress?.(event.progress ?? 0)
      },
    })
    return response.data
  } finally {
    clearTimeout(timeoutId)
  }
}
