import { buildEventSnapshot, buildWeekendSnapshot } from '@tests/snapshotFactories'

import { describeChanges } from './changes'

it('names the previous start of a moved event', () => {
  const previous = buildEventSnapshot({ startsAt: '2027-08-20T21:00:00-04:00' })
  const current = buildEventSnapshot({ startsAt: '2027-08-21T21:00:00-04:00' })

  expect(describeChanges(previous, current)).toEqual(['Moved from 9 PM Friday, Aug 20'])
})

it('names the previous dates of a moved weekend', () => {
  const previous = buildWeekendSnapshot({ startDate: '2027-08-12', endDate: '2027-08-15' })
  const current = buildWeekendSnapshot({ startDate: '2027-08-19', endDate: '2027-08-22' })

  expect(describeChanges(previous, current)).toEqual(['Moved from Thu, Aug 12 – Sun, Aug 15'])
})

it('names the previous end if only the end has moved', () => {
  const previous = buildWeekendSnapshot({ endDate: '2027-08-15' })
  const current = buildWeekendSnapshot({ endDate: '2027-08-14' })

  expect(describeChanges(previous, current)).toEqual(['End moved from Sunday, Aug 15'])
})

it('names the previous location', () => {
  const previous = buildEventSnapshot({ place: 'Ocean Park', town: 'oakBluffs' })
  const current = buildEventSnapshot({ place: 'Tabernacle', town: 'oakBluffs' })

  expect(describeChanges(previous, current)).toEqual(['Moved from Ocean Park, Oak Bluffs'])
})

it.each([
  ['scheduled', 'canceled', 'Canceled'],
  ['scheduled', 'postponed', 'Postponed'],
  ['scheduled', 'removed', 'No longer listed'],
  ['postponed', 'canceled', 'Canceled'],
  ['canceled', 'scheduled', 'Back on'],
])('describes a status change from %s to %s as "%s"', (previousStatus, currentStatus, expected) => {
  const previous = { ...buildEventSnapshot(), scheduleStatus: previousStatus }
  const current = { ...previous, scheduleStatus: currentStatus }

  expect(describeChanges(previous, current)).toEqual([expected])
})

it('reports both changes when a postponed event gets a new date', () => {
  const previous = buildEventSnapshot({
    startsAt: '2027-07-10T19:30:00-04:00',
    scheduleStatus: 'postponed',
  })
  const current = buildEventSnapshot({ startsAt: '2027-07-17T19:30:00-04:00' })

  expect(describeChanges(previous, current)).toEqual([
    'Back on',
    'Moved from 7:30 PM Saturday, Jul 10',
  ])
})

it.each([
  ['a corrected title', { title: 'Harbour Band Concert' }],
  ['an added address', { address: '89 Main Street' }],
  ['an added end', { endsAt: '2027-07-10T21:00:00-04:00' }],
])('reports no change for %s', (_name, fields) => {
  expect(describeChanges(buildEventSnapshot(), buildEventSnapshot(fields))).toEqual([])
})
