import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { buildPickedFile } from '@tests/editorFactories'
import { renderAsEditor } from '@tests/editorRecords'
import { mockApi } from '@tests/mockApi'

async function uploadBanner(file = buildPickedFile()) {
  const { services } = await renderAsEditor('/editor/sponsors/new')
  services.filePicker.pickImage.mockResolvedValue(file)
  await pressButton('Upload banner')
  return services
}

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

describe('during an upload', () => {
  beforeEach(() => {
    mockApi.onPost('/uploads').reply(({ onUploadProgress, signal }) => {
      onUploadProgress({ progress: 0.4 })
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
    })
  })

  it('shows the progress', async () => {
    await uploadBanner()

    expect(screen.getByText('Uploading 40%')).toBeVisible()
  })

  it('disables Save', async () => {
    await uploadBanner()

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  it.each(['Cancel upload', 'Close'])('aborts the request on %s', async (buttonName) => {
    await uploadBanner()

    await pressButton(buttonName)

    expect(mockApi.history.post[0].signal.aborted).toBe(true)
  })

  it('shows no error after Cancel upload', async () => {
    await uploadBanner()

    await pressButton('Cancel upload')

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it('continues when discarding on Close is declined', async () => {
    const services = await uploadBanner()
    services.dialogs.requestConfirmation.mockResolvedValue(false)

    await pressButton('Close')

    expect(screen.getByText('Uploading 40%')).toBeVisible()
  })
})
