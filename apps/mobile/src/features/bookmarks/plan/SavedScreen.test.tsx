import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { editRecord, renderSaved, restartOffline } from '@tests/bookmarkFixtures'
import { buildEvent, buildWeekend } from '@tests/factories'
import { renderApp } from '@tests/renderApp'

it('leads from the empty state to the Events tab', async () => {
  await renderApp('/saved')

  await pressButton('See what’s on')

  expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected()
})

it.each([
  ['events', buildEvent({ title: 'Saved title' })],
  ['weekends', buildWeekend({ title: 'Saved title' })],
])('lists a bookmark from /%s/{id} after an offline restart', async (collection, record) => {
  await renderApp(`/${collection}/${record.id}`, { [collection]: [record] })
  await pressButton('Save')

  await restartOffline('/saved')

  expect(screen.getByRole('button', { name: /^Saved title,/ })).toBeOnTheScreen()
})

it('shows an error if a bookmark cannot be stored', async () => {
  const event = buildEvent()
  await renderApp(`/events/${event.id}`, { events: [event] })
  const error = new Error('database or disk is full')
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error)

  await pressButton('Save')

  expect(screen.getByText('That didn’t save. Free up some space and try again.')).toBeOnTheScreen()
})

it('opens the detail of a saved event', async () => {
  await renderSaved({ events: [buildEvent({ title: 'Concert' })] })

  await pressButton(/^Concert,/)

  expect(screen.getByRole('heading', { name: 'Concert' })).toBeOnTheScreen()
})

it('marks both of two overlapping events', async () => {
  await renderSaved({ events: [buildEvent({ title: 'Concert' }), buildEvent({ title: 'Talk' })] })

  expect(screen.getByRole('button', { name: /^Concert,.*Overlaps Talk$/ })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Talk,.*Overlaps Concert$/ })).toBeOnTheScreen()
})

it('marks an event that ended earlier today', async () => {
  await renderSaved({
    events: [
      buildEvent({ startsAt: '2027-07-10T07:00:00-04:00', endsAt: '2027-07-10T08:00:00-04:00' }),
    ],
  })

  expect(screen.getByText('Ended')).toBeOnTheScreen()
})

it('offers no Details in the change notice of a past weekend', async () => {
  const weekend = buildWeekend({ endDate: '2027-08-15' })
  await renderSaved({ weekends: [weekend] })
  await editRecord(weekend, { scheduleStatus: 'canceled' })

  jest.setSystemTime(new Date('2027-08-16T09:00:00-04:00'))
  await restartOffline('/saved')

  expect(screen.getByRole('button', { name: /^Got it/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Details/ })).not.toBeOnTheScreen()
})

it('offers one reminder for a weekend that is listed under two days', async () => {
  await renderSaved({
    weekends: [buildWeekend({ title: 'Fair', startDate: '2027-08-12', endDate: '2027-08-15' })],
    events: [buildEvent({ startsAt: '2027-08-14T19:00:00-04:00' })],
  })

  expect(screen.getAllByRole('button', { name: 'Remind me about Fair' })).toHaveLength(1)
})

it('removes a bookmark', async () => {
  await renderSaved({ events: [buildEvent({ title: 'Concert' })] })

  await pressButton('Remove Concert from Saved')

  expect(screen.getByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen()
})

it('restores a removed bookmark with its reminder on Undo', async () => {
  await renderSaved({ events: [buildEvent({ title: 'Concert' })], leadTime: 'hour' })
  await pressButton('Remove Concert from Saved')

  await pressButton('Undo')

  expect(
    screen.getByRole('button', { name: '1 hour before, reminder for Concert' }),
  ).toBeOnTheScreen()
})

it('clears only the past bookmarks', async () => {
  await renderSaved({
    events: [
      buildEvent({ title: 'Parade', startsAt: '2027-07-04T17:00:00-04:00' }),
      buildEvent({ title: 'Concert' }),
    ],
  })

  await pressButton('Clear past items')

  expect(screen.queryByText('Parade')).not.toBeOnTheScreen()
  expect(screen.getByText('Concert')).toBeOnTheScreen()
})

it('shares the plan in date order, with a link for each item', async () => {
  const event = buildEvent({ startsAt: '2027-08-13T19:00:00-04:00' })
  const weekend = buildWeekend()
  const { services } = await renderSaved({ events: [event], weekends: [weekend] })

  await pressButton('Share')

  expect(services.shareSheet.shareText.mock.lastCall[0].message.split('\n')).toEqual([
    'My Martha’s Vineyard plan',
    '',
    'Agricultural Fair',
    'Thu, Aug 12 – Sun, Aug 15',
    'West Tisbury',
    `https://tidings.example/share/weekends/${weekend.id}`,
    '',
    'Harbor Band Concert',
    'Fri, Aug 13 · 7:00 PM ET',
    'Old Whaling Church, Edgartown',
    `https://tidings.example/share/events/${event.id}`,
  ])
})
