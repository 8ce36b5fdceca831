import { saveListing } from '../support/bookmarkActions'
import { defineScreen, LONGEST_TITLE } from '../support/defineScreen'
import { expect } from '../support/fixtures'

async function saveEvent({ app, api }, fields) {
  const event = await api.createEvent(fields)
  await saveListing(app, `/events/${event.id}`, { notificationPermission: 'granted' })
  return event
}

defineScreen('saved', async ({ app, api }) => {
  const weekend = await api.createWeekend({ town: 'westTisbury' })
  await saveListing(app, `/weekends/${weekend.id}`)
  await saveEvent(
    { app, api },
    {
      title: 'Opening: Salt and Light',
      category: 'art',
      place: 'Featherstone',
      town: 'oakBluffs',
      startsAt: '2027-07-10T17:30:00-04:00',
      endsAt: '2027-07-10T19:30:00-04:00',
    },
  )
  await saveEvent({ app, api })
  await app.pressButton('Remind me')
  await expect(app.getText('We’ll remind you 1 hour before')).toBeVisible()
  await app.openUrl('/saved')
  await expect(app.getText('Overlaps Harbor Band Concert')).toBeVisible()
})

defineScreen('saved-empty', async ({ app }) => {
  await app.openUrl('/saved')
  await expect(app.getText('Nothing saved yet')).toBeVisible()
})

defineScreen('saved-moved', async ({ app, api }) => {
  const event = await api.createEvent({
    title: 'Fireworks over the Harbor',
    category: 'other',
    place: 'Memorial Wharf',
    startsAt: '2027-07-16T21:00:00-04:00',
  })
  await app.openUrl(`/events/${event.id}`, { calendarPermission: 'granted' })
  await app.pressButton('Add to calendar')
  await expect(app.getControl('button', 'Remove from Saved')).toBeVisible()
  await api.updateEvent(event, {
    startsAt: '2027-07-17T21:00:00-04:00',
    scheduleStatusNote: 'Rain is forecast for Friday.',
  })
  await app.openUrl('/more')
  await app.pressButton(/^Saved/)
  await expect(app.getText('The copy in your calendar is out of date.')).toBeVisible()
})

defineScreen('saved-canceled-and-removed', async ({ app, api }) => {
  const canceledEvent = await saveEvent({ app, api }, { title: LONGEST_TITLE })
  const removedEvent = await saveEvent({ app, api }, { startsAt: '2027-07-10T15:00:00-04:00' })
  await api.updateEvent(canceledEvent, { scheduleStatus: 'canceled' })
  await api.sendRequest('DELETE', `/events/${removedEvent.id}`)
  await app.openUrl('/saved')
  await expect(app.getControl('button', /^Got it/)).toHaveCount(2)
})

defineScreen('saved-change-dot', async ({ app, api }) => {
  await api.createWeekend()
  await api.updateEvent(await saveEvent({ app, api }), { scheduleStatus: 'postponed' })
  await app.openUrl('/')
  await expect(app.getControl('button', 'Saved, 1 change')).toBeVisible()
})

defineScreen('saved-past-offline', async ({ app, api, page }) => {
  await saveEvent({ app, api })
  await saveEvent({ app, api }, { title: LONGEST_TITLE, startsAt: '2027-07-13T18:00:00-04:00' })
  await page.clock.setSystemTime('2027-07-12T10:00:00-04:00')
  await app.openUrl('/saved', { isOffline: true })
  await expect(app.getControl('heading', 'Past')).toBeVisible()
})

defineScreen('saved-toast', async ({ app, api }) => {
  const weekend = await api.createWeekend()
  await saveListing(app, `/weekends/${weekend.id}`)
})

defineScreen('reminder-sheet', async ({ app, api }) => {
  await saveEvent({ app, api }, { startsAt: '2027-07-24T19:00:00-04:00' })
  await app.pressButton('Remind me about Harbor Band Concert')
  await expect(app.getSheet('Remind me')).toBeVisible()
})

defineScreen('calendar-access-denied', async ({ app, api }) => {
  const event = await api.createEvent()
  await app.openUrl(`/events/${event.id}`, { calendarPermission: 'denied' })
  await app.pressButton('Add to calendar')
  await expect(app.getControl('button', 'Open Settings')).toBeVisible()
})
