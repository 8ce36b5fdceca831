import { defineScreen } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

async function openUsage({ app, api }) {
  await api.loadSampleData()
  await app.openUrl('/editor/usage', { isSignedIn: true })
  await expect(app.getText('By screen')).toBeVisible()
}

defineScreen('usage', openUsage)

defineScreen('usage-daily', async ({ app, api }) => {
  await openUsage({ app, api })
  await app.pressButton('See each day')
  await expect(app.getSheet('Day by day')).toBeVisible()
})

defineScreen('usage-loading', async ({ app, page }) => {
  await stallRequests(page, '/editor/usage')
  await app.openUrl('/editor/usage', { isSignedIn: true })
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('usage-error', async ({ app, page }) => {
  await failRequests(page, '/editor/usage')
  await app.openUrl('/editor/usage', { isSignedIn: true })
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('usage-empty', async ({ app }) => {
  await app.openUrl('/editor/usage', { isSignedIn: true })
  await expect(app.getText('Nothing to count yet')).toBeVisible()
})
