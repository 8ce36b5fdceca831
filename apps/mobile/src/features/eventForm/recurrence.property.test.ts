import fc from 'fast-check'

import { inferRecurrence, listOccurrenceDates, NO_RECURRENCE } from './recurrence'

fc.configureGlobal({ seed: 20270314 })

const DAY_MS = 86_400_000

/** UTC arithmetic, which is independent of the code under test and has no DST. */
const toDate = (dayIndex) => new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10)

// Every series starts before DST does (March 14) and ends after it (November 7).
const startDateArbitrary = fc.integer({ min: 0, max: 71 }).map(toDate)
const untilDateArbitrary = fc.integer({ min: 325, max: 364 }).map(toDate)

test.each([
  ['daily', 1],
  ['weekly', 7],
  ['biweekly', 14],
])('%s dates are %i days apart across both DST transitions', (frequency, expectedInterval) => {
  fc.assert(
    fc.property(startDateArbitrary, untilDateArbitrary, (startDate, untilDate) => {
      const dates = listOccurrenceDates(startDate, { ...NO_RECURRENCE, frequency, untilDate })

      const intervals = dates
        .slice(1)
        .map((date, index) => (Date.parse(date) - Date.parse(dates[index])) / DAY_MS)
      expect(new Set(intervals)).toEqual(new Set([expectedInterval]))
    }),
  )
})

test('a monthly rule yields one date in each month, on the weekday of startDate', () => {
  const januaryDateArbitrary = fc.integer({ min: 0, max: 30 }).map(toDate)
  fc.assert(
    fc.property(
      januaryDateArbitrary,
      fc.constantFrom('ordinal', 'last'),
      (startDate, monthlyMode) => {
        const rule = {
          ...NO_RECURRENCE,
          frequency: 'monthly',
          monthlyMode,
          untilDate: '2027-12-31',
        }

        const dates = listOccurrenceDates(startDate, rule).map((date) => new Date(date))

        expect(dates.map((date) => [date.getUTCMonth(), date.getUTCDay()])).toEqual(
          Array.from({ length: 12 }, (_, month) => [month, new Date(startDate).getUTCDay()]),
        )
      },
    ),
  )
})

test('the rule inferred from any set of dates yields exactly those dates', () => {
  const datesArbitrary = fc
    .uniqueArray(fc.integer({ min: 0, max: 364 }), { minLength: 1 })
    .map((dayIndexes) => dayIndexes.map(toDate).sort())
  fc.assert(
    fc.property(datesArbitrary, (dates) => {
      expect(listOccurrenceDates(dates[0], inferRecurrence(dates))).toEqual(dates)
    }),
    { numRuns: 40 },
  )
})
