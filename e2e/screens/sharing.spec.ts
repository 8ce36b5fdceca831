import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect, test } from '../support/fixtures'

// A web page takes its text size from the browser's default font size, which is 16px at 100%.
test.beforeEach(async ({ page, fontScale }) => {
  const session = await page.context().newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } })
})

async function openSharePage({ app, page }, routePath) {
  await page.goto(`/share${routePath}`)
  await expect(app.getControl('link', 'Open in Tidings')).toBeVisible()
}

async function openSampleWeekend({ app, api, page }) {
  await api.loadSampleData()
  const weekends = await api.sendRequest('GET', '/weekends')
  const weekend = weekends.find(({ title }) => title === 'Agricultural Fair')
  await openSharePage({ app, page }, `/weekends/${weekend.id}`)
}

async function openSampleGuide({ app, api, page }) {
  await api.loadSampleData()
  const [guide] = await api.sendRequest('GET', '/guides')
  await openSharePage({ app, page }, `/guides/${guide.id}`)
}

function scrollToEnd(page) {
  return page.getByRole('contentinfo').scrollIntoViewIfNeeded()
}

defineScreen('share-page-event', async ({ app, api, page }) => {
  const event = await api.createEvent({
    title: 'Summer Strings by Candlelight',
    endsAt: '2027-07-10T21:00:00-04:00',
    address: '89 Main Street',
    priceText: '$25, under 12 free',
    url: 'https://example.com/strings',
    description: 'A string quartet plays Dvořák and sea songs. Doors open at 6:30.',
  })
  await openSharePage({ app, page }, `/events/${event.id}`)
})

defineScreen('share-page-event-canceled', async ({ app, api, page }) => {
  const event = await api.createEvent({
    title: LONGEST_TITLE,
    scheduleStatus: 'canceled',
    scheduleStatusNote: 'The ferries aren’t running.',
  })
  await openSharePage({ app, page }, `/events/${event.id}`)
})

defineScreen('share-page-weekend', openSampleWeekend)

defineScreen('share-page-weekend-schedule', async ({ app, api, page }) => {
  await openSampleWeekend({ app, api, page })
  await scrollToEnd(page)
})

defineScreen('share-page-guide', openSampleGuide)

defineScreen('share-page-guide-places', async ({ app, api, page }) => {
  await openSampleGuide({ app, api, page })
  await scrollToEnd(page)
})

defineScreen('share-page-not-found', async ({ app, page }) => {
  await page.goto('/share/events/unknown')
  await expect(app.getControl('heading', 'This page isn’t listed')).toBeVisible()
})
