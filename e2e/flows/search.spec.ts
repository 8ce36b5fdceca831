import { expect, test } from '../support/fixtures'

test('a visitor without signal finds an event by its village and opens it', async ({
  app,
  api,
  page,
}) => {
  await api.createEvent({ title: 'Café Concert', town: 'edgartown' })
  await api.createEvent({ title: 'Fishermen’s Café Night', town: 'chilmark' })
  await app.openUrl('/events')
  await expect(app.getText('Café Concert')).toBeVisible()
  await app.setDevSwitch('Offline', true)

  await app.pressButton('Search')
  await expect(app.getControl('searchbox', 'Search the island')).toBeFocused()
  await page.keyboard.type('cafe menemsha')
  await expect(app.getText('1 result')).toBeVisible()
  await app.pressButton(/^Fishermen’s Café Night/)

  await expect(app.getControl('heading', 'Fishermen’s Café Night')).toBeVisible()
})
