import path from 'node:path'

import { chooseFile } from '../support/chooseFile'
import { expect, test } from '../support/fixtures'

const PICTURE_PATH = path.join(__dirname, '../../apps/mobile/assets/covers/sailing.webp')

async function openNewRecord(app, listName, recordName) {
  await app.pressButton(new RegExp(`^${listName}`))
  await app.pressButton(`New ${recordName}`)
}

async function saveAndReturnHome(app, buttonName, title) {
  await app.pressButton(buttonName)
  await expect(app.getControl('button', new RegExp(`^${title},`))).toBeVisible()
  await app.pressButton('Back')
}

test('visitors see what an editor builds from an empty database', async ({ app, page }) => {
  test.slow()
  await app.openUrl('/editor', { isSignedIn: true })

  await test.step('create a sponsor', async () => {
    await openNewRecord(app, 'Sponsors', 'sponsor')
    await app.getControl('textbox', 'Name').fill('Harbor Cycles')
    await chooseFile(page, 'Upload banner', PICTURE_PATH)
    await app.getControl('textbox', 'Website').fill('example.com')
    await app.pickDate('Last day', 'August 31, 2027')
    await app.getControl('radio', 'Events').click()
    await saveAndReturnHome(app, 'Save', 'Harbor Cycles')
  })

  await test.step('create an event', async () => {
    await openNewRecord(app, 'Events', 'event')
    await app.getControl('textbox', 'Title').fill('Parade of Sail')
    await app.pickDate('Date', 'July 17, 2027')
    await app.pickTime('Starts', '11:00 AM')
    await app.getControl('radio', 'Edgartown').click()
    await app.getControl('textbox', 'Place').fill('Memorial Wharf')
    await saveAndReturnHome(app, 'Publish', 'Parade of Sail')
  })

  await test.step('create a featured weekend', async () => {
    await openNewRecord(app, 'Weekends', 'weekend')
    await app.getControl('textbox', 'Title').fill('Regatta Weekend')
    await app.pickDate('First day', 'July 16, 2027')
    await app.pickDate('Last day', 'July 18, 2027')
    await app.pressButton('Illustrations')
    await app.getControl('radio', /sailing/i).click()
    await app.getControl('switch', 'Featured').check()
    await app.pressButton('Sponsor (optional), None')
    await app.pressButton(/^Harbor Cycles/)
    await app.pressButton('Add an item')
    await app.getControl('textbox', 'What’s happening').fill('Skippers’ meeting')
    await app.pressButton('Done')
    await app.pressButton('Add an item')
    await app.pressButton('Linked event (optional), None')
    await app.pressButton(/^Parade of Sail/)
    await expect(app.getControl('textbox', 'Place (optional)')).toHaveValue('Memorial Wharf')
    await saveAndReturnHome(app, 'Publish', 'Regatta Weekend')
  })

  await test.step('create a guide', async () => {
    await openNewRecord(app, 'Guides', 'guide')
    await app.getControl('textbox', 'Title').fill('Watching the races')
    await app.getControl('checkbox', 'Summer').click()
    await app.getControl('textbox', 'Text').fill('## Where to stand\nBring binoculars.')
    await app.pressButton('Add a place')
    await app.getControl('textbox', 'Name').fill('Lighthouse Beach')
    await saveAndReturnHome(app, 'Publish', 'Watching the races')
  })

  await page.evaluate(() => localStorage.clear())

  await test.step('see the weekend and its sponsor as a visitor', async () => {
    await app.openUrl('/')
    const banner = app.getControl('link', 'Sponsor: Harbor Cycles').locator('img')
    await expect(banner).toHaveAttribute('src', /\/uploads\//)
    await expect.poll(() => banner.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0)
    await app
      .getControl('button', /Regatta Weekend/)
      .first()
      .click()
    await expect(app.getText('Skippers’ meeting')).toBeVisible()
    await app.getText('Parade of Sail').click()
    await expect(app.getText(/Part of Regatta Weekend/)).toBeVisible()
  })

  await test.step('read the guide as a visitor', async () => {
    await app.openUrl('/guides')
    await app.pressButton(/Watching the races/)
    await expect(app.getControl('heading', 'Where to stand')).toBeVisible()
    await expect(app.getText('Lighthouse Beach')).toBeVisible()
  })
})

test('an editor corrects and publishes a pending series', async ({ app, api }) => {
  const { id } = await api.createSeries({ status: 'pending' })
  await app.openUrl(`/editor/series/${id}`, { isSignedIn: true })

  await app.pickTime('Starts', '6:30 PM')
  await app.getControl('checkbox', 'Sat, Jul 17').click()
  await app.pressButton('Publish')

  await expect(app.getText('2 events')).toBeVisible()
  const events = await api.sendRequest('GET', '/events?from=2027-07-01&to=2027-07-31')
  expect(events.map((event) => event.startsAt)).toEqual([
    '2027-07-10T18:30:00-04:00',
    '2027-07-24T18:30:00-04:00',
  ])
})
