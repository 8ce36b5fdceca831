import { getDocumentAsync } from 'expo-document-picker'
import { launchImageLibraryAsync } from 'expo-image-picker'

import { filePicker } from './filePicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}))

const IMAGE = {
  uri: 'file:///cache/1.jpg',
  fileName: 'Harbor.jpg',
  mimeType: 'image/jpeg',
  fileSize: 2048,
}
const DOCUMENT = { uri: 'file:///cache/2.csv', name: 'July.csv', mimeType: 'text/csv', size: 512 }

function getFormPart(file) {
  const formData = { append: jest.fn() }
  file.appendTo(formData, 'file')
  return Object.fromEntries(formData.append.mock.calls).file
}

beforeEach(() => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
})

it.each(['pickImage', 'pickDocument'])('%s resolves to null when canceled', async (method) => {
  await expect(filePicker[method]()).resolves.toBeNull()
})

it('requests a representation other than HEIC', async () => {
  await filePicker.pickImage()

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    quality: 0.8,
    preferredAssetRepresentationMode: 'compatible',
  })
})

it('returns the name and size of an image', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [IMAGE] })

  const file = await filePicker.pickImage()

  expect(file).toMatchObject({ name: 'Harbor.jpg', byteCount: 2048 })
})

it('names an image that has no file name, so that the server receives a file part', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...IMAGE, fileName: null }] })

  const file = await filePicker.pickImage()

  expect(getFormPart(file).name).toBe('Photo')
})

it('appends a document by its URI', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [DOCUMENT] })

  const file = await filePicker.pickDocument()

  expect(getFormPart(file)).toEqual({
    uri: 'file:///cache/2.csv',
    name: 'July.csv',
    type: 'text/csv',
  })
})

it('gives a document of unknown type a generic one', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...DOCUMENT, mimeType: undefined }] })

  const file = await filePicker.pickDocument()

  expect(getFormPart(file).type).toBe('application/octet-stream')
})
