import { defineScreen } from '../support/defineScreen'
import { expect } from '../support/fixtures'

defineScreen('more', async ({ app }) => {
  await app.openUrl('/more')
  await expect(app.getControl('heading', 'More')).toBeVisible()
})

defineScreen('more-saved-change-signed-in', async ({ app, api }) => {
  const weekend = await api.createWeekend()
  await app.openUrl(`/weekends/${weekend.id}`, { isSignedIn: true })
  await app.pressButton('Save')
  await expect(app.getControl('button', 'Remove from Saved')).toBeVisible()
  await api.sendRequest('PUT', `/weekends/${weekend.id}`, {
    ...weekend,
    scheduleStatus: 'canceled',
  })
  await app.openUrl('/more')
  await expect(app.getText('1 change')).toBeVisible()
})

defineScreen('appearance', async ({ app }) => {
  await app.openUrl('/more')
  await app.pressButton(/^Appearance/)
  await expect(app.getControl('radio', 'Automatic')).toBeChecked()
})

defineScreen('privacy', async ({ app }) => {
  await app.openUrl('/more')
  await app.pressButton('Privacy')
  await expect(app.getControl('switch', 'Share usage and crash data')).toBeChecked()
})

defineScreen('about', async ({ app }) => {
  await app.openUrl('/more')
  await app.pressButton('About')
  await expect(app.getText('Write to the editor')).toBeVisible()
})

defineScreen('about-credits', async ({ app }) => {
  await app.openUrl('/about')
  await expect(app.getText('Write to the editor')).toBeVisible()
  await app.getText('Credits').evaluate((heading) => heading.scrollIntoView())
})

defineScreen('subscribe', async ({ app }) => {
  await app.openUrl('/more')
  await app.pressButton('Subscribe in your calendar')
  await expect(app.getControl('button', 'Subscribe')).toBeVisible()
})

defineScreen('subscribe-events', async ({ app }) => {
  await app.openUrl('/subscribe')
  await app.getControl('radio', 'Events').click()
  await app.pressButton(/^Town/)
  await app.getControl('radio', 'Vineyard Haven').click()
  await app.pressButton(/^Kind/)
  await app.getControl('radio', 'Music').click()
  await expect(app.getControl('heading', 'Music in Vineyard Haven')).toBeVisible()
})
