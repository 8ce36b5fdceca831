import { defineScreen, failRequests, LONGEST_TITLE, stallRequests } from '../support/defineScreen'
import { expect } from '../support/fixtures'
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
  await api.createWeekend({ title: LONGEST_TITLE, url: 'https://example.com', status: 'pending' })
  const [item] = await api.sendRequest('GET', '/review')
  const json = [{ ...item, weekend: { ...item.weekend, hasProjectedDates: true } }]
  await page.route('/review', (route) => route.fulfill({ json }))
  await app.openUrl('/editor/review', { isSignedIn: true })
  await expect(app.getText('Organizer’s site')).toBeVisible()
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
