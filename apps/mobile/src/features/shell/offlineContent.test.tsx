import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { pressButton, returnFromBackground, setOnline } from '@tests/actions'
import { buildGuide } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { mockApi } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'

const guides = [buildGuide({ title: 'Beach days' })]
const GUIDES_STORAGE_KEY = 'cache-["content","guides"]'
const GUIDES_URL_PATTERN = /^\/guides/

const restartOffline = () =>
  restartApp('/guides', { services: createFakeServices({ isOnline: false }) })

describe('first launch', () => {
  it('shows the offline state without a network', async () => {
    await renderApp('/guides', { services: createFakeServices({ isOnline: false }) })

    expect(screen.getByRole('heading', { name: 'Connect to load events' })).toBeOnTheScreen()
  })

  it('loads content on reconnect', async () => {
    await renderApp('/guides', { guides, services: createFakeServices({ isOnline: false }) })

    await setOnline(true)

    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('loads content on Retry after a timeout', async () => {
    mockApi.onGet('/guides').timeoutOnce()
    await renderApp('/guides', { guides })

    await pressButton('Retry')

    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('requests no later month until the current month has loaded', async () => {
    mockApi.onGet('/events?from=2027-07-01&to=2027-07-31').reply(() => new Promise(jest.fn()))

    await renderApp('/guides')

    expect(mockApi.history.get.filter(({ url }) => url.startsWith('/events'))).toHaveLength(1)
  })
})

describe('restart', () => {
  it('shows cached content offline, however old it is', async () => {
    await renderApp('/guides', { guides })
    jest.setSystemTime(new Date('2027-12-01T10:00:00-05:00'))

    await restartOffline()

    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('shows cached content before any request completes', async () => {
    await renderApp('/guides', { guides })
    mockApi.reset()
    mockApi.onAny().reply(() => new Promise(jest.fn()))

    await restartApp('/guides')

    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('downloads content again if its cache entry is corrupt', async () => {
    await AsyncStorage.setItem(GUIDES_STORAGE_KEY, '{"state":{"da')

    await renderApp('/guides', { guides })

    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('downloads content again if its cache entry fails validation', async () => {
    await renderApp('/guides', { guides })
    const entry = JSON.parse(await AsyncStorage.getItem(GUIDES_STORAGE_KEY))
    entry.state.data[0].seasons = null
    await AsyncStorage.setItem(GUIDES_STORAGE_KEY, JSON.stringify(entry))

    await restartApp('/guides', { guides })

    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('retains every valid cache entry', async () => {
    await renderApp('/guides', { guides })
    const storageKeys = await AsyncStorage.getAllKeys()

    await restartOffline()

    expect(await AsyncStorage.getAllKeys()).toEqual(storageKeys)
  })

  it('evicts the months before the month of yesterday', async () => {
    await renderApp('/guides')
    jest.setSystemTime(new Date('2027-12-01T10:00:00-05:00'))

    await restartOffline()

    const monthKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('"events"'))
    expect(monthKeys).toEqual([
      'cache-["content","events","2027-11"]',
      'cache-["content","events","2027-12"]',
    ])
  })
})

describe('offline bar', () => {
  it('shows the time of the last update', async () => {
    await renderApp('/guides', { guides })

    await setOnline(false)

    expect(screen.getByText('Offline – last updated 10:00 AM')).toBeOnTheScreen()
  })

  it('includes the date of an update before today', async () => {
    await renderApp('/guides', { guides })
    jest.setSystemTime(new Date('2027-07-12T08:00:00-04:00'))

    await restartOffline()

    expect(screen.getByText('Offline – last updated Jul 10, 10:00 AM')).toBeOnTheScreen()
  })

  it('appears above cached content when a captive portal answers', async () => {
    await renderApp('/guides', { guides })
    mockApi.onGet(GUIDES_URL_PATTERN).reply(200, '<html>Sign in to Ferry Wi-Fi</html>')

    await returnFromBackground()

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
    expect(screen.getByText('Beach days')).toBeOnTheScreen()
  })

  it('disappears on reconnect', async () => {
    await renderApp('/guides', { guides })
    await restartOffline()

    await setOnline(true)

    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen()
  })
})
