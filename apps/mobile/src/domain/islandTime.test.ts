import { toInstant, toIslandDateTime } from './islandTime'

const EQUIVALENT_TIMES = [
  ['2027-01-10T00:00:00.000Z', '2027-01-09', '19:00'],
  ['2027-07-10T23:00:00.000Z', '2027-07-10', '19:00'],
  ['2027-07-11T04:00:00.000Z', '2027-07-11', '00:00'],
  ['2027-03-14T06:30:00.000Z', '2027-03-14', '01:30'],
  ['2027-03-14T07:30:00.000Z', '2027-03-14', '03:30'],
  ['2027-11-07T07:30:00.000Z', '2027-11-07', '02:30'],
]

it.each(EQUIVALENT_TIMES)('converts %s to island time %s %s', (instant, date, time) => {
  expect(toIslandDateTime(new Date(instant))).toEqual({ date, time })
})

it.each(EQUIVALENT_TIMES)('returns %s for island time %s %s', (instant, date, time) => {
  expect(toInstant(date, time).toISOString()).toBe(instant)
})
