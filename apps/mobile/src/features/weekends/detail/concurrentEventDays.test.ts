import { buildEvent, buildWeekend } from '@tests/factories'

import { listConcurrentEventDays } from './concurrentEventDays'

const WEEKEND = buildWeekend({ startDate: '2027-07-09', endDate: '2027-07-12', town: 'aquinnah' })

function listDays(events) {
  return listConcurrentEventDays([{ month: '2027-07', events }], WEEKEND, '2027-07-10')
}

it('returns the days from today through endDate that have an event', () => {
  const events = ['09', '10', '12', '13'].map((day) =>
    buildEvent({ startsAt: `2027-07-${day}T19:00:00-04:00` }),
  )

  expect(listDays(events).map(({ date }) => date)).toEqual(['2027-07-10', '2027-07-12'])
})

it('omits an event that is part of the weekend', () => {
  expect(listDays([buildEvent({ weekendId: WEEKEND.id })])).toEqual([])
})

it.each(['canceled', 'postponed'])('omits a %s event', (scheduleStatus) => {
  expect(listDays([buildEvent({ scheduleStatus })])).toEqual([])
})

it('keeps the four nearest events in their original order', () => {
  const towns = ['oakBluffs', 'westTisbury', 'edgartown', 'aquinnah', 'chilmark']

  const [day] = listDays(towns.map((town) => buildEvent({ town })))

  expect(day.events.map(({ town }) => town)).toEqual([
    'westTisbury',
    'edgartown',
    'aquinnah',
    'chilmark',
  ])
})
