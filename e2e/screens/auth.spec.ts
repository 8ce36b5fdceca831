import { defineScreen } from '../support/defineScreen'
import { expect } from '../support/fixtures'
import { submitSignIn } from '../support/signIn'

defineScreen('sign-in', async ({ app }) => {
  await app.openUrl('/more')
  await app.pressButton('Editor sign-in')
  await expect(app.getControl('button', 'Sign in')).toBeVisible()
})

defineScreen('sign-in-error', async ({ app }) => {
  await app.openUrl('/sign-in')
  await submitSignIn(app, { email: 'nobody@example.com', password: 'incorrect' })
  await expect(app.getControl('alert')).toBeVisible()
})

defineScreen('sign-in-expired', async ({ app, api }) => {
  await api.sendRequest('POST', '/auth/logout')
  await app.openUrl('/editor', { isSignedIn: true })
  await expect(app.getText(/You’ve been signed out/).first()).toBeVisible()
})

defineScreen('reset-password', async ({ app }) => {
  await app.openUrl('/reset-password')
  await expect(app.getControl('button', 'Email me a code')).toBeVisible()
})

defineScreen('reset-password-code', async ({ app }) => {
  await app.openUrl('/reset-password?email=nobody@example.com')
  await app.pressButton('Email me a code')
  await expect(app.getControl('textbox', 'Code')).toBeVisible()
})

defineScreen('change-password-errors', async ({ app }) => {
  await app.openUrl('/editor/password', { isSignedIn: true })
  await app.pressButton('Change password')
  await expect(app.getText('Enter your current password.')).toBeVisible()
})
