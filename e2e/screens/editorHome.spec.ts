import { defineScreen } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

defineScreen('editor-home', async ({ app, api }) => {
  await api.loadSampleData()
  await app.openUrl('/more', { isSignedIn: true })
  await app.pressButton(/^Editor/)
  await expect(app.getText(/\d+ waiting/)).toBeVisible()
})

defineScreen('editor-home-date-warning', async ({ app, api, page }) => {
  const summary = await api.sendRequest('GET', '/editor/summary')
  const json = { ...summary, maxEventDate: '2027-08-31', isMaxEventDateNear: true }
  await page.route('**/editor/summary', (route) => route.fulfill({ json }))
  await app.openUrl('/editor', { isSignedIn: true })
  await expect(app.getText(/no dates after Aug\s31, 2027/)).toBeVisible()
})

defineScreen('editor-home-loading', async ({ app, page }) => {
  await stallRequests(page, '/editor/summary')
  await app.openUrl('/editor', { isSignedIn: true })
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('editor-home-error', async ({ app, page }) => {
  await failRequests(page, '/editor/summary')
  await app.openUrl('/editor', { isSignedIn: true })
  await expect(app.getControl('button', 'Retry')).toBeVisible()
})
