import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import { zUploadedImage } from '@/api/generated/zod.gen'
import { BYTES_PER_MEGABYTE, postFile } from '@/api/postFile'
import { EDITOR_KEY } from '@/api/queryClient'
import type { PickedFile } from '@/services/Services'
import { useServices } from '@/services/ServicesProvider'

export const UPLOAD_MUTATION_KEY = [EDITOR_KEY, 'upload']

/** The server's limit, checked here too so that a refusal does not wait for a slow upload. */
const MAX_UPLOAD_MEGABYTES = 20

export interface ImageUpload {
  chooseImage: () => void
  cancelUpload: () => void
  /** From 0 to 1 during an upload, otherwise undefined. */
  progress: number | undefined
  errorMessage: string | undefined
}

/** Uploads a picture from the photo library and passes its URL to `onUploaded`. */
export function useImageUpload(onUploaded: (url: string) => void): ImageUpload {
  const { filePicker } = useServices()
  const [progress, setProgress] = useState(0)
  const [fileErrorMessage, setFileErrorMessage] = useState<string>()
  const abortControllerRef = useRef<AbortController>(null)
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn(file: PickedFile) {
      setProgress(0)
      const abortController = new AbortController()
      abortControllerRef.current = abortController
      return zUploadedImage.parse(
        await postFile({ url: '/uploads', file, abortController, onProgress: setProgress }),
      )
    },
  })

  // An upload that outlived its form would disable Save in the next form.
  useEffect(() => () => abortControllerRef.current?.abort(), [])

  function uploadFile(file: PickedFile): void {
    if ((file.byteCount ?? 0) > MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE) {
      setFileErrorMessage(
        `This picture is too large. Choose one of up to ${MAX_UPLOAD_MEGABYTES} MB.`,
      )
      return
    }
    upload.mutate(file, { onSuccess: (image) => onUploaded(image.url) })
  }

  async function chooseImage(): Promise<void> {
    upload.reset()
    setFileErrorMessage(undefined)
    try {
      const file = await filePicker.pickImage()
      if (file) uploadFile(file)
    } catch {
      setFileErrorMessage('We couldn’t open that photo. Try another one.')
    }
  }

  function cancelUpload(): void {
    // The reset detaches this hook from the request, so the abort is not shown as an error.
    upload.reset()
    abortControllerRef.current?.abort()
  }

  return {
    chooseImage,
    cancelUpload,
    progress: upload.isPending ? progress : undefined,
    errorMessage: upload.isError ? getErrorMessage(upload.error) : fileErrorMessage,
  }
}
