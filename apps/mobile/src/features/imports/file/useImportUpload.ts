import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import type { ImportResult } from '@/api/generated/types.gen'
import { zImportResult } from '@/api/generated/zod.gen'
import { postFile } from '@/api/postFile'

import type { ImportRequest } from './importRequest'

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
        onProgress: setProgress,
      })
      return zImportResult.parse(body)
    },
    ...callbacks,
  })
  return [upload, progress]
}
