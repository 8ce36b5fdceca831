import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { failRequests, stallRequests } from '../support/requestStubs'

const LONGEST_EVENT = {
  title: LONGEST_TITLE,
  place: 'Chappaquiddick Community Center, on the lawn behind the tennis court',
  priceText: '$45 in advance, $55 at the door, children under 12 free',
  url: 'https://example.com/supper',
  scheduleStatus: 'postponed',
  scheduleStatusNote: 'Postponed for high winds. Tickets will be honored on the new date.',
}

async function openSampleEvents({ app, api }, url = '/events') {
  await api.loadSampleData()
  await app.openUrl(url)
  await expect(app.getControl('button', /^Site for/).first()).toBeVisible()
}

async function openSampleEvent({ app, api }) {
  await api.loadSampleData()
  const events = await api.sendRequest('GET', '/events?from=2027-07-10&to=2027-07-10')
  await app.openUrl(`/events/${events.find(({ title }) => title.startsWith('Café Night')).id}`)
  await expect(app.getText('Also this day')).toBeVisible()
}

function scrollToButton(app, name) {
  return app
    .getControl('button', name)
    .evaluate((button) => button.scrollIntoView({ block: 'center' }))
}

defineScreen('events', openSampleEvents)

defineScreen('events-scrolled', async ({ app, api, page }) => {
  await openSampleEvents({ app, api })
  await page.mouse.move(160, 400)
  await page.mouse.wheel(0, 760)
  await expect(app.getControl('heading', 'Today')).toHaveCount(2)
})

defineScreen('events-big-weekend', async ({ app, api }) => {
  await openSampleEvents({ app, api }, '/events?date=2027-08-13')
  await expect(app.getControl('link', /^Agricultural Fair/).first()).toBeVisible()
})

defineScreen('events-overnight', async ({ app, api, page }) => {
  await page.clock.setSystemTime('2027-07-11T00:15:00-04:00')
  await openSampleEvents({ app, api })
  await expect(app.getText('Still going')).toBeVisible()
})

defineScreen('events-town-fallback-offline', async ({ app, api }) => {
  await openSampleEvents({ app, api })
  await app.getControl('radio', 'Chilmark').click()
  await app.setDevSwitch('Offline', true)
  await expect(app.getText('Nothing listed in Chilmark today')).toBeVisible()
})

defineScreen('events-offline-days-later', async ({ app, api, page }) => {
  await openSampleEvents({ app, api })
  await page.clock.setSystemTime('2027-07-12T15:00:00-04:00')
  await app.openUrl('/events', { isOffline: true })
  await expect(app.getText(/^Offline – last updated Jul/)).toBeVisible()
  await expect(app.getText('Ended').first()).toBeVisible()
})

defineScreen('events-list-end', async ({ app, api }) => {
  await api.createEvent(LONGEST_EVENT)
  await app.openUrl('/events')
  await scrollToButton(app, 'Submit an event')
})

defineScreen('events-category-fallback', async ({ app, api }) => {
  await api.createEvent({
    title: LONGEST_TITLE,
    url: LONGEST_EVENT.url,
    startsAt: '2027-07-13T18:00:00-04:00',
  })
  await app.openUrl('/events?date=2027-07-11')
  await app.pressButton('Kind of event, All kinds')
  await app.getControl('radio', 'Music').click()
  await expect(app.getText('Show all kinds')).toBeVisible()
})

defineScreen('events-category-sheet', async ({ app, api }) => {
  await openSampleEvents({ app, api })
  await app.pressButton('Kind of event, All kinds')
  await expect(app.getSheet('Kind of event')).toBeVisible()
})

defineScreen('events-date-sheet', async ({ app, api }) => {
  await openSampleEvents({ app, api })
  await app.pressButton('Jump to a date')
  await expect(app.getSheet('Jump to a date')).toBeVisible()
})

defineScreen('events-loading', async ({ app, page }) => {
  await stallRequests(page, '/events')
  await app.openUrl('/events')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('events-empty', async ({ app }) => {
  await app.openUrl('/events')
  await expect(app.getText('No events yet')).toBeVisible()
})

defineScreen('events-error', async ({ app, page }) => {
  await failRequests(page, '/events')
  await app.openUrl('/events')
  await expect(app.getText('That didn’t load')).toBeVisible()
})

defineScreen('events-month-error', async ({ app, api, page }) => {
  await api.createEvent()
  await page.route(/from=2027-08-01/, (route) => route.abort())
  await app.openUrl('/events')
  await expect(app.getText('August didn’t load')).toBeVisible()
  await scrollToButton(app, 'Retry')
})

defineScreen('events-first-launch-offline', async ({ app }) => {
  await app.openUrl('/events', { isOffline: true })
  await expect(app.getText('Connect to load events')).toBeVisible()
})

defineScreen('event-detail', openSampleEvent)

defineScreen('event-detail-location', async ({ app, api }) => {
  await openSampleEvent({ app, api })
  await scrollToButton(app, 'Directions')
})

defineScreen('event-detail-also-this-day', async ({ app, api }) => {
  await openSampleEvent({ app, api })
  await scrollToButton(app, 'Report a change')
})

defineScreen('event-detail-postponed-longest-title', async ({ app, api }) => {
  const event = await api.createEvent(LONGEST_EVENT)
  await app.openUrl(`/events/${event.id}`)
  await expect(app.getControl('heading', LONGEST_TITLE)).toBeVisible()
})

defineScreen('event-detail-part-of-weekend', async ({ app, api }) => {
  const event = await api.createEvent({
    title: 'Hall Exhibits',
    startsAt: '2027-08-12T10:00:00-04:00',
    endsAt: '2027-08-15T17:00:00-04:00',
    town: 'westTisbury',
    place: 'Agricultural Hall',
    category: 'art',
    description:
      'Quilts, pies and prize vegetables. Enter at example.com/hall or call 508-555-0142.',
  })
  await api.createWeekend({
    schedule: [{ day: '2027-08-12', title: event.title, eventId: event.id }],
  })
  await app.openUrl(`/events/${event.id}`)
  await expect(app.getText('Part of Agricultural Fair')).toBeVisible()
})

defineScreen('event-detail-loading', async ({ app, page }) => {
  await stallRequests(page, '/events/unknown')
  await app.openUrl('/events/unknown')
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible()
})

defineScreen('event-not-found', async ({ app }) => {
  await app.openUrl('/events/unknown')
  await expect(app.getText('This event isn’t listed')).toBeVisible()
})
