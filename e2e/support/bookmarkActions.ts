import { expect } from './fixtures'

/** Opens the detail at `url` and saves it. */
export async function saveListing(app, url, deviceSettings) {
  await app.openUrl(url, deviceSettings)
  await app.pressButton('Save')
  await expect(app.getText('Added to Saved')).toBeVisible()
}
