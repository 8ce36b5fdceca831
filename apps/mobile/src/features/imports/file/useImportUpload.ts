import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import type { ImportResult } from '@/api/generated/types.gen'
import { zImportResult } from '@/api/generated/zod.gen'
import { postFile } from '@/api/postFile'

import type { ImportRequest } from './importRequest'

/** Covers the upload of the largest file on a slow connection, and the server's time to parse it. */
const IMPORT_TIMEOUT_MS = 180_000

interface ImportUploadOptions extends Pick<
  UseMutationOptions<ImportResult, Error, ImportRequest>,
  'onSuccess' | 'onError'
> {
  isDryRun: boolean
}

/** `progress` is the uploaded fraction of the latest request, from 0 to 1. */
export function useImportUpload({
  isDryRun,
  ...callbacks
}: ImportUploadOptions): [
  upload: UseMutationResult<ImportResult, Error, ImportRequest>,
  progress: number,
] {
  const [progress, setProgress] = useState(0)
  const upload = useMutation({
    async mutationFn({ file, town, category }: ImportRequest) {
      setProgress(0)
      const body = await postFile({
        url: '/imports',
        file,
        fields: { town, category, dryRun: String(isDryRun) },
        timeoutMs: IMPORT_TIMEOUT_MS,
        onProgress: setProgress,
      })
      return zImportResult.parse(body)
    },
    ...callbacks,
  })
  return [upload, progress]
}
