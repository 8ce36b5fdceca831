import { formatCompactDateRange, formatDateRange, formatTime, formatTimeRange } from './dateFormats'

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['19:00', '7:00 PM'],
])('formats %s as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected)
})

it.each([
  ['19:30', '21:30', '7:30 – 9:30 PM'],
  ['21:00', '01:00', '9:00 PM – 1:00 AM'],
  ['10:00', '02:00', '10:00 AM – 2:00 AM'],
])('formats %s to %s as %s', (startTime, endTime, expected) => {
  expect(formatTimeRange(startTime, endTime)).toBe(expected)
})

it.each([
  ['2027-08-12', '2027-08-15', 'Thu, Aug 12 – Sun, Aug 15'],
  ['2027-08-18', '2027-08-18', 'Wed, Aug 18'],
])('formats the dates %s to %s as %s', (firstDate, lastDate, expected) => {
  expect(formatDateRange(firstDate, lastDate)).toBe(expected)
})

it.each([
  ['2027-08-20', '2027-08-20', 'Fri, Aug 20'],
  ['2027-08-12', '2027-08-15', 'Aug 12 – 15'],
  ['2027-09-12', '2027-10-16', 'Sep 12 – Oct 16'],
])('formats %s to %s compactly as %s', (firstDate, lastDate, expected) => {
  expect(formatCompactDateRange(firstDate, lastDate)).toBe(expected)
})
