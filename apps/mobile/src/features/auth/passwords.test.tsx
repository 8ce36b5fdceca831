import { screen } from '@testing-library/react-native'
import { enterText, pressButton } from '@tests/actions'
import { renderAsEditor } from '@tests/editorRecords'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { renderApp } from '@tests/renderApp'

describe('password reset', () => {
  async function openCodeForm(buttonName = 'Email me a code') {
    mockApi.onPost('/auth/reset-code').reply(204)
    const { services } = await renderApp('/editor')
    await enterText('Email', 'editor@example.com')
    await pressButton('Forgot your password?')
    await pressButton(buttonName)
    return services
  }

  async function submitCode(code) {
    await enterText('Code', code)
    await enterText('New password', 'a new password')
    await pressButton('Set password')
  }

  it('requests a code for the email that was typed at sign-in', async () => {
    await openCodeForm()

    expect(getRequestBodies('post', '/auth/reset-code')).toEqual([{ email: 'editor@example.com' }])
  })

  it('requests no code when the editor already has one', async () => {
    await openCodeForm('I already have a code')

    expect(screen.getByLabelText('Code')).toBeOnTheScreen()
    expect(getRequestBodies('post', '/auth/reset-code')).toEqual([])
  })

  it('signs in with a code that contains spaces', async () => {
    const body = { email: 'editor@example.com', code: '12345678', newPassword: 'a new password' }
    mockApi.onPost('/auth/reset-password', body).reply(200, { accessToken: 'new-token' })
    const services = await openCodeForm()

    await submitCode('1234 5678 ')

    expect(await services.tokenStore.getToken()).toBe('new-token')
    expect(screen.getByRole('heading', { name: 'Editor' })).toBeOnTheScreen()
  })

  it('shows the server’s error for an incorrect code', async () => {
    const fieldErrors = { code: 'That code isn’t right.' }
    mockApi.onPost('/auth/reset-password').reply(422, { message: 'Invalid', fieldErrors })
    await openCodeForm()

    await submitCode('00000000')

    expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right.')
  })
})

describe('password change', () => {
  async function submitNewPassword(newPassword) {
    const { services } = await renderAsEditor('/editor/password')
    await enterText('Current password', 'an old password')
    await enterText('New password', newPassword)
    await pressButton('Change password')
    return services
  }

  it('replaces the token', async () => {
    mockApi.onPost('/auth/change-password').reply(200, { accessToken: 'new-token' })

    const services = await submitNewPassword('a new password')

    expect(await services.tokenStore.getToken()).toBe('new-token')
  })

  it('refuses a short password', async () => {
    await submitNewPassword('too short')

    expect(screen.getByRole('alert')).toHaveTextContent('Use 10 to 200 characters.')
  })
})
