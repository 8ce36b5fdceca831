import { buildRecurrence } from '@tests/submissionFactories'

import { inferRecurrence, listOccurrenceDates } from './recurrence'
import { formatRecurrence } from './recurrenceFormats'

describe('listOccurrenceDates', () => {
  test.each([
    [
      'daily includes untilDate',
      '2027-07-30',
      { frequency: 'daily', untilDate: '2027-08-01' },
      ['2027-07-30', '2027-07-31', '2027-08-01'],
    ],
    [
      'weekly defaults to the weekday of startDate',
      '2027-07-13',
      { frequency: 'weekly', untilDate: '2027-07-26' },
      ['2027-07-13', '2027-07-20'],
    ],
    [
      'weekly uses only the chosen weekdays',
      '2027-07-13',
      { frequency: 'weekly', weekdays: [6, 3], untilDate: '2027-07-21' },
      ['2027-07-14', '2027-07-17', '2027-07-21'],
    ],
    [
      'biweekly keeps a Saturday with its Sunday',
      '2027-07-10',
      { frequency: 'biweekly', weekdays: [0, 6], untilDate: '2027-07-31' },
      ['2027-07-10', '2027-07-11', '2027-07-24', '2027-07-25'],
    ],
    [
      'monthly repeats the second Tuesday',
      '2027-07-13',
      { frequency: 'monthly', untilDate: '2027-09-30' },
      ['2027-07-13', '2027-08-10', '2027-09-14'],
    ],
    [
      'monthly treats a fifth Friday as the last',
      '2027-07-30',
      { frequency: 'monthly', untilDate: '2027-09-30' },
      ['2027-07-30', '2027-08-27', '2027-09-24'],
    ],
    [
      'monthlyMode ordinal repeats the fourth Friday',
      '2027-09-24',
      { frequency: 'monthly', untilDate: '2027-10-31' },
      ['2027-09-24', '2027-10-22'],
    ],
    [
      'monthlyMode last repeats the last Friday',
      '2027-09-24',
      { frequency: 'monthly', monthlyMode: 'last', untilDate: '2027-10-31' },
      ['2027-09-24', '2027-10-29'],
    ],
    [
      'skippedDates are omitted',
      '2027-07-13',
      { frequency: 'weekly', untilDate: '2027-07-27', skippedDates: ['2027-07-13'] },
      ['2027-07-20', '2027-07-27'],
    ],
  ])('%s', (_name, startDate, rule, expected) => {
    expect(listOccurrenceDates(startDate, buildRecurrence(rule))).toEqual(expected)
  })
})

test.each([
  ['Daily', ['2027-07-13', '2027-07-14', '2027-07-15']],
  ['Tuesdays', ['2027-07-13', '2027-07-20', '2027-08-03']],
  ['Wednesdays, Saturdays', ['2027-07-17', '2027-07-21', '2027-07-24']],
  ['Every other Tuesday', ['2027-07-13', '2027-07-27', '2027-08-10']],
  ['Last Fridays', ['2027-08-27', '2027-09-24', '2027-10-29']],
])('inferRecurrence recognizes %p', (expected, dates) => {
  expect(formatRecurrence(dates[0], inferRecurrence(dates))).toBe(expected)
})
