import { act, screen } from '@testing-library/react-native'
import { flushPendingWork, pressButton, pressControl, returnFromBackground } from '@tests/actions'
import { editRecord, renderSaved } from '@tests/bookmarkFixtures'
import { buildEvent, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp } from '@tests/renderApp'

function listTriggerTimes({ notifications }) {
  const [schedule] = notifications.replaceSchedule.mock.lastCall
  return schedule.map(({ triggersAt }) => triggersAt)
}

async function saveFromDetail(event) {
  const { services } = await renderApp(`/events/${event.id}`, { events: [event] })
  await pressButton('Save')
  return services
}

it('requests no permission when an event is saved', async () => {
  const services = await saveFromDetail(buildEvent())

  expect(services.notifications.requestPermission).not.toHaveBeenCalled()
})

it('schedules a reminder from the toast that follows saving', async () => {
  const event = buildEvent({ startsAt: '2027-07-10T19:00:00-04:00' })
  const services = await saveFromDetail(event)

  await pressButton('Remind me')

  expect(services.notifications.replaceSchedule).toHaveBeenLastCalledWith([
    {
      id: event.id,
      title: 'Harbor Band Concert',
      body: 'Sat, Jul 10 · 7:00 PM ET\nOld Whaling Church, Edgartown',
      triggersAt: new Date('2027-07-10T18:00:00-04:00'),
      path: `/events/${event.id}`,
    },
  ])
})

it('schedules the lead time that is selected on Saved', async () => {
  const { services } = await renderSaved({ weekends: [buildWeekend({ startDate: '2027-08-12' })] })
  await pressButton('Remind me about Agricultural Fair')

  await pressControl('radio', 'A week before')

  expect(listTriggerTimes(services)).toEqual([new Date('2027-08-05T12:00:00-04:00')])
})

it('offers Settings instead of scheduling if permission is denied', async () => {
  const services = await saveFromDetail(buildEvent())
  services.notifications.requestPermission.mockResolvedValue(false)

  await pressButton('Remind me')

  expect(services.links.openSettings).toHaveBeenCalledTimes(1)
  expect(listTriggerTimes(services)).toEqual([])
})

it('reschedules the reminder of a moved event', async () => {
  const event = buildEvent()
  const { services } = await renderSaved({ events: [event], leadTime: 'hour' })

  await editRecord(event, { startsAt: '2027-07-10T20:30:00-04:00' })

  expect(listTriggerTimes(services)).toEqual([new Date('2027-07-10T19:30:00-04:00')])
})

it.each(['canceled', 'postponed'])(
  'unschedules the reminder of a %s event',
  async (scheduleStatus) => {
    const event = buildEvent()
    const { services } = await renderSaved({ events: [event], leadTime: 'hour' })

    await editRecord(event, { scheduleStatus })

    expect(listTriggerTimes(services)).toEqual([])
  },
)

it('unschedules the reminder of a removed event', async () => {
  const { services, content } = await renderSaved({ events: [buildEvent()], leadTime: 'hour' })

  content.events = []
  await returnFromBackground()

  expect(listTriggerTimes(services)).toEqual([])
})

it('schedules the reminder again when an event is reinstated', async () => {
  const event = buildEvent({ startsAt: '2027-07-10T19:00:00-04:00', scheduleStatus: 'canceled' })
  const { services } = await renderSaved({ events: [event], leadTime: 'hour' })

  await editRecord(event, { scheduleStatus: 'scheduled' })

  expect(listTriggerTimes(services)).toEqual([new Date('2027-07-10T18:00:00-04:00')])
})

it('unschedules a reminder that is turned off', async () => {
  const { services } = await renderSaved({ events: [buildEvent()], leadTime: 'hour' })
  await pressButton(/^1 hour before/)

  await pressControl('radio', 'No reminder')

  expect(listTriggerTimes(services)).toEqual([])
})

it('does not schedule a reminder that has already triggered', async () => {
  const event = buildEvent({ startsAt: '2027-07-10T10:30:00-04:00' })

  const { services } = await renderSaved({ events: [event], leadTime: 'hour' })

  expect(listTriggerTimes(services)).toEqual([])
})

it('opens the event of a tapped notification', async () => {
  const event = buildEvent({ title: 'Concert' })
  const { services } = await renderApp('/saved', { events: [event] })

  act(() => services.notifications.onOpen.emit(`/events/${event.id}`))
  await flushPendingWork()

  expect(screen.getByRole('heading', { name: 'Concert' })).toBeOnTheScreen()
})

it('opens the event of the notification that launched the app', async () => {
  const event = buildEvent({ title: 'Concert' })
  const services = createFakeServices()
  services.notifications.onOpen = (listener) => {
    listener(`/events/${event.id}`)
    return jest.fn()
  }

  await renderApp('/', { services, events: [event] })

  expect(screen.getByRole('heading', { name: 'Concert' })).toBeOnTheScreen()
})
