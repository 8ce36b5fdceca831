import { findScheduleOffset } from './findScheduleOffset'

const DAYS = ['2027-08-14', '2027-08-12']

it('returns the offset from the earliest day to the new start date', () => {
  expect(findScheduleOffset(DAYS, '2027-08-19', '2027-08-22')).toBe(7)
})

it('returns undefined if the days already fit', () => {
  expect(findScheduleOffset(DAYS, '2027-08-11', '2027-08-15')).toBeUndefined()
})

it('returns undefined if the weekend is shorter than the schedule', () => {
  expect(findScheduleOffset(DAYS, '2027-08-19', '2027-08-20')).toBeUndefined()
})
