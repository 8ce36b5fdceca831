import { expect, test } from '../support/fixtures'

test('"Try again" leaves a linked screen that throws', async ({ app, api }) => {
  const event = await api.createEvent({ lat: 41.39, lng: -70.51 })
  await app.openUrl(`/events/${event.id}`, { isMapCrashEnabled: true })

  await app.pressButton('Try again')

  await expect(app.getControl('heading', 'Weekends')).toBeVisible()
})
