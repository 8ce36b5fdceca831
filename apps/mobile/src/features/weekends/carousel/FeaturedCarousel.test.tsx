import { act, fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, pressButton, pressControl, setAppState } from '@tests/actions'
import { buildSponsor, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp } from '@tests/renderApp'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import * as weekendRowModule from '../WeekendRow'

const FAIR = buildWeekend({ title: 'Fair', featured: true })
const LANTERN_NIGHT = buildWeekend({
  title: 'Lantern Night',
  startDate: '2027-08-18',
  endDate: '2027-08-18',
  town: 'oakBluffs',
  featured: true,
})
const weekends = [FAIR, LANTERN_NIGHT]

const getPageIndicator = () =>
  screen.getByLabelText('Featured weekends', { includeHiddenElements: true })
const getPageText = () => getPageIndicator().props['aria-valuetext']
const touchCarousel = () => act(() => fireGestureHandler(getByGestureTestId('carouselTouch')))

describe('cards', () => {
  it('acceptance check 3: shows the day count of each featured weekend', async () => {
    await renderApp('/', { weekends })

    const cards = screen.getAllByRole('button', { name: /^Featured/ })
    expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Featured: Fair, 33 days to go, Thu, Aug 12 – Sun, Aug 15, West Tisbury',
      'Featured: Lantern Night, 39 days to go, Wed, Aug 18, Oak Bluffs',
    ])
  })

  it('updates the countdown at island midnight', async () => {
    jest.setSystemTime(new Date('2027-08-11T23:59:00-04:00'))
    await renderApp('/', { weekends: [FAIR] })

    await advanceTime(60_000)

    expect(screen.getByLabelText(/^Featured: Fair, Happening now/)).toBeOnTheScreen()
  })

  it('replaces the countdown of a postponed weekend', async () => {
    await renderApp('/', { weekends: [{ ...FAIR, scheduleStatus: 'postponed' }] })

    expect(screen.getByLabelText(/^Featured: Fair, Postponed, Thu/)).toBeOnTheScreen()
  })

  it('prefers the sponsor of a weekend to the sponsor of the slot', async () => {
    const bakery = buildSponsor({ name: 'Bakery', slot: 'guides' })
    await renderApp('/', {
      weekends: [{ ...FAIR, sponsorId: bakery.id }, LANTERN_NIGHT],
      sponsors: [bakery, buildSponsor({ name: 'Ferry', slot: 'weekends' })],
    })

    const labels = screen.getAllByRole('link').map(({ props }) => props.accessibilityLabel)
    expect(labels).toEqual(['Sponsor: Bakery', 'Sponsor: Ferry'])
  })

  it('opens the weekend of a pressed card', async () => {
    await renderApp('/', { weekends })

    await pressButton(/^Featured: Fair/)

    expect(screen).toHavePathname(`/weekends/${FAIR.id}`)
  })
})

describe('rotation', () => {
  it.each([
    [5900, 'Fair, 1 of 2'],
    [6000, 'Lantern Night, 2 of 2'],
  ])('acceptance check 3: after %i ms shows "%s"', async (durationMs, expected) => {
    await renderApp('/', { weekends })

    await advanceTime(durationMs)

    expect(getPageText()).toBe(expected)
  })

  it('wraps from the last card to the first', async () => {
    await renderApp('/', { weekends })
    await advanceTime(6000)

    await advanceTime(6000)

    expect(getPageText()).toBe('Fair, 1 of 2')
  })

  it.each([
    ['increment', 'Lantern Night, 2 of 3'],
    ['decrement', 'Derby, 3 of 3'],
  ])('the %s accessibility action shows "%s"', async (actionName, expected) => {
    const derby = buildWeekend({ title: 'Derby', featured: true, featureOrder: 1 })
    await renderApp('/', { weekends: [...weekends, derby] })

    fireEvent(getPageIndicator(), 'accessibilityAction', { nativeEvent: { actionName } })

    expect(getPageText()).toBe(expected)
  })
})

describe('pausing', () => {
  it.each([
    ['acceptance check 3: does not rotate with a screen reader', { isScreenReaderEnabled: true }],
    ['does not rotate with reduced motion', { isReduceMotionEnabled: true }],
  ])('%s', async (_name, accessibilityState) => {
    await renderApp('/', { weekends, services: createFakeServices(accessibilityState) })

    await advanceTime(6000)

    expect(getPageText()).toBe('Fair, 1 of 2')
  })

  it.each([
    ['a touch', touchCarousel],
    ['a press on Pause', () => pressButton('Pause')],
    ['a switch to another tab', () => pressControl('tab', 'More')],
    ['a move to the background', () => setAppState('background')],
  ])('stops after %s', async (_name, performAction) => {
    await renderApp('/', { weekends })

    await performAction()
    await advanceTime(6000)

    expect(getPageText()).toBe('Fair, 1 of 2')
  })

  it('stops once it is scrolled out of the viewport', async () => {
    await renderApp('/', { weekends })
    const heading = screen.getByRole('heading', { name: 'Weekends' })
    fireEvent(heading, 'layout', { nativeEvent: { layout: { height: 500 } } })

    fireEvent.scroll(heading, { nativeEvent: { contentOffset: { x: 0, y: 501 } } })
    await advanceTime(6000)

    expect(getPageText()).toBe('Fair, 1 of 2')
  })

  it('resumes on Play', async () => {
    await renderApp('/', { weekends })
    touchCarousel()

    await pressButton('Play')
    await advanceTime(6000)

    expect(getPageText()).toBe('Lantern Night, 2 of 2')
  })

  it('resumes on a return to the tab', async () => {
    await renderApp('/', { weekends })
    touchCarousel()
    await pressControl('tab', 'More')

    await pressControl('tab', 'Weekends')
    await advanceTime(6000)

    expect(getPageText()).toBe('Lantern Night, 2 of 2')
  })
})

describe('list row renders', () => {
  const rowSpy = jest.spyOn(weekendRowModule, 'WeekendRow')

  /** Renders the tab 30 s before the hour, and resets the spy after the initial renders. */
  async function renderList(listedWeekends) {
    jest.setSystemTime(new Date('2027-08-11T09:59:30-04:00'))
    await renderApp('/', { weekends: listedWeekends })
    await advanceTime(1000)
    expect(rowSpy).toHaveBeenCalled()
    rowSpy.mockClear()
  }

  it('a rotation re-renders no row', async () => {
    await renderList(weekends)

    await advanceTime(6000)

    expect(getPageText()).toBe('Lantern Night, 2 of 2')
    expect(rowSpy).not.toHaveBeenCalled()
  })

  it('a countdown tick re-renders no row', async () => {
    await renderList([FAIR])

    await advanceTime(30_000)

    expect(screen.getByLabelText(/^Featured: Fair, 14 hours to go/)).toBeOnTheScreen()
    expect(rowSpy).not.toHaveBeenCalled()
  })
})
