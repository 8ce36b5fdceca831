import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

async function openSampleWeekend({ app, api }, title) {
  await api.loadSampleData()
  const weekends = await api.sendRequest('GET', '/weekends')
  await app.openUrl(`/weekends/${weekends.find((weekend) => weekend.title === title).id}`)
  await expect(app.getControl('heading', 'What else is on')).toBeVisible()
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }))
}

defineScreen('weekends', async ({ app, api }) => {
  await api.loadSampleData()
  await app.openUrl('/')
  await expect(app.getControl('link', /^Sponsor/).first()).toBeVisible()
})

defineScreen('weekends-list', async ({ app, api }) => {
  const url = 'https://example.com'
  await api.createWeekend({ url })
  await api.createWeekend({
    title: 'Oak Bluffs Fireworks',
    startDate: '2027-08-20',
    endDate: '2027-08-20',
    town: 'oakBluffs',
    illustrationKey: 'fireworks',
    scheduleStatus: 'postponed',
  })
  await api.createWeekend({
    title: 'Labor Day Weekend',
    startDate: '2027-09-03',
    endDate: '2027-09-06',
    illustrationKey: 'beach',
  })
  await api.createWeekend({
    title: 'Striped Bass & Bluefish Derby',
    startDate: '2027-09-12',
    endDate: '2027-10-16',
    town: 'edgartown',
    illustrationKey: 'fishing',
    url,
  })
  await app.openUrl('/')
  await app.getControl('heading', 'August').evaluate((heading) => heading.scrollIntoView())
  await expect(app.getText('Long weekend').first()).toBeVisible()
})

defineScreen('weekends-longest-title-happening-now', async ({ app, api }) => {
  await api.createWeekend({ title: LONGEST_TITLE, startDate: '2027-07-09', endDate: '2027-07-11' })
  await app.openUrl('/')
  await expect(app.getControl('button', /^Featured/)).toBeVisible()
})

defineScreen('weekends-loading', async ({ app, page }) => {
  await stallRequests(page, '/weekends')
  await app.openUrl('/')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('weekends-empty', async ({ app }) => {
  await app.openUrl('/')
  await expect(app.getText('No big weekends yet')).toBeVisible()
})

defineScreen('weekends-error', async ({ app, page }) => {
  await failRequests(page, '/weekends')
  await app.openUrl('/')
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('weekends-first-launch-offline', async ({ app }) => {
  await app.openUrl('/', { isOffline: true })
  await expect(app.getText('Connect to load events')).toBeVisible()
})

defineScreen('weekend-detail', (fixtures) => openSampleWeekend(fixtures, 'Agricultural Fair'))

defineScreen('weekend-detail-schedule', async ({ app, api }) => {
  await openSampleWeekend({ app, api }, 'Agricultural Fair')
  await scrollToCenter(app.getControl('heading', 'Friday, Aug 13'))
})

defineScreen('weekend-detail-other-events', async ({ app, api }) => {
  await openSampleWeekend({ app, api }, 'Striped Bass & Bluefish Derby')
  await scrollToCenter(app.getControl('button', /^See everything on/))
})

defineScreen('weekend-detail-postponed-longest-title', async ({ app, api }) => {
  const weekend = await api.createWeekend({
    title: LONGEST_TITLE,
    url: 'https://example.com',
    scheduleStatus: 'postponed',
    scheduleStatusNote: 'High winds are forecast. New dates to come.',
  })
  await app.openUrl(`/weekends/${weekend.id}`)
  await expect(app.getText('Postponed')).toBeVisible()
})

defineScreen('weekend-detail-no-schedule', (fixtures) => openSampleWeekend(fixtures, 'Tivoli Day'))

defineScreen('weekend-detail-long-weekend', (fixtures) =>
  openSampleWeekend(fixtures, 'Labor Day Weekend'),
)

defineScreen('weekend-detail-offline', async ({ app, api }) => {
  await openSampleWeekend({ app, api }, 'Agricultural Fair')
  await app.setDevSwitch('Offline', true)
  await expect(app.getText(/^Offline – last updated/).last()).toBeVisible()
})

defineScreen('weekend-detail-loading', async ({ app, page }) => {
  await stallRequests(page, '/weekends')
  await app.openUrl('/weekends/unknown')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('weekend-not-found', async ({ app }) => {
  await app.openUrl('/weekends/unknown')
  await expect(app.getText('This weekend isn’t listed')).toBeVisible()
})
