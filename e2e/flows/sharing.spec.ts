import ICAL from 'ical.js'

import { expect, test } from '../support/fixtures'

async function fetchFeedEvents(request, url) {
  const response = await request.get(url, { failOnStatusCode: true })
  const calendar = ICAL.Component.fromString(await response.text())
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component))
}

test('Share sends a link to a working share page', async ({ app, api, page }) => {
  const event = await api.createEvent({ title: 'Café Night – Kids’ Edition' })
  await app.openUrl(`/events/${event.id}`)

  await app.pressButton('Share')
  const message = await app
    .getSheet('Share')
    .getByText(/^Café Night/)
    .innerText()
  await page.goto(message.split('\n').at(-1))

  await expect(app.getControl('heading', 'Café Night – Kids’ Edition')).toBeVisible()
  await expect(app.getControl('link', 'Open in Tidings')).toHaveAttribute(
    'href',
    `tidings://events/${event.id}`,
  )
})

test('the error page fits a phone at 200% zoom', async ({ page }) => {
  await page.setViewportSize({ width: 195, height: 422 })

  await page.goto('/share/events/unknown')

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(195)
})

test('ical.js reads /calendar.ics back to the same titles and instants across DST', async ({
  api,
  request,
}) => {
  const events = [
    {
      title: 'Café Night – Kids’ Edition',
      startsAt: '2027-11-06T19:00:00-04:00',
      endsAt: '2027-11-06T21:00:00-04:00',
    },
    {
      title: 'The repeated hour',
      startsAt: '2027-11-07T01:30:00-04:00',
      endsAt: '2027-11-07T01:30:00-05:00',
    },
    {
      title: 'Sunday Supper',
      startsAt: '2027-11-07T19:00:00-05:00',
      endsAt: '2027-11-07T21:00:00-05:00',
    },
  ]
  for (const event of events) await api.createEvent(event)

  const feedEvents = await fetchFeedEvents(request, '/calendar.ics')

  expect(
    feedEvents.map(({ summary, startDate, endDate }) => [
      summary,
      startDate.toJSDate(),
      endDate.toJSDate(),
    ]),
  ).toEqual(
    events.map(({ title, startsAt, endsAt }) => [title, new Date(startsAt), new Date(endsAt)]),
  )
})

test('ical.js reads /weekends.ics back to dates with an exclusive end across DST', async ({
  api,
  request,
}) => {
  await api.createWeekend({
    title: 'Harvest Weekend',
    startDate: '2027-11-05',
    endDate: '2027-11-07',
  })

  const feedEvents = await fetchFeedEvents(request, '/weekends.ics')

  expect(
    feedEvents.map(({ summary, startDate, endDate }) => [
      summary,
      startDate.toString(),
      endDate.toString(),
    ]),
  ).toEqual([['Harvest Weekend', '2027-11-05', '2027-11-08']])
})

test.describe('a title with markup, quotes, commas and a newline', () => {
  const title = '</script><b>"Jaws", live; it\'s back\nEND:VEVENT'

  test('stays text in the share page', async ({ api, page }) => {
    const event = await api.createEvent({ title })

    await page.goto(`/share/events/${event.id}`)

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title)
  })

  test('stays text in the JSON-LD', async ({ api, page }) => {
    const event = await api.createEvent({ title })

    await page.goto(`/share/events/${event.id}`)

    const json = await page.locator('script[type="application/ld+json"]').textContent()
    expect(JSON.parse(json).name).toBe(title)
  })

  test('stays text in the feed', async ({ api, request }) => {
    await api.createEvent({ title })

    const feedEvents = await fetchFeedEvents(request, '/calendar.ics')

    expect(feedEvents.map(({ summary }) => summary)).toEqual([title])
  })
})
