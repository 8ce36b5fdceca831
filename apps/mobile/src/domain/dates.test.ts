import { countDaysBetween, getMonthBounds, listDates, listMonths, shiftDate } from './dates'

it('shifts a date across a year boundary', () => {
  expect(shiftDate('2027-12-31', 1)).toBe('2028-01-01')
})

it('counts whole days across a DST transition', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2)
})

it('ends February on the 29th in a leap year', () => {
  expect(getMonthBounds('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' })
})

it('lists every month that a range overlaps', () => {
  expect(listMonths('2027-10-31', '2027-12-01')).toEqual(['2027-10', '2027-11', '2027-12'])
})

it('lists no dates for a reversed range', () => {
  expect(listDates('2027-07-11', '2027-07-10')).toEqual([])
})
