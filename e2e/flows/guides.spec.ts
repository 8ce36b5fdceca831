import { expect, test } from '../support/fixtures'

test('acceptance check 1: Guides shows its empty state on an empty database', async ({ app }) => {
  await app.openUrl('/guides')

  await expect(app.getText('No guides yet')).toBeVisible()
})

test('acceptance check 10: the summer guide is listed first in July', async ({ app, api }) => {
  await api.createGuide({ title: 'Beach days', seasons: ['summer'] })
  await api.createGuide({ title: 'Quiet days', seasons: ['winter'] })

  await app.openUrl('/guides')

  await expect(app.getControl('button', /days/)).toContainText(['Beach days', 'Quiet days'])
})
