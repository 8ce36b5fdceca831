import { expect, test } from '../support/fixtures'
import { submitSignIn } from '../support/signIn'

const NEW_PASSWORD = 'a new password'

async function getSignInStatus(request, { email, password }) {
  const response = await request.post('/auth/login', { data: { email, password } })
  return response.status()
}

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

test('resets a forgotten password with the emailed code', async ({ app, api, request }) => {
  const { email } = api.editor
  await app.openUrl('/editor')
  await app.getControl('textbox', 'Email').fill(email)
  await app.pressButton('Forgot your password?')
  await app.pressButton('Email me a code')
  await expect(app.getControl('textbox', 'Code')).toBeVisible()
  const [mail] = await api.sendRequest('GET', '/test/mail')

  await app.getControl('textbox', 'Code').fill(mail.body.match(/^\d+$/m)[0])
  await app.getControl('textbox', 'New password').fill(NEW_PASSWORD)
  await app.pressButton('Set password')

  await expect(app.getText('All caught up')).toBeVisible()
  expect(await getSignInStatus(request, { email, password: NEW_PASSWORD })).toBe(200)
})

test('changes the password and stays signed in', async ({ app, api, request }) => {
  const { email, password } = api.editor
  await app.openUrl('/editor/password', { isSignedIn: true })

  await app.getControl('textbox', 'Current password').fill(password)
  await app.getControl('textbox', 'New password').fill(NEW_PASSWORD)
  await app.pressButton('Change password')

  await expect(app.getText('All caught up')).toBeVisible()
  expect(await getSignInStatus(request, { email, password: NEW_PASSWORD })).toBe(200)
})
