import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

async function openSearch(app, text, deviceSettings) {
  await app.openUrl('/search', deviceSettings)
  await app.getControl('searchbox', 'Search the island').fill(text)
}

/** In a split view, also waits for the first result's detail. */
async function waitForResults(app) {
  await expect(app.getText(/^\d+ results?$/).first()).toBeVisible()
  const detailPane = app.getControl('region', 'Details')
  if (await detailPane.isVisible())
    await expect(detailPane.getByRole('heading').first()).toBeVisible()
}

defineScreen('search', async ({ app }) => {
  await app.openUrl('/search')
  await expect(app.getText('Tonight')).toBeVisible()
})

for (const [name, text] of [
  ['results', 'fair'],
  ['village', 'Menemsha'],
  ['guides', 'wedding'],
]) {
  defineScreen(`search-${name}`, async ({ app, api }) => {
    await api.loadSampleData()
    await openSearch(app, text)
    await waitForResults(app)
  })
}

defineScreen('search-tonight-offline', async ({ app, api }) => {
  await api.loadSampleData()
  await app.openUrl('/search')
  await app.pressButton(/^Tonight/)
  await waitForResults(app)
  await app.setDevSwitch('Offline', true)
  await expect(app.getText(/^Offline – last updated/).last()).toBeVisible()
})

defineScreen('search-longest-title-incomplete', async ({ app, api, page }) => {
  await api.createEvent({ title: LONGEST_TITLE, scheduleStatus: 'canceled' })
  await api.createGuide({ title: LONGEST_TITLE })
  await failRequests(page, '/weekends')
  await openSearch(app, 'chowder')
  await waitForResults(app)
})

defineScreen('search-no-matches', async ({ app }) => {
  await openSearch(app, 'zeppelin')
  await expect(app.getText('No matches')).toBeVisible()
})

defineScreen('search-no-filter-matches', async ({ app }) => {
  await app.openUrl('/search')
  await app.pressButton(/^Tonight/)
  await expect(app.getControl('button', 'Clear filters')).toBeVisible()
})

defineScreen('search-loading', async ({ app, page }) => {
  await stallRequests(page, '/events')
  await openSearch(app, 'jazz')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('search-first-launch-offline', async ({ app }) => {
  await openSearch(app, 'jazz', { isOffline: true })
  await expect(app.getControl('heading', 'Connect to load events')).toBeVisible()
})
