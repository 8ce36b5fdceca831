import { defineScreen } from '../support/defineScreen'
import { expect } from '../support/fixtures'

defineScreen('crash', async ({ app, api }) => {
  const event = await api.createEvent({ lat: 41.39, lng: -70.51 })
  await app.openUrl(`/events/${event.id}`, { isMapCrashEnabled: true })
  await expect(app.getText('Something went wrong')).toBeVisible()
})

defineScreen('not-found', async ({ app }) => {
  await app.openUrl('/unknown/path')
  await expect(app.getText('Nothing here')).toBeVisible()
})
