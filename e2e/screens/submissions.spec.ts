import { randomUUID } from 'node:crypto'

import {
  buildDraft,
  buildReceipt,
  buildRecurrence,
  buildStorageItems,
} from '../../apps/mobile/tests/submissionFactories'
import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'

const WEEKLY = buildRecurrence({
  frequency: 'weekly',
  untilDate: '2027-08-31',
  skippedDates: ['2027-08-10'],
})

const REJECTED_RECEIPT = buildReceipt({
  status: 'rejected',
  note: 'The library lists this for July 24. Could you check the date?',
  values: { title: 'Book Sale', startDate: '2027-07-17', town: 'westTisbury' },
})

async function openWithUserData({ app, page }, url, { draft, receipts, ...deviceSettings }) {
  await page.addInitScript(
    (items) => Object.assign(localStorage, items),
    buildStorageItems({ draft, receipts }),
  )
  await app.openUrl(url, deviceSettings)
}

defineScreen('submit', async ({ app }) => {
  await app.openUrl('/submit')
  await expect(app.getControl('textbox', 'Title')).toBeVisible()
})

defineScreen('submit-missing-fields', async ({ app }) => {
  await app.openUrl('/submit')
  await app.pressButton('Send for review')
  await expect(app.getText('Enter a title.')).toBeVisible()
})

defineScreen('submit-time-error', async ({ app, page }) => {
  await openWithUserData({ app, page }, '/submit', {
    draft: buildDraft({ endDate: '2027-07-13', endTime: '10:00' }),
  })
  await app.pressButton('Send for review')
  await expect(app.getControl('button', 'Ends the next day')).toBeInViewport()
})

defineScreen('submit-series', async ({ app, page }) => {
  await openWithUserData({ app, page }, '/more', { draft: buildDraft({ recurrence: WEEKLY }) })
  await app.pressButton('Submit an event')
  await app.getText('Skipped').scrollIntoViewIfNeeded()
})

defineScreen('submit-venue-suggestions', async ({ app, api }) => {
  await api.loadSampleData()
  await app.openUrl('/submit')
  await app.getControl('textbox', 'Place').fill('Lib')
  await expect(app.getControl('button', /Library/).first()).toBeInViewport()
})

defineScreen('submit-stale-pin', async ({ app, page }) => {
  const location = { town: 'westTisbury', place: 'Grange Hall', address: '1067 State Rd' }
  const draft = buildDraft({ ...location, pin: { ...location, lat: 41.38, lng: -70.67 } })
  await openWithUserData({ app, page }, '/submit', { draft })
  await app.getControl('textbox', 'Address (optional)').fill('1067 State Road')
  await app.pressButton('Send for review')
  await expect(app.getText('Keep the pin or remove it.')).toBeInViewport()
})

defineScreen('submit-weekend-daily-limit', async ({ app, page }) => {
  await openWithUserData({ app, page }, '/submit', {
    draft: buildDraft({ kind: 'weekend', title: 'Book Festival', endDate: '2027-07-15' }),
    receipts: Array.from({ length: 5 }, () => buildReceipt()),
  })
  await expect(app.getText(/5 submissions a day/)).toBeVisible()
})

defineScreen('submit-refused', async ({ app, page }) => {
  const draft = buildDraft({ url: 'example.com:99999' })
  await openWithUserData({ app, page }, '/submit', { draft })
  await app.pressButton('Send for review')
  await expect(app.getText(/Enter a web address/)).toBeInViewport()
})

defineScreen('submit-after-rejection', async ({ app, page }) => {
  await openWithUserData({ app, page }, '/submissions', { receipts: [REJECTED_RECEIPT] })
  await app.pressButton(/^Edit and send again/)
  await expect(app.getText(/^From the editor/)).toBeVisible()
})

defineScreen('submit-sent', async ({ app, page }) => {
  await openWithUserData({ app, page }, '/more', { draft: buildDraft({ recurrence: WEEKLY }) })
  await app.pressButton('Submit an event')
  await app.pressButton('Send for review')
  await expect(app.getText('Sent for review')).toBeVisible()
})

defineScreen('submit-queued', async ({ app, page }) => {
  await openWithUserData({ app, page }, '/submit', { draft: buildDraft(), isOffline: true })
  await app.pressButton('Send for review')
  await expect(app.getText('Queued')).toBeVisible()
})

defineScreen('submissions', async ({ app, page }) => {
  const receipts = [
    REJECTED_RECEIPT,
    buildReceipt({
      status: 'approved',
      recordId: randomUUID(),
      values: { title: 'Stories from the Fishing Fleet' },
    }),
    buildReceipt({ values: { title: 'Porch Poetry', startDate: '2027-07-22', town: 'oakBluffs' } }),
  ]
  await openWithUserData({ app, page }, '/submissions', { receipts })
  await expect(app.getControl('button', 'Report a change').first()).toBeVisible()
})

defineScreen('submissions-offline-longest-title', async ({ app, page }) => {
  const receipts = [
    buildReceipt({
      status: 'failed',
      note: 'Choose today or a later date.',
      values: { title: LONGEST_TITLE, startDate: '2027-07-09' },
    }),
    buildReceipt({ status: 'queued', values: { recurrence: WEEKLY } }),
  ]
  await openWithUserData({ app, page }, '/submissions', { receipts, isOffline: true })
  await expect(app.getText('Queued')).toBeVisible()
})

defineScreen('submissions-finished', async ({ app, page }) => {
  const receipts = [
    buildReceipt({ status: 'rejected', isReplaced: true, values: { startDate: '2027-06-21' } }),
    buildReceipt({ status: 'approved', values: { startDate: '2027-06-22' } }),
  ]
  await openWithUserData({ app, page }, '/more', { receipts })
  await app.pressButton('My submissions')
  await expect(app.getText('This date has passed.')).toBeVisible()
})

defineScreen('submissions-empty', async ({ app }) => {
  await app.openUrl('/submissions')
  await expect(app.getText('Nothing sent yet')).toBeVisible()
})
