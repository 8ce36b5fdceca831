import { buildPickedFile } from '@tests/editorFactories'
import { createFakeServices } from '@tests/fakeServices'
import { mockApi } from '@tests/mockApi'

import { configureApiClient } from './client'
import { postFile } from './postFile'

/** Returns the axios config of an upload that the server never answers. */
async function startUpload() {
  configureApiClient(createFakeServices())
  mockApi.onPost('/uploads').reply(() => new Promise(() => {}))
  void postFile({ url: '/uploads', file: buildPickedFile() })
  await jest.advanceTimersByTimeAsync(0)
  return mockApi.history.post[0]
}

it('allows 30 minutes in total', async () => {
  const request = await startUpload()

  expect(request.timeout).toBe(1_800_000)
})

it('aborts after 120 s without progress', async () => {
  const request = await startUpload()

  await jest.advanceTimersByTimeAsync(120_000)

  expect(request.signal.aborted).toBe(true)
})

it('restarts the idle timeout on progress', async () => {
  const request = await startUpload()
  await jest.advanceTimersByTimeAsync(119_000)

  request.onUploadProgress({ progress: 0.1 })
  await jest.advanceTimersByTimeAsync(119_000)

  expect(request.signal.aborted).toBe(false)
})
