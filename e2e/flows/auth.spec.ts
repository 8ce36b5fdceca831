import { expect, test } from '../support/fixtures'
import { submitSignIn } from '../support/signIn'

test('keeps an edit across a 401 and a new sign-in', async ({ app, api, request }) => {
  const event = await api.createEvent()
  await app.openUrl(`/editor/events/${event.id}`, { isSignedIn: true })
  await app.getControl('textbox', 'Title').fill('Harbor Band Encore')
  await api.sendRequest('POST', '/auth/logout')

  await app.pressButton('Save')
  await submitSignIn(app, api.editor)
  await expect(app.getControl('textbox', 'Title')).toHaveValue('Harbor Band Encore')
  await app.pressButton('Save')

  await expect(app.getText('Saved')).toBeVisible()
  const response = await request.get(`/events/${event.id}`)
  expect(await response.json()).toMatchObject({ title: 'Harbor Band Encore' })
})
