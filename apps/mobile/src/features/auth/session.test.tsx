import { screen } from '@testing-library/react-native'
import { advanceTime, enterText, pressButton, setOnline } from '@tests/actions'
import { createFakeServices } from '@tests/fakeServices'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { renderApp } from '@tests/renderApp'
import { renderReview } from '@tests/renderReview'
import { buildEditorSummary, buildEventItem } from '@tests/reviewFactories'

const CREDENTIALS = { email: 'editor@example.com', password: 'correct password' }

async function submitSignIn(overrides) {
  const { email, password } = { ...CREDENTIALS, ...overrides }
  await enterText('Email', email)
  await enterText('Password', password)
  await pressButton('Sign in')
}

function renderSignedInHome() {
  return renderApp('/editor', { services: createFakeServices({ token: 'old-token' }) })
}

beforeEach(() => {
  mockApi.onPost('/auth/login', CREDENTIALS).reply(200, { accessToken: 'new-token' })
  mockApi.onPost('/auth/login').reply(401, { message: 'That email or password isn’t right.' })
  mockApi.onPost('/auth/logout').reply(204)
})

describe('sign-in', () => {
  it('stores the token and opens the editor’s home', async () => {
    const { services } = await renderApp('/sign-in')

    await submitSignIn({ email: ' editor@example.com ' })

    expect(await services.tokenStore.getToken()).toBe('new-token')
    expect(screen).toHavePathname('/editor')
  })

  it('continues to the editor route that required it', async () => {
    await renderApp('/editor/usage')

    await submitSignIn()

    expect(screen.getByRole('heading', { name: 'Usage' })).toBeOnTheScreen()
  })

  it('sends no request while a field is empty', async () => {
    await renderApp('/sign-in')

    await submitSignIn({ password: '' })

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your password.')
    expect(getRequestBodies('post', '/auth')).toEqual([])
  })

  it('shows the server’s message for incorrect credentials', async () => {
    await renderApp('/sign-in')

    await submitSignIn({ password: 'incorrect' })

    expect(screen.getByRole('alert')).toHaveTextContent('That email or password isn’t right.')
  })

  it('reveals the password on request', async () => {
    await renderApp('/sign-in')

    await pressButton('Show password')

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
  })

  it('is required when the token store is unreadable', async () => {
    const services = createFakeServices()
    services.tokenStore.getToken = () => Promise.reject(new Error('Decryption failed'))

    await renderApp('/editor', { services })

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })
})

describe('a 401', () => {
  async function rejectWithRevokedToken() {
    mockApi.onPost(/reject$/).reply(401, { message: 'Unauthorized' })
    const { services } = await renderReview([buildEventItem({ title: 'Porch Poetry' })])
    await pressButton('Reject Porch Poetry')
    await enterText('Note (optional)', 'Check the date.')
    await pressButton('Reject it')
    return services
  }

  it('clears the token', async () => {
    const services = await rejectWithRevokedToken()

    expect(await services.tokenStore.getToken()).toBeNull()
  })

  it('shows sign-in instead of the screen and its open sheet', async () => {
    await rejectWithRevokedToken()

    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen()
    expect(screen.queryByText(/Porch Poetry/)).not.toBeOnTheScreen()
  })

  it('keeps the typed text until after the next sign-in', async () => {
    await rejectWithRevokedToken()

    await submitSignIn()

    expect(screen.getByDisplayValue('Check the date.')).toBeOnTheScreen()
  })

  it('leaves the editor’s screens when sign-in is closed', async () => {
    await rejectWithRevokedToken()

    await pressButton('Close')

    expect(screen).toHavePathname('/more')
  })

  it('is ignored for a token that has since been replaced', async () => {
    const delayedResponse = new Promise((resolve) => setTimeout(resolve, 5000, [401]))
    mockApi.onGet('/editor/summary').replyOnce(() => delayedResponse)
    const { services } = await renderSignedInHome()
    await services.tokenStore.setToken('new-token')

    await advanceTime(5000)

    expect(await services.tokenStore.getToken()).toBe('new-token')
  })
})

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    await renderSignedInHome()

    await pressButton('Sign out')

    expect(mockApi.history.post).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: 'Bearer old-token' } },
    ])
  })

  it('clears the token', async () => {
    const { services } = await renderSignedInHome()

    await pressButton('Sign out')

    expect(await services.tokenStore.getToken()).toBeNull()
  })

  it('clears the token while offline', async () => {
    const { services } = await renderSignedInHome()
    await setOnline(false)

    await pressButton('Sign out')

    expect(await services.tokenStore.getToken()).toBeNull()
    expect(screen.getByText(/Signed out on this device only/)).toBeOnTheScreen()
  })

  it('keeps the session when the confirmation is declined', async () => {
    const { services } = await renderSignedInHome()
    services.dialogs.requestConfirmation.mockResolvedValue(false)

    await pressButton('Sign out')

    expect(await services.tokenStore.getToken()).toBe('old-token')
  })

  it('leaves no cached editor data for the next session', async () => {
    mockApi.onGet('/editor/summary').reply(200, buildEditorSummary())
    await renderSignedInHome()
    expect(screen.getByText('12 waiting')).toBeOnTheScreen()
    mockApi.onGet('/editor/summary').networkError()

    await pressButton('Sign out')
    await submitSignIn()

    expect(screen.getByRole('button', { name: 'Review' })).not.toHaveTextContent(/waiting/)
  })
})
