import { saveListing } from '../support/bookmarkActions'
import { expect, test } from '../support/fixtures'

test('a saved event that the editor moves gets a notice and a rescheduled reminder', async ({
  app,
  api,
}) => {
  const event = await api.createEvent({ startsAt: '2027-07-16T21:00:00-04:00' })
  await saveListing(app, `/events/${event.id}`)
  await app.pressButton('Remind me')
  await app.pressButton('Allow')
  await app.pressButton('Dev menu')
  await expect(app.getText('2027-07-17T00:00:00.000Z')).toBeVisible()

  await api.updateEvent(event, { startsAt: '2027-07-17T20:00:00-04:00' })
  await app.pressButton('Emit a push message')

  await expect(app.getText('2027-07-17T23:00:00.000Z')).toBeVisible()
  await expect(app.getText('1 notification')).toBeVisible()
  await app.closeSheet('Dev menu')
  await app.pressButton('Back')
  await app.getControl('tab', 'Weekends').click()
  await app.pressButton('Saved, 1 change')
  await expect(app.getText('Moved from 9 PM Friday, Jul 16')).toBeVisible()
})

test('a saved event that is unpublished and approved again is reinstated', async ({
  app,
  api,
  page,
}) => {
  const event = await api.createEvent()
  await saveListing(app, `/events/${event.id}`)
  await api.sendRequest('POST', `/review/${event.id}/reopen`, {})
  await app.openUrl('/saved')
  await expect(app.getControl('button', /^No longer listed,/)).toBeVisible()
  await app.pressButton(/^Got it/)

  await api.sendRequest('POST', `/review/${event.id}/approve`, {})
  await page.reload()

  await expect(app.getText('Back on')).toBeVisible()
})
