import { createAppDriver } from '../support/appDriver'
import { expect, test } from '../support/fixtures'
import { submitEvent } from '../support/submitEvent'

const SOCKET_IO_CONNECT_PREFIX = '40'

async function waitForSocketConnection(page) {
  const webSocket = await page.waitForEvent('websocket')
  await webSocket.waitForEvent('framereceived', ({ payload }) =>
    payload.startsWith(SOCKET_IO_CONNECT_PREFIX),
  )
}

test.describe('with the socket enabled', () => {
  test.use({ isSocketEnabled: true })

  test('an approval in one window appears in another', async ({ app, api, page, browser }) => {
    await submitEvent(api)
    await Promise.all([waitForSocketConnection(page), app.openUrl('/events')])
    await expect(app.getText('No events yet')).toBeVisible()
    const editorPage = await browser.newPage()
    const editorApp = createAppDriver({ page: editorPage, accessToken: api.editor.accessToken })
    await editorApp.openUrl('/editor/review', { isSignedIn: true })

    await editorApp.pressButton('Approve Porch Poetry')

    await expect(app.getText('Porch Poetry')).toBeVisible()
    await editorPage.close()
  })
})

test('the dev menu’s push message refetches the list', async ({ app, api }) => {
  await app.openUrl('/events')
  await expect(app.getText('No events yet')).toBeVisible()
  await api.createEvent()

  await app.pressButton('Dev menu')
  await app.pressButton('Emit a push message')

  await expect(app.getText('Harbor Band Concert')).toBeVisible()
})
