import { expect, test } from '../support/fixtures'

test('acceptance check 1: Events shows its empty state on an empty database', async ({ app }) => {
  await app.openUrl('/events')

  await expect(app.getText('No events yet')).toBeVisible()
})

test('acceptance check 2: an empty town offers a nearby one', async ({ app, api }) => {
  await api.createEvent({ town: 'edgartown' })
  await app.openUrl('/events')
  await app.getControl('radio', 'Chilmark').click()
  await expect(app.getText('Nothing listed in Chilmark today')).toBeVisible()

  await app.pressButton('Edgartown (1)')

  await expect(app.getText('Harbor Band Concert')).toBeVisible()
})

test('acceptance check 8: special characters display in the list and the detail', async ({
  app,
  api,
}) => {
  await api.createEvent({ title: 'Café Night – Kids’ Edition' })
  await app.openUrl('/events')

  await app.getText('Café Night – Kids’ Edition').click()

  await expect(app.getControl('heading', 'Café Night – Kids’ Edition')).toBeVisible()
})

test('acceptance check 9: a detail lists the other two events of its day', async ({ app, api }) => {
  const concert = await api.createEvent()
  await api.createEvent({ title: 'Lecture' })
  await api.createEvent({ title: 'Story Time' })

  await app.openUrl(`/events/${concert.id}`)

  await expect(app.getControl('button', /Saturday, Jul 10/)).toHaveText([/Lecture/, /Story Time/])
})

test('acceptance check 11: selecting a row updates the detail pane', async ({ app, api, page }) => {
  await api.createEvent()
  await api.createEvent({ title: 'Dock Dance', startsAt: '2027-07-11T21:00:00-04:00' })
  await page.setViewportSize({ width: 1180, height: 820 })
  await app.openUrl('/events')

  await app.pressButton(/^Dock Dance/)

  await expect(app.getControl('region', 'Details').getByRole('heading')).toHaveText('Dock Dance')
  await expect(page).toHaveURL('/events')
})

test('acceptance check 12: Site opens the in-app browser', async ({ app, api }) => {
  await api.createEvent({ url: 'https://example.com/band' })
  await app.openUrl('/events')

  await app.pressButton('Site for Harbor Band Concert')

  await expect(app.getSheet('In-app browser')).toContainText('https://example.com/band')
})

test('the list keeps its scroll offset after Back from an event', async ({ app, api, page }) => {
  await api.loadSampleData()
  await app.openUrl('/events')
  await app.getControl('heading', 'Today').hover()
  await page.mouse.wheel(0, 2500)
  const row = app.getControl('button', /^Figure Drawing Studio, Tuesday, Jul 13/)
  await row.click()

  await app.pressButton('Back')

  await expect(row).toBeInViewport()
})

test('a July event given in UTC displays in daylight time in January', async ({
  app,
  api,
  page,
}) => {
  await api.createEvent({ startsAt: '2027-07-10T23:00:00Z' })
  await page.clock.setSystemTime('2027-01-09T12:00:00-05:00')

  await app.openUrl('/events')

  await expect(
    app.getControl('button', /^Harbor Band Concert, Saturday, Jul 10, 7:00 PM,/),
  ).toBeVisible()
})

test('an overnight event has one row while it is in progress', async ({ app, api, page }) => {
  await api.createEvent({
    startsAt: '2027-07-10T21:00:00-04:00',
    endsAt: '2027-07-11T01:00:00-04:00',
  })
  await page.clock.setSystemTime('2027-07-11T00:30:00-04:00')

  await app.openUrl('/events')

  await expect(app.getControl('button', /^Harbor Band Concert/)).toHaveAccessibleName(
    /Saturday, Jul 10, 9:00 PM – 1:00 AM/,
  )
})

test('a never-visited event in a later month opens offline after a restart', async ({
  app,
  api,
}) => {
  await api.createEvent({ title: 'Wreath Workshop', startsAt: '2027-11-27T10:00:00-05:00' })
  await app.openUrl('/events')
  await expect(app.getText(/^That’s everything/)).toBeVisible()
  await app.openUrl('/events', { isOffline: true })
  await expect(app.getText(/^Offline – last updated/)).toBeVisible()

  await app.pressButton(/^Wreath Workshop/)

  await expect(app.getControl('heading', 'Wreath Workshop')).toBeVisible()
})
