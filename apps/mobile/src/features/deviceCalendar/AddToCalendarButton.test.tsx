import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { editRecord, renderSaved } from '@tests/bookmarkFixtures'
import { buildEvent } from '@tests/factories'
import { renderApp, restartApp } from '@tests/renderApp'

const OUTDATED_COPY_TEXT = 'The copy in your calendar is out of date.'

async function renderEvent(fields) {
  const event = buildEvent(fields)
  const { services } = await renderApp(`/events/${event.id}`, { events: [event] })
  return { event, services }
}

it('acceptance check 5: adds the event with the right time if access is allowed', async () => {
  const { services } = await renderEvent({
    startsAt: '2027-07-10T19:30:00-04:00',
    endsAt: '2027-07-10T21:30:00-04:00',
  })

  await pressButton('Add to calendar')

  expect(services.calendar.addEntry).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Harbor Band Concert',
      period: {
        allDay: false,
        startsAt: new Date('2027-07-10T23:30:00Z'),
        endsAt: new Date('2027-07-11T01:30:00Z'),
      },
    }),
  )
})

it('shows a toast after the entry is added', async () => {
  await renderEvent()

  await pressButton('Add to calendar')

  expect(screen.getByText('Added to calendar')).toBeOnTheScreen()
})

it('acceptance check 5: offers Settings if access is denied', async () => {
  const { services } = await renderEvent()
  services.calendar.addEntry.mockResolvedValue('denied')

  await pressButton('Add to calendar')

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Calendar access is off', confirmLabel: 'Open Settings' }),
  )
  expect(services.links.openSettings).toHaveBeenCalledTimes(1)
})

it('shows no success toast if access is denied', async () => {
  const { services } = await renderEvent()
  services.calendar.addEntry.mockResolvedValue('denied')

  await pressButton('Add to calendar')

  expect(screen.queryByText('Added to calendar')).not.toBeOnTheScreen()
})

it('also bookmarks the event', async () => {
  await renderEvent()

  await pressButton('Add to calendar')

  expect(screen.getByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen()
})

it.each([
  ['adds a duplicate entry if the prompt is confirmed', true, 2],
  ['adds no duplicate entry if the prompt is canceled', false, 1],
])('%s', async (_name, isConfirmed, expectedCount) => {
  const { services } = await renderEvent()
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed)
  await pressButton('Add to calendar')

  await pressButton('Add to calendar')

  expect(services.calendar.addEntry).toHaveBeenCalledTimes(expectedCount)
})

it('prompts for a duplicate entry even if the bookmark was removed', async () => {
  const { services } = await renderEvent()
  await pressButton('Add to calendar')
  await pressButton('Remove from Saved')

  await pressButton('Add to calendar')

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Add it again?' }),
  )
})

it('shows an error if the entry cannot be written', async () => {
  const { services } = await renderEvent()
  services.calendar.addEntry.mockRejectedValue(new Error('No writable calendar'))

  await pressButton('Add to calendar')

  expect(
    screen.getByText('We couldn’t add that to your calendar. Please try again.'),
  ).toBeOnTheScreen()
})

it.each(['canceled', 'postponed'])('shows only Visit for a %s event', async (scheduleStatus) => {
  await renderEvent({ scheduleStatus, url: 'https://example.com/band' })

  expect(screen.getByRole('button', { name: 'Visit' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add to calendar' })).not.toBeOnTheScreen()
})

it('marks the calendar copy as outdated in a change notice', async () => {
  const { event } = await renderEvent()
  await pressButton('Add to calendar')
  await restartApp('/saved', { events: [event] })

  await editRecord(event, { startsAt: '2027-07-10T20:00:00-04:00' })

  expect(screen.getByText(OUTDATED_COPY_TEXT)).toBeOnTheScreen()
})

it('omits the outdated-copy warning if the event was never added', async () => {
  const event = buildEvent()
  await renderSaved({ events: [event] })

  await editRecord(event, { startsAt: '2027-07-10T20:00:00-04:00' })

  expect(screen.getByText(/^Moved from/)).toBeOnTheScreen()
  expect(screen.queryByText(OUTDATED_COPY_TEXT)).not.toBeOnTheScreen()
})
