import { screen } from '@testing-library/react-native'
import { enterText, pickDateTime, pressButton, pressControl } from '@tests/actions'
import { buildEditorSponsor, buildPickedFile } from '@tests/editorFactories'
import { mockEditorRecords, renderAsEditor } from '@tests/editorRecords'
import { getRequestBodies, mockApi } from '@tests/mockApi'

async function uploadBanner() {
  mockEditorRecords('sponsors', [], buildEditorSponsor())
  const { services } = await renderAsEditor('/editor/sponsors/new')
  services.filePicker.pickImage.mockResolvedValue(buildPickedFile())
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

it('clears the error of the last day when the first day is corrected', async () => {
  await openSponsor({ activeTo: '2027-08-31' })
  await pickDateTime('First day', '2027-09-01')
  await pressButton('Save')
  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be before the first day/)

  await pickDateTime('First day', '2027-08-01')

  expect(screen.queryByRole('alert')).toBeNull()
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
