import { getDocumentAsync } from 'expo-document-picker'
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'

import type { FilePickerService, PickedFile } from '@/services/Services'

declare global {
  interface FormData {
    /** React Native's overload, which uploads the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void
  }
}

interface LocalFile {
  uri: string
  name: string
  mimeType?: string
  size?: number
}

// Both pickers run outside the app's process, so neither needs a permission.
export const filePicker: FilePickerService = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // These two options convert HEIC, which the server cannot read, to JPEG.
      quality: 0.8,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    })
    const image = assets?.[0]
    if (!image) return null
    return toPickedFile({ ...image, name: image.fileName ?? 'Photo', size: image.fileSize })
  },

  async pickDocument() {
    // No type filter: file providers disagree on the MIME types of .ics and .csv files.
    const { assets } = await getDocumentAsync()
    const document = assets?.[0]
    return document ? toPickedFile(document) : null
  },
}

function toPickedFile({ uri, name, mimeType, size }: LocalFile): PickedFile {
  // Android fails the request if a file part has no type.
  const type = mimeType ?? 'application/octet-stream'
  return {
    name,
    byteCount: size,
    appendTo: (formData, fieldName) => formData.append(fieldName, { uri, name, type }),
  }
}
