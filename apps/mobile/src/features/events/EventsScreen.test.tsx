import { screen } from '@testing-library/react-native'
import { advanceTime, pressButton, pressControl, TABLET_WINDOW } from '@tests/actions'
import { buildMultiDayEvent, buildOvernightEvent } from '@tests/eventFactories'
import { buildEvent, buildWeekend } from '@tests/factories'
import { renderApp } from '@tests/renderApp'

import * as eventFormats from './eventFormats'

const CAFE_TITLE = 'Café Night – Kids’ Edition'

it('acceptance check 1: shows the empty state without events', async () => {
  await renderApp('/events')

  expect(screen.getByRole('heading', { name: 'No events yet' })).toBeOnTheScreen()
})

it('acceptance check 8: shows special characters in a row', async () => {
  await renderApp('/events', { events: [buildEvent({ title: CAFE_TITLE })] })

  expect(screen.getByText(CAFE_TITLE)).toBeOnTheScreen()
})

it('acceptance check 11: updates the detail pane without navigating', async () => {
  const events = [
    buildEvent(),
    buildEvent({ title: 'Dock Dance', startsAt: '2027-07-11T19:00:00-04:00' }),
  ]
  await renderApp('/events', { events, window: TABLET_WINDOW })

  await pressButton(/^Dock Dance/)

  expect(screen.getByRole('heading', { name: 'Dock Dance' })).toBeOnTheScreen()
  expect(screen).toHavePathname('/events')
})

it('acceptance check 12: opens Site in the in-app browser', async () => {
  const { services } = await renderApp('/events', {
    events: [buildEvent({ url: 'https://example.com/band' })],
  })

  await pressButton('Site for Harbor Band Concert')

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/band')
})

it('hides Site without a URL', async () => {
  await renderApp('/events', { events: [buildEvent()] })

  expect(screen.queryByText('Site')).not.toBeOnTheScreen()
})

it('shows the first event beside the list on a tablet', async () => {
  await renderApp('/events', { events: [buildEvent()], window: TABLET_WINDOW })

  expect(screen.getByRole('heading', { name: 'Harbor Band Concert' })).toBeOnTheScreen()
})

it('marks the row of the detail pane as selected', async () => {
  const events = [buildEvent(), buildEvent({ title: 'Dock Dance' })]

  await renderApp('/events', { events, window: TABLET_WINDOW })

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Harbor Band Concert/)
})

it.each(['Chilmark', 'Sunday, July 11, 2027'])(
  'resets the detail pane to the first row when "%s" is selected',
  async (filterName) => {
    const events = [
      buildEvent(),
      buildEvent({ title: 'Dock Dance', town: 'chilmark', startsAt: '2027-07-11T19:00:00-04:00' }),
    ]
    await renderApp('/events', { events, window: TABLET_WINDOW })
    await pressButton(/^Harbor Band Concert/)

    await pressControl('radio', filterName)

    expect(screen.getByRole('heading', { name: 'Dock Dance' })).toBeOnTheScreen()
  },
)

it('labels a row with its status, title, date, time, category and location', async () => {
  await renderApp('/events', { events: [buildEvent({ scheduleStatus: 'canceled' })] })

  expect(screen.getByRole('button', { name: /Harbor Band/ })).toHaveAccessibleName(
    'Canceled, Harbor Band Concert, Saturday, Jul 10, 7:00 PM, Music, Old Whaling Church, Edgartown',
  )
})

it('lists a multi-day event after its first day', async () => {
  await renderApp('/events?date=2027-10-01', { events: [buildMultiDayEvent()] })

  expect(screen.getByRole('button', { name: /Derby, Friday, Oct 1,/ })).toHaveTextContent(
    /Through Oct 16/,
  )
})

it('opens a big weekend from its link', async () => {
  const weekend = buildWeekend({ endDate: '2027-08-12' })
  await renderApp('/events', { weekends: [weekend] })

  await pressControl('link', /^Agricultural Fair/)

  expect(screen).toHavePathname(`/weekends/${weekend.id}`)
})

describe('clock', () => {
  it('marks an event as ended at its end time', async () => {
    jest.setSystemTime(new Date('2027-07-10T20:59:00-04:00'))
    await renderApp('/events', { events: [buildEvent({ endsAt: '2027-07-10T21:00:00-04:00' })] })

    await advanceTime(60_000)

    expect(screen.getByText('Ended')).toBeOnTheScreen()
  })

  it('does not re-render an unchanged row on a clock tick', async () => {
    const formatEventTimeOnDate = jest.spyOn(eventFormats, 'formatEventTimeOnDate')
    await renderApp('/events', { events: [buildEvent()] })
    expect(formatEventTimeOnDate).toHaveBeenCalled()
    formatEventTimeOnDate.mockClear()

    await advanceTime(60_000)

    expect(formatEventTimeOnDate).not.toHaveBeenCalled()
  })

  it('selects the new day at island midnight', async () => {
    jest.setSystemTime(new Date('2027-07-10T23:59:00-04:00'))
    await renderApp('/events', { events: [buildEvent()] })

    await advanceTime(60_000)

    expect(screen.getByRole('radio', { name: 'Sunday, July 11, 2027' })).toBeChecked()
  })

  it('removes the events of the previous day at island midnight', async () => {
    jest.setSystemTime(new Date('2027-07-10T23:59:00-04:00'))
    await renderApp('/events', { events: [buildEvent()] })

    await advanceTime(60_000)

    expect(screen.queryByText('Harbor Band Concert')).not.toBeOnTheScreen()
  })

  it.each([
    ['2027-07-10T20:00:00-04:00', 1],
    ['2027-07-11T00:30:00-04:00', 1],
    ['2027-07-11T01:00:00-04:00', 0],
  ])('at %s, an overnight event has %i rows', async (currentTime, expectedRowCount) => {
    jest.setSystemTime(new Date(currentTime))

    await renderApp('/events', { events: [buildOvernightEvent()] })

    expect(screen.queryAllByText('9:00 PM – 1:00 AM')).toHaveLength(expectedRowCount)
  })
})
