import { getDocumentAsync } from 'expo-document-picker'

import type { FilePickerService, PickedFile } from '@/services/Services'

export const previewFilePicker: FilePickerService = {
  pickImage: () => pickBrowserFile('image/*'),
  pickDocument: () => pickBrowserFile('*/*'),
}

async function pickBrowserFile(type: string): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file
  if (!file) return null
  return {
    name: file.name,
    byteCount: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  }
}
