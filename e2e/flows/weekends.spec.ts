import { expect, test } from '../support/fixtures'

test('acceptance check 1: Weekends shows its empty state on an empty database', async ({ app }) => {
  await app.openUrl('/')

  await expect(app.getText('No big weekends yet')).toBeVisible()
})

test('acceptance check 4: a weekend shows three day sections in date order', async ({
  app,
  api,
}) => {
  const days = ['2027-08-14', '2027-08-12', '2027-08-13']
  await api.createWeekend({ schedule: days.map((day) => ({ day, title: 'Grounds open' })) })
  await app.openUrl('/')

  await app.pressButton(/^Agricultural Fair/)

  await expect(app.getControl('heading', /day, Aug/)).toHaveText([
    'Thursday, Aug 12',
    'Friday, Aug 13',
    'Saturday, Aug 14',
  ])
})

test('a weekend links to the Events tab on one of its days', async ({ app, api }) => {
  await api.createWeekend()
  await api.createEvent({ startsAt: '2027-08-13T19:00:00-04:00' })
  await app.openUrl('/')
  await app.pressButton(/^Agricultural Fair/)

  await app.pressButton('See everything on Aug 13')

  await expect(app.getControl('heading', /^Fri, Aug 13/).first()).toBeInViewport()
})

test.describe('featured carousel', () => {
  const FAIR_CARD = /^Featured: Fair, 33 days to go/
  const LANTERN_CARD = /^Featured: Lantern Night, 39 days to go/

  test.beforeEach(async ({ api }) => {
    await api.createWeekend({ title: 'Fair', featured: true })
    await api.createWeekend({
      title: 'Lantern Night',
      startDate: '2027-08-18',
      endDate: '2027-08-18',
      featured: true,
    })
  })

  test('acceptance check 3: cards rotate with correct day counts', async ({ app, page }) => {
    await app.openUrl('/')
    await expect(app.getControl('button', FAIR_CARD)).toBeInViewport({ ratio: 1 })

    await page.clock.runFor(6000)

    await expect(app.getControl('button', LANTERN_CARD)).toBeInViewport({ ratio: 1 })
  })

  test('acceptance check 3: rotation stops with the screen reader on', async ({ app, page }) => {
    await app.openUrl('/', { isScreenReaderEnabled: true })
    await expect(app.getControl('button', FAIR_CARD)).toBeVisible()

    await page.clock.runFor(7000)

    expect(await getPageText(app)).toBe('Fair, 1 of 2')
  })

  test('a touch pauses rotation', async ({ app, page }) => {
    await app.openUrl('/')

    await app.getControl('button', FAIR_CARD).hover()
    await page.mouse.down()

    await expect(app.getControl('button', 'Play')).toBeVisible()
  })

  test('a press opens the weekend', async ({ app }) => {
    await app.openUrl('/')

    await app.pressButton(FAIR_CARD)

    await expect(app.getControl('heading', 'Fair')).toBeVisible()
  })
})

/** Reads once: a retrying assertion would also pass after a rotating carousel wrapped around. */
function getPageText(app) {
  return app.getControl('slider', 'Featured weekends').getAttribute('aria-valuetext')
}
