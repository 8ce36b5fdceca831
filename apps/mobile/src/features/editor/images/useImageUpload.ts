import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import { zUploadedImage } from '@/api/generated/zod.gen'
import { BYTES_PER_MEGABYTE, postFile } from '@/api/postFile'
import { EDITOR_KEY } from '@/api/queryClient'
import type { PickedFile } from '@/services/Services'
import { useServices } from '@/services/ServicesProvider'

export const UPLOAD_MUTATION_KEY = [EDITOR_KEY, 'upload']

/** The server's limit, checked here too so that a refusal does not wait for a slow upload. */
const MAX_UPLOAD_MEGABYTES = 20

interface ImageUpload {
  chooseImage: () => void
  /** From 0 to 1 during an upload, otherwise undefined. */
  progress: number | undefined
  errorMessage: string | undefined
}

/** Uploads a picture from the photo library and passes its URL to `onUploaded`. */
export function useImageUpload(onUploaded: (url: string) => void): ImageUpload {
  const { filePicker } = useServices()
  const [progress, setProgress] = useState(0)
  const [errorMessage, setErrorMessage] = useState<string>()
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn(file: PickedFile) {
      setProgress(0)
      return zUploadedImage.parse(
        await postFile({ url: '/uploads', file, onProgress: setProgress }),
      )
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  })

  function uploadFile(file: PickedFile): void {
    if ((file.byteCount ?? 0) > MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE) {
      setErrorMessage(`This picture is too large. Choose one of up to ${MAX_UPLOAD_MEGABYTES} MB.`)
      return
    }
    upload.mutate(file, { onSuccess: (image) => onUploaded(image.url) })
  }

  async function chooseImage(): Promise<void> {
    setErrorMessage(undefined)
    try {
      const file = await filePicker.pickImage()
      if (file) uploadFile(file)
    } catch {
      setErrorMessage('We couldn’t open that photo. Try another one.')
    }
  }

  return { chooseImage, progress: upload.isPending ? progress : undefined, errorMessage }
}
