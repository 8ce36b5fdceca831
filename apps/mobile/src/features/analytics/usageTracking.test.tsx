import { advanceTime, pressButton, pressControl, setOnline, setSwitch } from '@tests/actions'
import { buildGuide, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'

const SWITCH_LABEL = 'Share usage and crash data'
const content = {
  weekends: [buildWeekend({ url: 'https://example.com/fair' })],
  guides: [buildGuide()],
}

const getSentEvents = () => getRequestBodies('post', '/analytics')

describe('with collection on', () => {
  it('sends only the name and screen of a screen view', async () => {
    await renderApp('/', content)

    expect(getSentEvents()).toEqual([{ name: 'screenView', screen: 'weekends' }])
  })

  it('sends only the name and screen of a filter change', async () => {
    await renderApp('/guides', content)
    mockApi.resetHistory()

    await pressControl('radio', 'Kids')

    expect(getSentEvents()).toEqual([{ name: 'filterUsed', screen: 'guides' }])
  })

  it('sends only the name and screen of a visit tap', async () => {
    await renderApp('/', content)
    mockApi.resetHistory()

    await pressButton(/^Site/)

    expect(getSentEvents()).toEqual([{ name: 'visitTap', screen: 'weekends' }])
  })

  it('omits the token of a signed-in editor', async () => {
    await renderApp('/', { services: createFakeServices({ token: 'token' }) })

    const request = mockApi.history.post.find(({ url }) => url === '/analytics')
    expect(request.headers).not.toHaveProperty('Authorization')
  })

  it('does not retry an event after a 5xx', async () => {
    mockApi.onPost('/analytics').reply(503)
    await renderApp('/')

    await advanceTime(30_000)

    expect(getSentEvents()).toHaveLength(1)
  })

  it('does not queue an event while offline', async () => {
    await renderApp('/', { services: createFakeServices({ isOnline: false }) })

    await setOnline(true)

    expect(getSentEvents()).toEqual([])
  })

  it('enables crash reporting', async () => {
    const { services } = await renderApp('/')

    expect(services.crashReporter.setCollectionEnabled.mock.calls).toEqual([[true]])
  })
})

describe('with collection off', () => {
  async function disableCollection() {
    const result = await renderApp('/privacy', content)
    await setSwitch(SWITCH_LABEL, false)
    mockApi.resetHistory()
    return result
  }

  async function performTrackedActions() {
    await pressControl('tab', 'Guides')
    await pressControl('radio', 'Kids')
    await pressControl('tab', 'Weekends')
    await pressButton(/^Site/)
  }

  it('sends no event', async () => {
    await disableCollection()
    await pressButton('Back')

    await performTrackedActions()

    expect(getSentEvents()).toEqual([])
  })

  it('sends no event after a restart', async () => {
    await disableCollection()
    await restartApp('/', content)

    await performTrackedActions()

    expect(getSentEvents()).toEqual([])
  })

  it('disables crash reporting', async () => {
    const { services } = await disableCollection()

    expect(services.crashReporter.setCollectionEnabled).toHaveBeenLastCalledWith(false)
  })

  it('never enables crash reporting after a restart', async () => {
    await disableCollection()

    const { services } = await restartApp('/')

    expect(services.crashReporter.setCollectionEnabled.mock.calls).toEqual([[false]])
  })

  it('sends events again once the switch is back on', async () => {
    await disableCollection()
    await setSwitch(SWITCH_LABEL, true)

    await pressButton('Back')

    expect(getSentEvents()).toEqual([{ name: 'screenView', screen: 'more' }])
  })
})
