import { screen } from '@testing-library/react-native'
import { enterText, pressButton, pressControl } from '@tests/actions'
import { buildEditorGuide, buildPickedFile } from '@tests/editorFactories'
import { mockEditorRecords, renderAsEditor } from '@tests/editorRecords'
import { buildGuidePlace } from '@tests/factories'
import { getRequestBodies, mockApi } from '@tests/mockApi'

function openGuide(overrides) {
  const guide = buildEditorGuide(overrides)
  mockEditorRecords('guides', [guide])
  return renderAsEditor(`/editor/guides/${guide.id}`)
}

const getSavedBody = () => getRequestBodies('put', '/guides/')[0]

it('previews the typed Markdown', async () => {
  await openGuide()
  await enterText('Text', '## Morning\nTake South Road.')

  await pressControl('radio', 'Preview')

  expect(screen.getByRole('heading', { name: 'Morning' })).toBeVisible()
})

it('shows a Markdown example with its result', async () => {
  await openGuide()

  await pressButton('Formatting')

  expect(screen.getByText('## A heading')).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'A heading' })).toBeOnTheScreen()
})

it.each([
  ['Save', false, false],
  ['Publish', false, true],
  ['Save', true, true],
  ['Unpublish', true, false],
])('%s changes published=%s to %s', async (label, published, expected) => {
  await openGuide({ published })

  await pressButton(label)

  expect(getSavedBody().published).toBe(expected)
})

it('adds a place', async () => {
  await openGuide()
  await pressButton('Add a place')
  await enterText('Name', 'The Museum')
  await enterText('Website (optional)', 'example.com')

  await pressButton('Save')

  expect(getSavedBody().places).toEqual([
    { name: 'The Museum', town: null, url: 'https://example.com', phone: null },
  ])
})

it('reorders places', async () => {
  await openGuide({
    places: [buildGuidePlace({ name: 'Beach' }), buildGuidePlace({ name: 'Farm' })],
  })
  await pressButton(/^Farm/)
  await pressButton('Move up')

  await pressButton('Save')

  expect(getSavedBody().places).toMatchObject([{ name: 'Farm' }, { name: 'Beach' }])
})

it('removes the only place', async () => {
  await openGuide({ places: [buildGuidePlace({ name: 'Beach' })] })
  await pressButton(/^Beach/)
  await pressButton('Remove')

  await pressButton('Save')

  expect(getSavedBody().places).toEqual([])
})

it('saves an uploaded cover and keeps the illustration as its fallback', async () => {
  const url = 'https://example.com/cover.webp'
  mockApi.onPost('/uploads').reply(201, { url, width: 1600, height: 1200 })
  const { services } = await openGuide()
  services.filePicker.pickImage.mockResolvedValue(buildPickedFile())
  await pressButton('Upload photo')

  await pressButton('Save')

  expect(getSavedBody()).toMatchObject({ coverUrl: url, illustrationKey: 'cliffs' })
})
