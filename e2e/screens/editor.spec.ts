import { chooseFile } from '../support/chooseFile'
import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'
const TEXT_FILE = { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('Not an image') }

const openEditorUrl = (app, path) => app.openUrl(`/editor/${path}`, { isSignedIn: true })
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView())

async function openSampleRecord({ app, api }, collection, isMatch) {
  await api.loadSampleData()
  const { items } = await api.sendRequest('GET', `/editor/${collection}`)
  await openEditorUrl(app, `${collection}/${items.find(isMatch).id}`)
  await expect(app.getControl('button', 'Save')).toBeVisible()
}

const openFeaturedWeekend = (fixtures) =>
  openSampleRecord(
    fixtures,
    'weekends',
    ({ featured, schedule }) => featured && schedule.some((item) => item.eventId),
  )

for (const collection of ['events', 'weekends', 'guides', 'sponsors', 'venues']) {
  defineScreen(`editor-${collection}`, async ({ app, api }) => {
    await api.loadSampleData()
    await openEditorUrl(app, collection)
    await expect(app.getText(new RegExp(`^[\\d,]+ ${collection}$`))).toBeVisible()
    await expect(app.getControl('progressbar', 'Loading')).toHaveCount(0)
  })
}

defineScreen('editor-events-loading', async ({ app, page }) => {
  await stallRequests(page, '/editor/events')
  await openEditorUrl(app, 'events')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('editor-events-error', async ({ app, page }) => {
  await failRequests(page, '/editor/events')
  await openEditorUrl(app, 'events')
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('editor-events-offline', async ({ app }) => {
  await app.openUrl('/editor/events', { isSignedIn: true, isOffline: true })
  await expect(app.getText('Connect to continue')).toBeVisible()
})

defineScreen('editor-events-no-matches', async ({ app, api }) => {
  await api.createEvent()
  await openEditorUrl(app, 'events')
  await app.getControl('searchbox', 'Search events').fill('Regatta')
  await expect(app.getText('No matches')).toBeVisible()
})

defineScreen('editor-events-longest-title', async ({ app, api }) => {
  await api.createSeries({ title: LONGEST_TITLE, status: 'pending', scheduleStatus: 'postponed' })
  await openEditorUrl(app, 'events')
  await expect(app.getText('3 events')).toBeVisible()
})

defineScreen('editor-guides-empty', async ({ app }) => {
  await openEditorUrl(app, 'guides')
  await expect(app.getText('Write the first guide')).toBeVisible()
})

defineScreen('editor-event-form', (fixtures) =>
  openSampleRecord(fixtures, 'events', (event) => event.seriesId),
)

defineScreen('editor-event-new-errors', async ({ app }) => {
  await openEditorUrl(app, 'events/new')
  await app.pressButton('Publish')
  await expect(app.getText('Enter a title.')).toBeVisible()
})

defineScreen('editor-event-stale-pin', async ({ app, api }) => {
  await openSampleRecord({ app, api }, 'events', (event) => event.lat)
  await app.getControl('textbox', 'Address (optional)').fill('12 Barnes Road')
  await scrollToTop(app.getText('Address (optional)'))
})

defineScreen('editor-event-canceled', async ({ app, api }) => {
  await openSampleRecord({ app, api }, 'events', (event) => event.status === 'approved')
  await app.getControl('radio', 'Canceled').click()
  await app.getControl('textbox', 'Status note (optional)').fill('Called off for high winds')
  await scrollToTop(app.getText('Change of plans'))
})

defineScreen('editor-event-conflict', async ({ app, api }) => {
  const event = await api.createEvent()
  await openEditorUrl(app, `events/${event.id}`)
  await app.getControl('textbox', 'Title').fill('Band Concert on the Lawn')
  await api.sendRequest('POST', `/review/${event.id}/reopen`, {})
  await app.pressButton('Save')
  await expect(app.getSheet('This event has changed')).toBeVisible()
})

defineScreen('editor-event-loading', async ({ app, page }) => {
  await stallRequests(page, `/editor/events/${UNKNOWN_ID}`)
  await openEditorUrl(app, `events/${UNKNOWN_ID}`)
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('editor-event-not-found', async ({ app }) => {
  await openEditorUrl(app, `events/${UNKNOWN_ID}`)
  await expect(app.getText('This event is gone')).toBeVisible()
})

defineScreen('editor-series-form', async ({ app, api }) => {
  const series = await api.createSeries({ status: 'pending' })
  await openEditorUrl(app, `series/${series.id}`)
  await expect(app.getControl('button', 'Publish')).toBeVisible()
})

defineScreen('editor-weekend-form', (fixtures) =>
  openSampleRecord(fixtures, 'weekends', (weekend) => weekend.status === 'pending'),
)

defineScreen('editor-weekend-cover', async (fixtures) => {
  await openFeaturedWeekend(fixtures)
  await scrollToTop(fixtures.app.getText('Cover'))
})

defineScreen('editor-weekend-illustrations', async (fixtures) => {
  await openFeaturedWeekend(fixtures)
  await fixtures.app.pressButton('Illustrations')
  await expect(fixtures.app.getSheet('Illustrations')).toBeVisible()
})

defineScreen('editor-weekend-schedule', async ({ app, api }) => {
  await openFeaturedWeekend({ app, api })
  await app
    .getControl('button', /Linked$/)
    .first()
    .click()
  await app
    .getControl('textbox', 'What’s happening')
    .evaluate((input) => input.scrollIntoView({ block: 'center' }))
  await expect(app.getText('Loading…')).toHaveCount(0)
})

defineScreen('editor-weekend-moved', async ({ app, api }) => {
  const schedule = [{ day: '2027-08-12', time: '10:15', title: 'Opening parade' }]
  const weekend = await api.createWeekend({ schedule })
  await openEditorUrl(app, `weekends/${weekend.id}`)
  await app.pickDate('First day', 'August 13, 2027')
  await scrollToTop(app.getText('Schedule'))
})

defineScreen('editor-weekend-event-picker', async ({ app, api }) => {
  await openFeaturedWeekend({ app, api })
  await app.pressButton('Add an item')
  await app.pressButton('Linked event (optional), None')
  await expect(app.getSheet('Choose the event')).toContainText(/[AP]M/)
})

defineScreen('editor-guide-form', (fixtures) =>
  openSampleRecord(fixtures, 'guides', (guide) => guide.published),
)

defineScreen('editor-guide-preview', async ({ app, api }) => {
  await openSampleRecord({ app, api }, 'guides', (guide) => guide.published)
  await app.getControl('radio', 'Preview').click()
  await scrollToTop(app.getText('Text'))
})

defineScreen('editor-guide-formatting', async ({ app }) => {
  await openEditorUrl(app, 'guides/new')
  await app.pressButton('Formatting')
  await expect(app.getSheet('Formatting')).toBeVisible()
})

defineScreen('editor-guide-uploading', async ({ app, api, page }) => {
  await openSampleRecord({ app, api }, 'guides', (guide) => guide.places.length > 0)
  await stallRequests(page, '/uploads')
  await chooseFile(page, 'Upload photo', TEXT_FILE)
  await expect(app.getControl('progressbar', 'Uploading')).toBeVisible()
  await scrollToTop(app.getText('Cover'))
})

defineScreen('editor-guide-place-error', async ({ app, api }) => {
  await openSampleRecord({ app, api }, 'guides', (guide) => guide.places.length > 0)
  await app.pressButton('Add a place')
  await app.pressButton('Save')
  await expect(app.getText('Enter a name.')).toBeInViewport()
})

defineScreen('editor-sponsor-uploading', async ({ app, api, page }) => {
  await openSampleRecord({ app, api }, 'sponsors', (sponsor) => sponsor.slot === 'events')
  await stallRequests(page, '/uploads')
  await chooseFile(page, 'Replace banner', TEXT_FILE)
  await expect(app.getControl('progressbar', 'Uploading')).toBeVisible()
})

defineScreen('editor-sponsor-upload-refused', async ({ app, page }) => {
  await openEditorUrl(app, 'sponsors/new')
  await chooseFile(page, 'Upload banner', TEXT_FILE)
  await expect(app.getText(/can’t be read as a picture/)).toBeVisible()
})

defineScreen('editor-venue-form', (fixtures) =>
  openSampleRecord(fixtures, 'venues', (venue) => venue.lat && venue.aliases.length > 0),
)

defineScreen('editor-venue-pin', async ({ app, api }) => {
  await openSampleRecord({ app, api }, 'venues', (venue) => venue.lat)
  await scrollToTop(app.getText('Coordinates (optional)'))
})
