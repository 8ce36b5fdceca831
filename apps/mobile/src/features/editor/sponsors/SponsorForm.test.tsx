import { screen } from '@testing-library/react-native'
import { enterText, pickDateTime, pressButton, pressControl } from '@tests/actions'
import {
  buildEditorSponsor,
  buildPickedFile,
  mockEditorRecords,
  renderAsEditor,
} from '@tests/editorRecords'
import { getRequestBodies, mockApi } from '@tests/mockApi'

async function uploadBanner(file = buildPickedFile()) {
  mockEditorRecords('sponsors', [], buildEditorSponsor())
  const { services } = await renderAsEditor('/editor/sponsors/new')
  services.filePicker.pickImage.mockResolvedValue(file)
  await pressButton('Upload banner')
}

async function openSponsor(overrides) {
  const sponsor = buildEditorSponsor(overrides)
  mockEditorRecords('sponsors', [sponsor])
  const { services } = await renderAsEditor(`/editor/sponsors/${sponsor.id}`)
  return services
}

it('creates a sponsor with an uploaded banner', async () => {
  const bannerUrl = 'https://example.com/banner.webp'
  mockApi.onPost('/uploads').reply(201, { url: bannerUrl, width: 1200, height: 200 })
  await uploadBanner()
  await enterText('Name', 'Harbor Cycles')
  await enterText('Website', 'https://example.com')
  await pickDateTime('Last day', '2027-09-06')
  await pressControl('radio', 'Events')

  await pressButton('Save')

  expect(getRequestBodies('put', '/sponsors/')).toEqual([
    {
      name: 'Harbor Cycles',
      bannerUrl,
      linkUrl: 'https://example.com',
      slot: 'events',
      activeFrom: '2027-07-10',
      activeTo: '2027-09-06',
    },
  ])
})

it('shows progress and disables Save during an upload', async () => {
  mockApi.onPost('/uploads').reply(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 })
    return new Promise(() => {})
  })

  await uploadBanner()

  expect(screen.getByText('Uploading 40%')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

it('refuses a file over 20 MB without uploading it', async () => {
  await uploadBanner(buildPickedFile({ byteCount: 21_000_000 }))

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 20 MB/)
  expect(mockApi.history.post).toHaveLength(0)
})

it('shows the reason for which the server refused a file', async () => {
  mockApi.onPost('/uploads').reply(422, { message: 'This file can’t be read as a picture.' })

  await uploadBanner()

  expect(screen.getByRole('alert')).toHaveTextContent('This file can’t be read as a picture.')
})

it.each([
  ['2027-01-01', '2027-01-01'],
  ['2027-07-10', '2027-07-09'],
])('unpublishes a sponsor active from %s by ending it yesterday', async (activeFrom, expected) => {
  await openSponsor({ activeFrom })

  await pressButton('Unpublish')

  expect(getRequestBodies('put', '/sponsors/')).toMatchObject([
    { activeFrom: expected, activeTo: '2027-07-09' },
  ])
})

it('keeps the dates when the confirmation of Unpublish is declined', async () => {
  const services = await openSponsor()
  services.dialogs.requestConfirmation.mockResolvedValue(false)

  await pressButton('Unpublish')

  expect(mockApi.history.put).toHaveLength(0)
})
