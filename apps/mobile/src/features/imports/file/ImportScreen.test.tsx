import { act, screen } from '@testing-library/react-native'
import { pressButton, pressControl, resizeWindow, setOnline, TABLET_WINDOW } from '@tests/actions'
import { buildPickedFile } from '@tests/editorFactories'
import { createFakeServices } from '@tests/fakeServices'
import { buildImportedItem, buildImportResult } from '@tests/importFactories'
import { mockApi } from '@tests/mockApi'
import { renderApp } from '@tests/renderApp'

const CSV_FILE = buildPickedFile({ name: 'July week.csv' })
const ONE_NEW_EVENT = buildImportResult({ new: [buildImportedItem()] })

async function renderImport({ file = CSV_FILE, result = ONE_NEW_EVENT, window } = {}) {
  mockApi.onPost(/^\/imports/).reply(200, result)
  mockApi.onGet('/review').reply(200, [])
  const services = createFakeServices({ token: 'token' })
  services.filePicker.pickDocument.mockResolvedValue(file)
  return renderApp('/editor/import', { services, window })
}

async function renderPreview(options) {
  const app = await renderImport(options)
  await pressButton('Choose a file')
  await pressControl('radio', 'Chilmark')
  await pressButton('Preview')
  return app
}

const getImportRequests = () => mockApi.history.post.filter(({ url }) => url === '/imports')
const stallImportRequests = () => mockApi.onPost('/imports').reply(() => new Promise(() => {}))

describe('the form', () => {
  it('requires a file and a town', async () => {
    await renderImport()

    await pressButton('Preview')

    expect(screen.getByText('Choose a file.')).toBeOnTheScreen()
    expect(screen.getByText('Choose a town.')).toBeOnTheScreen()
  })

  it('refuses a file over 10 MB without sending it', async () => {
    await renderPreview({ file: buildPickedFile({ byteCount: 10_485_761 }) })

    expect(screen.getByText(/^This file is larger than 10 MB/)).toBeOnTheScreen()
    expect(getImportRequests()).toEqual([])
  })

  it('shows an error when the file picker fails', async () => {
    const { services } = await renderImport()
    services.filePicker.pickDocument.mockRejectedValue(new Error('copy failed'))

    await pressButton('Choose a file')

    expect(screen.getByText(/^We couldn’t open that file/)).toBeOnTheScreen()
  })

  it('shows why the server could not read the file', async () => {
    const fieldErrors = { file: 'There is no title column.' }
    mockApi.onPost('/imports').reply(422, { message: 'Check the form.', fieldErrors })

    await renderPreview()

    expect(screen.getByRole('alert', { name: 'There is no title column.' })).toBeOnTheScreen()
  })

  it('opens the CSV template', async () => {
    const { services } = await renderImport()

    await pressButton(/Get the CSV template/)

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith(
      'https://tidings.example/imports/template.csv',
    )
  })
})

describe('the preview', () => {
  it('is a dry run with the default town and category', async () => {
    await renderPreview()

    expect(Object.fromEntries(getImportRequests()[0].data)).toEqual({
      town: 'chilmark',
      category: 'other',
      dryRun: 'true',
    })
  })

  it.each([
    [0.4, 'Uploading 40%'],
    [1, 'Reading your file'],
  ])('shows an upload progress of %d as "%s"', async (progress, expectedText) => {
    stallImportRequests()
    await renderPreview()

    act(() => getImportRequests()[0].onUploadProgress({ progress }))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('returns to the filled form when canceled', async () => {
    stallImportRequests()
    await renderPreview()

    await pressButton('Cancel')

    expect(screen.getByRole('radio', { name: 'Chilmark' })).toBeChecked()
  })

  it('aborts its upload when canceled', async () => {
    stallImportRequests()
    await renderPreview()

    await pressButton('Cancel')

    expect(getImportRequests()[0].signal.aborted).toBe(true)
  })

  it('aborts its upload when the screen is closed', async () => {
    stallImportRequests()
    await renderPreview({ window: TABLET_WINDOW })

    await pressButton('Close')

    expect(getImportRequests()[0].signal.aborted).toBe(true)
  })

  it('announces the counts', async () => {
    const item = buildImportedItem()

    const { services } = await renderPreview({
      result: buildImportResult({ new: [item, item], unchanged: [item] }),
    })

    expect(services.accessibility.announceMessage).toHaveBeenLastCalledWith('2 new, 1 unchanged')
  })

  it('names the details of a changed event', async () => {
    const changed = [buildImportedItem({ changedDetails: ['time'] })]

    await renderPreview({ result: buildImportResult({ changed }) })

    expect(screen.getByText('New time')).toBeOnTheScreen()
  })

  it('gives the row and the reason of a skipped entry', async () => {
    const skipped = [{ title: null, rowNumber: 7, reason: 'This date has passed.' }]
    await renderPreview({ result: buildImportResult({ new: [buildImportedItem()], skipped }) })

    await pressControl('radio', '1 skipped')

    expect(screen.getByText('Row 7')).toBeOnTheScreen()
    expect(screen.getByText('This date has passed.')).toBeOnTheScreen()
  })

  it('offers no import when nothing is new or changed', async () => {
    await renderPreview({ result: buildImportResult({ unchanged: [buildImportedItem()] }) })

    expect(screen.getByText('There’s nothing new in this file.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull()
  })

  it('is discarded when a default changes beside it', async () => {
    await renderPreview({ window: TABLET_WINDOW })

    await pressControl('radio', 'Aquinnah')

    expect(screen.getByRole('heading', { name: 'How it works' })).toBeOnTheScreen()
  })

  it('is kept across a rotation', async () => {
    await renderPreview()

    resizeWindow(TABLET_WINDOW)

    expect(screen.getByText('Dock Dance')).toBeOnTheScreen()
  })
})

describe('the import', () => {
  it('sends the previewed file again without dryRun', async () => {
    const file = buildPickedFile()
    await renderPreview({ file })

    await pressButton('Import 1 event')

    expect(file.appendTo.mock.calls.map(([body]) => body.get('dryRun'))).toEqual(['true', 'false'])
  })

  it('opens Review filtered by the file name', async () => {
    await renderPreview()

    await pressButton('Import 1 event')

    expect(screen).toHavePathname('/editor/review')
    expect(screen).toHaveSearchParams({ source: 'July week.csv' })
  })

  it('keeps the preview when the request fails', async () => {
    await renderPreview()
    await setOnline(false)

    await pressButton('Import 1 event')

    expect(screen.getByText(/^We couldn’t reach Tidings/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import 1 event' })).toBeEnabled()
  })
})
