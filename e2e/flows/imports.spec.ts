import { buildCalendarFile, buildCsvFile, buildJulyWeekEvents } from '../support/calendarFiles'
import { expect, test } from '../support/fixtures'
import { previewImport } from '../support/previewImport'

/** The system's file picker is outside the page: one tap each for Browse, a directory and the file. */
const FILE_PICKER_TAP_COUNT = 3

const TALK = {
  uid: 'talk@library.example.com',
  summary: 'Whaling Wives',
  location: 'Public Library, Edgartown',
  start: '2027-07-15T18:00:00',
}

async function importCalendar({ app, page }, events) {
  await app.openUrl('/editor/import', { isSignedIn: true })
  await previewImport({ app, page }, buildCalendarFile('library.ics', events))
  await app.pressButton(/^Import \d+/)
}

test('a week of 150 events goes from a file to published in at most 20 taps', async ({
  app,
  api,
  page,
}) => {
  let tapCount = FILE_PICKER_TAP_COUNT
  await page.exposeFunction('countTap', () => (tapCount += 1))
  await page.addInitScript(() => addEventListener('pointerdown', () => window.countTap(), true))
  await app.openUrl('/')

  await app.getControl('tab', 'More').click()
  await app.pressButton('Editor sign-in')
  for (const [label, text] of [
    ['Email', api.editor.email],
    ['Password', api.editor.password],
  ]) {
    await page.getByLabel(label, { exact: true }).click()
    await page.keyboard.insertText(text)
  }
  await app.pressButton('Sign in')
  await app.pressButton(/^Import a file/)
  await previewImport({ app, page }, buildCalendarFile('July week.ics', buildJulyWeekEvents()))
  await app.pressButton('Import 150 events')
  await app.pressButton('Select')
  await app.pressButton('Select all')
  await app.pressButton('Approve 150')

  await expect(app.getText('All caught up')).toBeVisible()
  expect(await api.sendRequest('GET', '/events?from=2027-07-12&to=2027-07-18')).toHaveLength(150)
  expect(tapCount).toBeLessThanOrEqual(20)
})

test('a changed event in a second import shows old beside new in Review', async ({ app, page }) => {
  await importCalendar({ app, page }, [TALK])
  await app.pressButton('Approve Whaling Wives')
  await expect(app.getText('All caught up')).toBeVisible()

  await importCalendar({ app, page }, [{ ...TALK, start: '2027-07-15T19:00:00' }])

  await expect(app.getText('Listed time').locator('..')).toContainText('6:00 PM')
  await expect(app.getText('New time').locator('..')).toContainText('7:00 PM')
})

test('a preview of 5,000 rows renders only the visible ones', async ({ app, page }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Regatta ${index},7/14/2027`)
  await app.openUrl('/editor/import', { isSignedIn: true })

  await previewImport({ app, page }, buildCsvFile('season.csv', ['title,date', ...rows]))

  await expect(app.getControl('radio', '5000 new')).toBeChecked()
  await expect(app.getText('Regatta 0')).toBeVisible()
  expect(await page.getByText(/^Regatta/).count()).toBeLessThan(50)
})

test('a new webcal source is fetched and its events reach Review', async ({ app, page }) => {
  await app.openUrl('/editor/import-sources', { isSignedIn: true })
  await app.pressButton('New source')
  await page.getByLabel('Name').fill('Grange')
  await page.getByLabel('Calendar address').fill('webcal://grange.example.com/2027-07-10.ics')
  await app.getControl('radio', 'West Tisbury').click()

  await app.pressButton('Save')
  await app.pressButton(/^Review \d+ from Grange$/)

  await expect(app.getText('Imported from Grange').first()).toBeVisible()
})
