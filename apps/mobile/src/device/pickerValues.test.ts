import { fromPickerInstant, toPickerInstant } from './pickerValues'

it('opens a date at island noon', () => {
  expect(toPickerInstant('date', '2027-08-19')).toEqual(new Date('2027-08-19T16:00:00Z'))
})

it.each([
  ['date', '2027-08-20'],
  ['time', '00:30'],
])('reads the island %s of an instant', (mode, expectedValue) => {
  expect(fromPickerInstant(mode, new Date('2027-08-20T04:30:00Z'))).toBe(expectedValue)
})

it('keeps 02:30 on the day that DST skips it', () => {
  jest.setSystemTime(new Date('2027-03-14T12:00:00-04:00'))

  expect(fromPickerInstant('time', toPickerInstant('time', '02:30'))).toBe('02:30')
})
