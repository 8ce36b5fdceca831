import { EVENT_TITLE, fillEventForm } from '../support/fillEventForm'
import { expect } from '../support/fixtures'
import { test } from '../support/inMemoryFixtures'
import { submitSignIn } from '../support/signIn'

test('acceptance check 6: the in-memory server lists an offline submission once it is approved', async ({
  app,
  api,
}) => {
  await app.openUrl('/submit', { isOffline: true })
  await fillEventForm(app, 'July 10, 2027')
  await app.pressButton('Send for review')
  await expect(app.getText('Queued')).toBeVisible()

  await app.setDevSwitch('Offline', false)
  await expect(app.getText('Sent')).toBeVisible()

  await app.openUrl('/editor/review')
  await submitSignIn(app, api.editor)
  await app.pressButton(`Approve ${EVENT_TITLE}`)
  await expect(app.getControl('button', 'Undo')).toBeVisible()

  await app.openUrl('/submissions')
  await expect(app.getText('Approved')).toBeVisible()
  await app.openUrl('/events')
  await expect(app.getText(EVENT_TITLE)).toBeVisible()
})

test('the in-memory server lists its sample guide', async ({ app }) => {
  await app.openUrl('/guides')

  await expect(app.getText('Off the boat')).toBeVisible()
})
