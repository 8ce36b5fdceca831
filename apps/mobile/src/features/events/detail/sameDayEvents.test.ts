import { buildEventCalendar, buildOvernightEvent } from '@tests/eventFactories'
import { buildEvent } from '@tests/factories'

import { listSameDayEvents } from './sameDayEvents'

it('sorts by the distance of the town, then by time', () => {
  const event = buildEvent({ town: 'chilmark' })
  const calendar = buildEventCalendar([
    buildEvent({ title: 'Far', town: 'oakBluffs', startsAt: '2027-07-10T08:00:00-04:00' }),
    buildEvent({
      title: 'Near, early',
      town: 'westTisbury',
      startsAt: '2027-07-10T09:00:00-04:00',
    }),
    buildEvent({ title: 'Near, late', town: 'westTisbury' }),
    buildEvent({ title: 'Same town', town: 'chilmark' }),
    event,
  ])

  const titles = listSameDayEvents(calendar, event, '2027-07-10').map(({ title }) => title)

  expect(titles).toEqual(['Same town', 'Near, early', 'Near, late', 'Far'])
})

it('returns at most five events', () => {
  const events = Array.from({ length: 8 }, () => buildEvent())

  expect(listSameDayEvents(buildEventCalendar(events), events[0], '2027-07-10')).toHaveLength(5)
})

it('excludes an overnight event of the previous date', () => {
  const event = buildEvent({ startsAt: '2027-07-11T09:00:00-04:00' })
  const calendar = buildEventCalendar([buildOvernightEvent(), event])

  expect(listSameDayEvents(calendar, event, '2027-07-11')).toEqual([])
})
