import { screen } from '@testing-library/react-native'
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  returnFromBackground,
  TABLET_WINDOW,
} from '@tests/actions'
import { buildEvent, buildGuide, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'

const CONCERT = buildEvent({ title: 'Harbor Concert', town: 'chilmark', priceText: 'Free' })
const FESTIVAL = buildWeekend({ title: 'Harbor Festival' })
const GUIDE = buildGuide({ title: 'Harbor walks' })
const CONTENT = { events: [CONCERT], weekends: [FESTIVAL], guides: [GUIDE] }

const enterQuery = (text) => enterText('Search the island', text)

it.each([
  [/^Harbor Concert/, `/events/${CONCERT.id}`],
  [/^Harbor Festival/, `/weekends/${FESTIVAL.id}`],
  [/^Harbor walks/, `/guides/${GUIDE.id}`],
])('opens the result %s', async (name, expectedPath) => {
  await renderApp('/search', CONTENT)
  await enterQuery('harb')

  await pressButton(name)

  expect(screen).toHavePathname(expectedPath)
})

it.each(['Tonight', 'This weekend', 'Free'])('offers %s on the empty field', async (label) => {
  await renderApp('/search', CONTENT)

  await pressButton(new RegExp(`^${label},`))

  expect(screen.getByRole('checkbox', { name: label })).toBeChecked()
  expect(screen.getByRole('button', { name: /^Harbor/ })).toHaveTextContent(/Harbor Concert/)
})

it('clears Tonight when This weekend is selected', async () => {
  await renderApp('/search', CONTENT)
  await pressButton(/^Tonight/)

  await pressControl('checkbox', 'This weekend')

  expect(screen.getByRole('checkbox', { name: 'Tonight' })).not.toBeChecked()
})

it('counts a filter without sending the typed text', async () => {
  await renderApp('/search', CONTENT)

  await pressButton(/^Free/)
  await enterQuery('harbor')

  expect(getRequestBodies('post', '/analytics').filter((body) => body.screen === 'search')).toEqual(
    [
      { name: 'screenView', screen: 'search' },
      { name: 'filterUsed', screen: 'search' },
    ],
  )
})

it('names the town that a village added', async () => {
  await renderApp('/search', CONTENT)

  await enterQuery('menemsha')

  expect(screen.getByText('Menemsha and all of Chilmark')).toBeOnTheScreen()
})

it('announces the result count once typing pauses', async () => {
  const { services } = await renderApp('/search', CONTENT)
  await enterQuery('har')
  await enterQuery('harbor')

  await advanceTime(400)

  expect(services.accessibility.announceMessage.mock.calls).toEqual([['3 results for harbor']])
})

it('expands a truncated section', async () => {
  const weekends = [1, 2, 3, 4, 5].map((number) => buildWeekend({ title: `Harbor Day ${number}` }))
  await renderApp('/search', { ...CONTENT, weekends })
  await enterQuery('harbor')

  await pressButton('Show all 5 weekends')

  expect(screen.getByText('Harbor Day 5')).toBeOnTheScreen()
})

it('returns to the suggestions from a query without matches', async () => {
  await renderApp('/search', CONTENT)
  await enterQuery('zebra')

  await pressButton('Start over')

  expect(screen.getByRole('heading', { name: 'Things to do' })).toBeOnTheScreen()
})

it('updates the results when the content changes', async () => {
  const { content } = await renderApp('/search', CONTENT)
  await enterQuery('regatta')

  content.events = [buildEvent({ title: 'Catboat Regatta' })]
  await returnFromBackground()

  expect(screen.getByText('Catboat Regatta')).toBeOnTheScreen()
})

it('searches the cache after a restart offline', async () => {
  await renderApp('/guides', CONTENT)
  await restartApp('/search', { services: createFakeServices({ isOnline: false }) })

  await enterQuery('harbor')

  expect(screen.getAllByRole('button', { name: /^Harbor/ })).toHaveLength(3)
})

it('asks for a connection on a first launch offline', async () => {
  await renderApp('/search', { services: createFakeServices({ isOnline: false }) })

  await enterQuery('harbor')

  expect(screen.getByRole('heading', { name: 'Connect to load events' })).toBeOnTheScreen()
})

it('warns that results may be incomplete when a month failed to load', async () => {
  mockApi.onGet(/^\/events\?from=2027-09/).networkError()
  await renderApp('/search', CONTENT)

  await enterQuery('harbor')

  expect(screen.getByText(/^Some listings aren’t on your phone yet/)).toBeOnTheScreen()
})

describe('on a tablet', () => {
  beforeEach(async () => {
    await renderApp('/search', { ...CONTENT, window: TABLET_WINDOW })
    await enterQuery('harbor')
    await advanceTime(400)
  })

  it('shows the first result beside the list', () => {
    expect(screen.getByRole('heading', { name: 'Harbor Festival' })).toBeOnTheScreen()
  })

  it('replaces the selected result with the first result of a new query', async () => {
    await pressButton(/^Harbor walks/)

    await enterQuery('concert')
    await advanceTime(400)

    expect(screen.getByRole('heading', { name: 'Harbor Concert' })).toBeOnTheScreen()
  })

  it('clears the selected result if a new query has no match', async () => {
    await pressButton(/^Harbor walks/)

    await enterQuery('zebra')
    await advanceTime(400)

    expect(screen.queryByRole('heading', { name: 'Harbor walks' })).not.toBeOnTheScreen()
  })
})
