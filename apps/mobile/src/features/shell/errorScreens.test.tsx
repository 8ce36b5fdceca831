import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { buildEvent, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp } from '@tests/renderApp'

jest.mock('@/features/more/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('AboutScreen failed to render')
  },
}))

describe('crash screen', () => {
  const RENDER_ERROR = new Error('PinMap failed to render')
  let consoleErrorSpy

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation()
  })
  afterEach(() => consoleErrorSpy.mockRestore())

  function renderCrashingScreen() {
    const event = buildEvent({ lat: 41.39, lng: -70.51 })
    const PinMap = jest.fn(() => {
      throw RENDER_ERROR
    })
    const services = { ...createFakeServices(), PinMap }
    return renderApp(`/events/${event.id}`, { events: [event], services })
  }

  it('replaces a screen that throws', async () => {
    await renderCrashingScreen()

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
  })

  it('reports the error once', async () => {
    const { services } = await renderCrashingScreen()

    expect(services.crashReporter.recordError.mock.calls).toEqual([[RENDER_ERROR]])
  })

  it('restarts at the Weekends tab on "Try again"', async () => {
    await renderCrashingScreen()

    await pressButton('Try again')

    expect(screen.getByRole('heading', { name: 'Weekends' })).toBeOnTheScreen()
  })

  it('does not reopen a launch link whose first render throws', async () => {
    await renderApp('/about')

    await pressButton('Try again')

    expect(screen.getByRole('heading', { name: 'Weekends' })).toBeOnTheScreen()
  })

  it('refetches the content on "Try again"', async () => {
    const { content } = await renderCrashingScreen()
    content.weekends = [buildWeekend({ title: 'Harbor Festival' })]

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: /^Featured: Harbor Festival/ })).toBeOnTheScreen()
  })
})

describe('not-found screen', () => {
  it('appears for an unknown path', async () => {
    await renderApp('/unknown/path')

    expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen()
  })

  it.each([
    ['See what’s on', '/events'],
    ['Back', '/'],
  ])('"%s" opens %s', async (label, expectedPathname) => {
    await renderApp('/unknown/path')

    await pressButton(label)

    expect(screen).toHavePathname(expectedPathname)
  })
})
