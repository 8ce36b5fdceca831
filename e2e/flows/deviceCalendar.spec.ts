import { expect, test } from '../support/fixtures'

test.beforeEach(async ({ app, api }) => {
  const event = await api.createEvent({
    startsAt: '2027-07-10T19:30:00-04:00',
    endsAt: '2027-07-10T21:30:00-04:00',
  })
  await app.openUrl(`/events/${event.id}`)
  await app.pressButton('Add to calendar')
})

test('acceptance check 5: the device calendar holds the event with the right time', async ({
  app,
}) => {
  await app.pressButton('Allow')

  await expect(app.getText('Added to calendar')).toBeVisible()
  await app.pressButton('Dev menu')
  await expect(app.getText('2027-07-10T23:30:00.000Z to 2027-07-11T01:30:00.000Z')).toBeVisible()
})

test('acceptance check 5: the Settings prompt appears if access is denied', async ({ app }) => {
  await app.pressButton('Don’t allow')

  await expect(app.getControl('heading', 'Calendar access is off')).toBeVisible()
  await expect(app.getControl('button', 'Open Settings')).toBeVisible()
})
