import { randomUUID } from 'node:crypto'

import { buildCalendarFile, buildCsvFile, buildJulyWeekEvents } from '../support/calendarFiles'
import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { previewImport } from '../support/previewImport'
import { failRequests, stallRequests } from '../support/requestStubs'

const SOURCES_PATH = '/editor/import-sources'
const JULY_WEEK_FILE = buildCalendarFile('July week.ics', buildJulyWeekEvents())
const MIXED_FILE = buildCsvFile('Chappaquiddick Community Center summer program (final).csv', [
  'title,date,start time,place',
  `"${LONGEST_TITLE}",7/14/2027,6 PM,The big tent`,
  'Dock Dance,7/15/2027,7:30,Memorial Wharf',
  ',7/16/2027,9 AM,Ocean Park',
  'Catboat Regatta,7/1/2027,10 AM,Edgartown Harbor',
])

async function openPreview({ app, page }, file) {
  await app.openUrl('/editor/import', { isSignedIn: true })
  await previewImport({ app, page }, file)
}

defineScreen('import', async ({ app }) => {
  await app.openUrl('/editor/import', { isSignedIn: true })
  await expect(app.getControl('button', 'Choose a file')).toBeVisible()
})

defineScreen('import-unreadable-file', async ({ app, page }) => {
  await openPreview({ app, page }, buildCsvFile('Volunteers.csv', ['first,last', 'Ada,Mayhew']))
  await expect(page.getByRole('alert').filter({ hasText: /title/ })).toBeVisible()
})

defineScreen('import-progress', async ({ app, page }) => {
  await stallRequests(page, '/imports')
  await openPreview({ app, page }, JULY_WEEK_FILE)
  await expect(app.getControl('button', 'Cancel')).toBeVisible()
})

defineScreen('import-preview', async ({ app, page }) => {
  await openPreview({ app, page }, JULY_WEEK_FILE)
  await expect(app.getControl('button', 'Import 150 events')).toBeVisible()
})

defineScreen('import-preview-longest-title', async ({ app, page }) => {
  await openPreview({ app, page }, MIXED_FILE)
  await expect(app.getText(LONGEST_TITLE)).toBeVisible()
})

defineScreen('import-preview-skipped', async ({ app, page }) => {
  await openPreview({ app, page }, MIXED_FILE)
  await app.getControl('radio', '3 skipped').click()
  await expect(app.getText('Dock Dance')).toBeVisible()
})

defineScreen('import-preview-changed', async ({ app, page }) => {
  const [first, second, ...others] = buildJulyWeekEvents()
  const events = [
    { ...first, start: '2027-07-12T19:00:00', location: 'Tabernacle, Oak Bluffs' },
    { ...second, summary: 'Pirate Story Time' },
    ...others,
  ]
  await openPreview({ app, page }, JULY_WEEK_FILE)
  await app.pressButton('Import 150 events')
  await expect(app.getControl('heading', 'Review')).toBeVisible()
  await openPreview({ app, page }, buildCalendarFile('July week.ics', events))
  await expect(app.getText('New time')).toBeVisible()
})

defineScreen('import-preview-nothing-new', async ({ app, page }) => {
  await openPreview({ app, page }, buildCsvFile('June.csv', ['title,date', 'Plant Sale,6/5/2027']))
  await expect(app.getControl('button', 'Try another file')).toBeVisible()
})

defineScreen('import-sources', async ({ app, api }) => {
  const path = `/import-sources/${randomUUID()}`
  await api.loadSampleData()
  await api.sendRequest('PUT', path, {
    name: 'Harbor Arts Center',
    url: 'https://library.example.com/moved/calendars/public-events.ics',
    town: 'edgartown',
  })
  await api.sendRequest('POST', `${path}/refresh`)
  await app.openUrl(SOURCES_PATH, { isSignedIn: true })
  await expect(app.getControl('button', /^Review \d+ from Grange Hall/)).toBeVisible()
})

defineScreen('import-sources-loading', async ({ app, page }) => {
  await stallRequests(page, SOURCES_PATH)
  await app.openUrl(SOURCES_PATH, { isSignedIn: true })
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('import-sources-empty', async ({ app }) => {
  await app.openUrl(SOURCES_PATH, { isSignedIn: true })
  await expect(app.getText('No sources yet')).toBeVisible()
})

defineScreen('import-sources-error', async ({ app, page }) => {
  await failRequests(page, SOURCES_PATH)
  await app.openUrl(SOURCES_PATH, { isSignedIn: true })
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('import-source-form', async ({ app, api }) => {
  await api.loadSampleData()
  const [source] = await api.sendRequest('GET', SOURCES_PATH)
  await app.openUrl(`${SOURCES_PATH}/${source.id}`, { isSignedIn: true })
  await expect(app.getControl('button', /^Default venue.*Grange Hall/)).toBeVisible()
})

defineScreen('import-source-form-errors', async ({ app }) => {
  await app.openUrl(`${SOURCES_PATH}/new`, { isSignedIn: true })
  await app.pressButton('Save')
  await expect(app.getText('Enter a name.')).toBeVisible()
})
