import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '@tests/actions'
import { buildEvent } from '@tests/factories'
import { getRequestBodies } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'

const events = [
  buildEvent(),
  buildEvent({
    title: 'Story Time',
    town: 'chilmark',
    category: 'kids',
    startsAt: '2027-07-13T10:30:00-04:00',
  }),
]

async function selectCategory(name) {
  await pressButton(/^Kind of event/)
  await pressControl('radio', name)
}

describe('town', () => {
  it('acceptance check 2: offers a nearby town and shows its event', async () => {
    await renderApp('/events', { events })
    await pressControl('radio', 'Chilmark')
    expect(screen.getByText('Nothing listed in Chilmark today')).toBeOnTheScreen()

    await pressButton('Edgartown (1)')

    expect(screen.getByText('Harbor Band Concert')).toBeOnTheScreen()
  })

  it('lists only the events of the selected town', async () => {
    await renderApp('/events', { events })

    await pressControl('radio', 'Chilmark')

    expect(screen.getByText(/Story Time|Harbor Band Concert/)).toHaveTextContent('Story Time')
  })

  it('is restored after a restart', async () => {
    await renderApp('/events', { events })
    await pressControl('radio', 'Chilmark')

    await restartApp('/events', { events })

    expect(screen.getByRole('radio', { name: 'Chilmark' })).toBeChecked()
  })

  it('applies even if it cannot be stored', async () => {
    await renderApp('/events', { events })
    const error = new Error('SQLITE_FULL')
    AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error)

    await pressControl('radio', 'Chilmark')

    expect(screen.getByRole('radio', { name: 'Chilmark' })).toBeChecked()
  })

  it('announces the event count', async () => {
    const { services } = await renderApp('/events', { events })

    await pressControl('radio', 'Edgartown')

    expect(services.accessibility.announceMessage).toHaveBeenLastCalledWith(
      '1 event in Edgartown today',
    )
  })

  it('records filterUsed', async () => {
    await renderApp('/events', { events })

    await pressControl('radio', 'Edgartown')

    expect(getRequestBodies('post', '/analytics')).toContainEqual({
      name: 'filterUsed',
      screen: 'events',
    })
  })
})

describe('category', () => {
  it('marks only the matching days in the day strip', async () => {
    await renderApp('/events', { events })

    await selectCategory('Kids')

    expect(screen.getByHintText('Has events')).toHaveAccessibleName('Tuesday, July 13, 2027')
  })

  it('can be selected in a compact list', async () => {
    await renderApp('/events', { events, window: { width: 320, height: 568 } })

    await selectCategory('Kids')

    expect(screen.getByRole('button', { name: 'Kind of event, Kids' })).toBeOnTheScreen()
  })

  it('is named on a day without a match', async () => {
    await renderApp('/events', { events })

    await selectCategory('Kids')

    expect(screen.getByText('You’re only seeing Kids.')).toBeOnTheScreen()
  })

  it('can be cleared from a day without a match', async () => {
    await renderApp('/events', { events })
    await selectCategory('Kids')

    await pressButton('Show all kinds')

    expect(screen.getByText('Harbor Band Concert')).toBeOnTheScreen()
  })
})

describe('date', () => {
  it('starts the list at the day selected in the strip', async () => {
    await renderApp('/events', { events })

    await pressControl('radio', 'Tuesday, July 13, 2027')

    expect(screen.getByText(/Story Time|Harbor Band Concert/)).toHaveTextContent('Story Time')
  })

  it('jumps to a date in another month', async () => {
    await renderApp('/events', { events })
    await pressButton('Jump to a date')
    await pressButton('Next month')

    await pressControl('radio', 'Friday, August 20, 2027')

    expect(screen.getByText('Nothing listed on Fri, Aug 20')).toBeOnTheScreen()
  })

  it('offers the next day with events if every town is empty', async () => {
    await renderApp('/events?date=2027-07-11', { events })

    await pressButton(/^Skip to Tue, Jul 13/)

    expect(screen.getByRole('radio', { name: 'Tuesday, July 13, 2027' })).toBeChecked()
  })

  it('is retained across a tab change', async () => {
    await renderApp('/events', { events })
    await pressControl('radio', 'Tuesday, July 13, 2027')

    await pressControl('tab', 'Guides')
    await pressControl('tab', 'Events')

    expect(screen.getByRole('radio', { name: 'Tuesday, July 13, 2027' })).toBeChecked()
  })

  it.each(['2027-07-01', '2027-09-31', 'tomorrow'])(
    'falls back to today for ?date=%s',
    async (date) => {
      await renderApp(`/events?date=${date}`, { events })

      expect(screen.getByRole('radio', { name: 'Saturday, July 10, 2027' })).toBeChecked()
    },
  )
})
