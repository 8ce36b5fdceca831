import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

async function openFirstGuide({ app, api }) {
  await api.loadSampleData()
  await app.openUrl('/guides')
  await app
    .getControl('button', /Updated/)
    .first()
    .click()
  await expect(app.getControl('button', 'Share')).toBeVisible()
}

defineScreen('guides', async ({ app, api }) => {
  await api.loadSampleData()
  await app.openUrl('/guides')
  await expect(app.getControl('link', /^Sponsor/)).toBeVisible()
})

defineScreen('guides-loading', async ({ app, page }) => {
  await stallRequests(page, '/guides')
  await app.openUrl('/guides')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('guides-empty', async ({ app }) => {
  await app.openUrl('/guides')
  await expect(app.getText('No guides yet')).toBeVisible()
})

defineScreen('guides-category-empty', async ({ app, api }) => {
  await api.createGuide()
  await app.openUrl('/guides')
  await app.getControl('radio', 'Weddings').click()
  await expect(app.getText('No guides like that yet')).toBeVisible()
})

defineScreen('guides-error', async ({ app, page }) => {
  await failRequests(page, '/guides')
  await app.openUrl('/guides')
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('guide-detail', openFirstGuide)

defineScreen('guide-detail-places-offline', async ({ app, api }) => {
  await openFirstGuide({ app, api })
  await app.setDevSwitch('Offline', true)
  await app
    .getText('Places we recommend')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }))
  await expect(app.getText(/^Offline – last updated/).last()).toBeVisible()
})

defineScreen('guide-detail-longest-title', async ({ app, api }) => {
  const guide = await api.createGuide({ title: LONGEST_TITLE })
  await app.openUrl(`/guides/${guide.id}`)
  await expect(app.getControl('heading', LONGEST_TITLE)).toBeVisible()
})

defineScreen('guide-not-found', async ({ app }) => {
  await app.openUrl('/guides/unknown')
  await expect(app.getText('This guide isn’t listed')).toBeVisible()
})
