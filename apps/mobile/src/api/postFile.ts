import type { PickedFile } from '@/services/Services'

import { client } from './generated/client.gen'

export const BYTES_PER_MEGABYTE = 1024 * 1024

interface FileRequest {
  url: '/uploads' | '/imports'
  file: PickedFile
  fields?: Record<string, string>
  timeoutMs?: number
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
  timeoutMs,
  onProgress,
}: FileRequest): Promise<unknown> {
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) body.append(name, value)
  file.appendTo(body, 'file')

  const response = await client.post({
    url,
    body,
    security: [{ scheme: 'bearer', type: 'http' }],
    timeout: timeoutMs ?? client.getConfig().timeout,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  })
  return response.data
}
