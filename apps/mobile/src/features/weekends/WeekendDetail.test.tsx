import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '@tests/actions'
import { buildEvent, buildScheduleItem, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp, restartApp } from '@tests/renderApp'

function renderWeekend(overrides, content) {
  const weekend = buildWeekend(overrides)
  return renderApp(`/weekends/${weekend.id}`, { weekends: [weekend], ...content })
}

describe('summary', () => {
  it('shows the countdown', async () => {
    await renderWeekend()

    expect(screen.getByText('33 days to go')).toBeOnTheScreen()
  })

  it('replaces the countdown of a canceled weekend', async () => {
    await renderWeekend({ scheduleStatus: 'canceled' })

    expect(screen.getByText(/Canceled|to go/)).toHaveTextContent('Canceled')
  })

  it('shows the status note of a scheduled weekend', async () => {
    await renderWeekend({ scheduleStatusNote: 'Moved from Friday for rain' })

    expect(screen.getByText('Moved from Friday for rain')).toBeOnTheScreen()
  })

  it('opens a link in the description', async () => {
    const { services } = await renderWeekend({ description: 'See https://example.com/tickets.' })

    await pressControl('link', 'https://example.com/tickets')

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/tickets')
  })

  it('opens the website from Visit', async () => {
    const { services } = await renderWeekend({ url: 'https://example.com/fair' })

    await pressButton('Visit')

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/fair')
  })

  it('opens an unvisited weekend offline after a restart', async () => {
    const weekend = buildWeekend()
    await renderApp('/guides', { weekends: [weekend] })

    await restartApp(`/weekends/${weekend.id}`, {
      services: createFakeServices({ isOnline: false }),
    })

    expect(screen.getByRole('heading', { name: 'Agricultural Fair' })).toBeOnTheScreen()
  })

  it('shows the not-found state for an unknown id', async () => {
    await renderApp('/weekends/unknown')

    expect(screen.getByRole('heading', { name: 'This weekend isn’t listed' })).toBeOnTheScreen()
  })
})

describe('schedule', () => {
  it('acceptance check 4: shows three day sections in date order', async () => {
    const days = ['2027-08-14', '2027-08-12', '2027-08-13']

    await renderWeekend({ schedule: days.map((day) => buildScheduleItem({ day })) })

    const headings = screen.getAllByRole('heading', { name: /Aug/ })
    expect(headings).toHaveLength(3)
    expect(headings[0]).toHaveTextContent('Thursday, Aug 12')
    expect(headings[1]).toHaveTextContent('Friday, Aug 13')
    expect(headings[2]).toHaveTextContent('Saturday, Aug 14')
  })

  it('names the time zone on a device in another zone', async () => {
    await renderWeekend({ schedule: [buildScheduleItem({ day: '2027-08-13', time: '13:00' })] })

    expect(screen.getByText('Day 2 of 4 · Times in ET')).toBeOnTheScreen()
  })

  it('shows "Schedule coming soon" without items', async () => {
    await renderWeekend()

    expect(screen.getByText('Schedule coming soon')).toBeOnTheScreen()
  })

  it('opens the linked event of an item', async () => {
    const event = buildEvent({ startsAt: '2027-08-12T13:00:00-04:00' })
    await renderWeekend(
      { schedule: [buildScheduleItem({ eventId: event.id })] },
      { events: [event] },
    )

    await pressButton('Opening parade')

    expect(screen).toHavePathname(`/events/${event.id}`)
  })

  it('tags an item whose linked event is canceled', async () => {
    const event = buildEvent({ startsAt: '2027-08-12T13:00:00-04:00', scheduleStatus: 'canceled' })

    await renderWeekend(
      { schedule: [buildScheduleItem({ eventId: event.id })] },
      { events: [event] },
    )

    expect(screen.getByRole('button', { name: 'Opening parade' })).toHaveTextContent(/Canceled/)
  })

  it('shows an item without a linked event as plain text', async () => {
    await renderWeekend({ schedule: [buildScheduleItem()] })

    expect(screen.getByText('Opening parade')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Opening parade' })).not.toBeOnTheScreen()
  })
})

describe('concurrent events', () => {
  const DERBY_DATES = { startDate: '2027-09-12', endDate: '2027-10-16' }
  const events = [
    buildEvent({ title: 'September concert', startsAt: '2027-09-14T19:00:00-04:00' }),
    buildEvent({ title: 'October concert', startsAt: '2027-10-09T19:00:00-04:00' }),
  ]

  it('starts on the first day that has an event', async () => {
    await renderWeekend(DERBY_DATES, { events })

    expect(screen.getByText(/concert/)).toHaveTextContent('September concert')
  })

  it('shows the events of a selected day', async () => {
    await renderWeekend(DERBY_DATES, { events })

    await pressControl('radio', 'Sat, Oct 9')

    expect(screen.getByText(/concert/)).toHaveTextContent('October concert')
  })

  it('opens the Events tab on the selected day', async () => {
    await renderWeekend(DERBY_DATES, { events })

    await pressButton('See everything on Sep 14')

    expect(screen).toHavePathnameWithParams('/events?date=2027-09-14')
  })
})
