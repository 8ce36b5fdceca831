import { buildEventSnapshot, buildWeekendSnapshot } from '@tests/snapshotFactories'

import {
  formatLeadTime,
  getDefaultLeadTime,
  getTriggerTime,
  listAvailableLeadTimes,
} from './leadTimes'

const NOW = Date.parse('2027-07-10T10:00:00-04:00')

it.each([
  ['quarterHour', '2027-11-07T18:45:00-05:00'],
  ['hour', '2027-11-07T18:00:00-05:00'],
  ['day', '2027-11-06T12:00:00-04:00'],
  ['week', '2027-10-31T12:00:00-04:00'],
])('triggers leadTime=%s at %s for an event just after DST ends', (leadTime, expected) => {
  const snapshot = buildEventSnapshot({ startsAt: '2027-11-07T19:00:00-05:00' })

  expect(getTriggerTime(snapshot, leadTime)).toEqual(new Date(expected))
})

it('triggers a same-day reminder for a weekend at 8 AM island time', () => {
  const snapshot = buildWeekendSnapshot({ startDate: '2027-08-12' })

  expect(getTriggerTime(snapshot, 'hour')).toEqual(new Date('2027-08-12T08:00:00-04:00'))
})

it('offers a weekend one same-day lead time', () => {
  const snapshot = buildWeekendSnapshot()

  const labels = listAvailableLeadTimes(snapshot, NOW).map((value) =>
    formatLeadTime(snapshot, value),
  )

  expect(labels).toEqual(['That morning', 'The day before', 'A week before'])
})

it('offers no lead time that has already triggered', () => {
  const snapshot = buildEventSnapshot({ startsAt: '2027-07-10T19:00:00-04:00' })

  expect(listAvailableLeadTimes(snapshot, NOW)).toEqual(['quarterHour', 'hour'])
})

it('offers no lead time for a canceled event', () => {
  const snapshot = buildEventSnapshot({ scheduleStatus: 'canceled' })

  expect(listAvailableLeadTimes(snapshot, NOW)).toEqual([])
})

it('defaults to a shorter lead time if the event starts within the hour', () => {
  const snapshot = buildEventSnapshot({ startsAt: '2027-07-10T10:30:00-04:00' })

  expect(getDefaultLeadTime(snapshot, NOW)).toBe('quarterHour')
})
