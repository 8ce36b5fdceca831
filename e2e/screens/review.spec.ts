import { buildCalendarFile, buildJulyWeekEvents } from '../support/calendarFiles'
import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'
import { submitEvent } from '../support/submitEvent'

async function openSampleQueue({ app, api }, queryString = '') {
  await api.loadSampleData()
  await app.openUrl(`/editor/review${queryString}`, { isSignedIn: true })
  await expect(app.getControl('button', /^Approve /).first()).toBeVisible()
}

async function openSampleItem({ app, api }, isMatch) {
  await api.loadSampleData()
  const item = (await api.sendRequest('GET', '/review')).find(isMatch)
  await app.openUrl(`/editor/review/${item.id}`, { isSignedIn: true })
  await expect(app.getControl('button', /^Approve /)).toBeVisible()
}

/** Only the seed command creates projected dates, so this sets the flag in the queue's response. */
async function createProjectedWeekend({ api, page }, overrides) {
  await api.createWeekend({ url: 'https://example.com/fair', status: 'pending', ...overrides })
  const [item] = await api.sendRequest('GET', '/review')
  const json = [{ ...item, weekend: { ...item.weekend, hasProjectedDates: true } }]
  await page.route('/review', (route) => route.fulfill({ json }))
  return item
}

function importEvents({ api, page }, events) {
  return page.request.post('/imports', {
    headers: { Authorization: `Bearer ${api.editor.accessToken}` },
    multipart: { file: buildCalendarFile('July week.ics', events), town: 'oakBluffs' },
    failOnStatusCode: true,
  })
}

defineScreen('review', (fixtures) => openSampleQueue(fixtures))

defineScreen('review-filtered', (fixtures) =>
  openSampleQueue(fixtures, '?source=Vineyard Haven Public Library'),
)

defineScreen('review-sources', async ({ app, api }) => {
  await openSampleQueue({ app, api })
  await app.pressButton('Source, all')
  await expect(app.getSheet('Source')).toBeVisible()
})

defineScreen('review-selecting', async ({ app, api }) => {
  await openSampleQueue({ app, api })
  await app.pressButton('Select')
  await app.pressButton('Select all')
  await expect(app.getControl('button', 'Clear')).toBeVisible()
})

defineScreen('review-projected-longest-title', async ({ app, api, page }) => {
  await createProjectedWeekend({ api, page }, { title: LONGEST_TITLE })
  await app.openUrl('/editor/review', { isSignedIn: true })
  await expect(app.getText('Organizer’s site')).toBeVisible()
})

defineScreen('review-cancellation', async ({ app, api, page }) => {
  const events = buildJulyWeekEvents().slice(0, 4)
  await importEvents({ api, page }, events)
  const items = (await api.sendRequest('GET', '/review')).map(({ id, updatedAt }) => ({
    id,
    updatedAt,
  }))
  await api.sendRequest('POST', '/review/approve', { items })
  const movedEvent = {
    ...events[2],
    start: '2027-07-14T19:00:00',
    location: 'Tabernacle, Oak Bluffs',
  }
  await importEvents({ api, page }, [events[0], movedEvent, events[3]])
  await app.openUrl('/editor/review', { isSignedIn: true })
  await expect(app.getText(/^No longer in its source/).first()).toBeVisible()
})

defineScreen('review-loading', async ({ app, page }) => {
  await stallRequests(page, '/review')
  await app.openUrl('/editor/review', { isSignedIn: true })
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('review-empty-undo', async ({ app, api }) => {
  await api.createEvent({ status: 'pending' })
  await app.openUrl('/editor/review', { isSignedIn: true })
  await app.pressButton('Approve Harbor Band Concert')
  await expect(app.getText('All caught up')).toBeVisible()
})

defineScreen('review-error', async ({ app, page }) => {
  await failRequests(page, '/review')
  await app.openUrl('/editor/review', { isSignedIn: true })
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('review-offline', async ({ app }) => {
  await app.openUrl('/editor/review', { isSignedIn: true, isOffline: true })
  await expect(app.getText('Connect to continue')).toBeVisible()
})

defineScreen('review-item-loading', async ({ app, page }) => {
  await stallRequests(page, '/review')
  await app.openUrl('/editor/review/unknown', { isSignedIn: true })
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('review-item-weekend', async ({ app, api, page }) => {
  const schedule = [
    { day: '2027-08-12', time: '10:15', title: 'Opening parade', place: 'Main gate' },
    { day: '2027-08-13', time: '13:00', title: 'Ox pull', place: 'Pulling ring' },
  ]
  const item = await createProjectedWeekend({ api, page }, { town: 'westTisbury', schedule })
  await app.openUrl(`/editor/review/${item.id}`, { isSignedIn: true })
  await expect(app.getText('Opening parade')).toBeVisible()
})

defineScreen('review-item-stale-longest-title', async ({ app, api }) => {
  const event = await api.createEvent({ title: LONGEST_TITLE, status: 'pending' })
  await app.openUrl(`/editor/review/${event.id}`, { isSignedIn: true })
  await expect(app.getControl('button', /^Approve /)).toBeVisible()
  await api.updateEvent(event, { priceText: '$20' })
  // Reconnecting refetches the queue.
  await app.setDevSwitch('Offline', true)
  await app.setDevSwitch('Offline', false)
  await expect(app.getControl('button', /See the latest/)).toBeVisible()
})

defineScreen('review-item-series', async ({ app, api }) => {
  await submitEvent(api, {
    title: 'Toddler Story Time',
    startsAt: '2027-07-13T10:30:00-04:00',
    category: 'kids',
    occurrenceDates: ['2027-07-13', '2027-07-20', '2027-07-27', '2027-08-03', '2027-08-10'],
  })
  await app.openUrl('/editor/review', { isSignedIn: true })
  await app.pressButton(/^Submitted repeating event/)
  await expect(app.getControl('heading', '5 dates')).toBeVisible()
})

defineScreen('review-item-update', (fixtures) =>
  openSampleItem(fixtures, ({ kind }) => kind === 'sourceUpdate'),
)

defineScreen('review-item-duplicate', (fixtures) =>
  openSampleItem(fixtures, ({ possibleDuplicate }) => possibleDuplicate),
)

defineScreen('review-item-reject', async ({ app, api }) => {
  await openSampleItem({ app, api }, ({ source }) => source === 'submission')
  await app.pressButton(/^Reject /)
  await expect(app.getSheet('Reject submission')).toBeVisible()
})

defineScreen('review-item-not-found', async ({ app }) => {
  await app.openUrl('/editor/review/unknown', { isSignedIn: true })
  await expect(app.getText('No longer waiting')).toBeVisible()
})
