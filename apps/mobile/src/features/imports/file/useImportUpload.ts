import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query'
import { useCallback, useRef, useState } from 'react'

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

interface ImportUpload {
  mutation: UseMutationResult<ImportResult, Error, ImportRequest>
  /** The uploaded fraction of the latest request, from 0 to 1. */
  progress: number
  /** Resets `mutation` and aborts its request, if that is pending. */
  cancelUpload: () => void
}

export function useImportUpload({ isDryRun, ...callbacks }: ImportUploadOptions): ImportUpload {
  const [progress, setProgress] = useState(0)
  const abortControllerRef = useRef<AbortController>(undefined)
  const mutation = useMutation({
    async mutationFn({ file, town, category }: ImportRequest) {
      setProgress(0)
      abortControllerRef.current = new AbortController()
      const body = await postFile({
        url: '/imports',
        file,
        fields: { town, category, dryRun: String(isDryRun) },
        abortController: abortControllerRef.current,
        onProgress: setProgress,
      })
      return zImportResult.parse(body)
    },
    ...callbacks,
  })
  const { reset } = mutation

  const cancelUpload = useCallback(() => {
    reset()
    abortControllerRef.current?.abort()
  }, [reset])

  return { mutation, progress, cancelUpload }
}
