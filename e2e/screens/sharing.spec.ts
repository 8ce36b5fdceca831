import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'

async function openSharePage({ app, page }, routePath) {
  await page.goto(`/share${routePath}`)
  await expect(app.getControl('link', 'Open in Tidings')).toBeVisible()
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

defineScreen('share-page-weekend', async ({ app, api, page }) => {
  await api.loadSampleData()
  const weekends = await api.sendRequest('GET', '/weekends')
  const weekend = weekends.find(({ schedule }) => schedule.length > 0)
  await openSharePage({ app, page }, `/weekends/${weekend.id}`)
})

defineScreen('share-page-guide', async ({ app, api, page }) => {
  await api.loadSampleData()
  const [guide] = await api.sendRequest('GET', '/guides')
  await openSharePage({ app, page }, `/guides/${guide.id}`)
})

defineScreen('share-page-not-found', async ({ app, page }) => {
  await page.goto('/share/events/unknown')
  await expect(app.getControl('heading', 'This page isn’t listed')).toBeVisible()
})
