import { fillEventForm } from '../support/fillEventForm'
import { expect, test } from '../support/fixtures'

test('the preview submits an event without crypto.randomUUID, as on a LAN address', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => delete Crypto.prototype.randomUUID)
  await app.openUrl('/submit')
  await fillEventForm(app, 'July 13, 2027')

  await app.pressButton('Send for review')

  await expect(app.getText('Sent for review')).toBeVisible()
})
