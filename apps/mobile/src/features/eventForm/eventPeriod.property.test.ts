import { buildFormValues } from '@tests/submissionFactories'
import fc from 'fast-check'

import { toEventPeriod, toPeriodValues } from './eventPeriod'

fc.configureGlobal({ seed: 20270314 })

const ISLAND_CLOCK = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'short',
})

const toTime = (minuteIndex) => new Date(minuteIndex * 60_000).toISOString().slice(11, 16)

// One date in standard time and one in daylight saving time.
const startDateArbitrary = fc.constantFrom('2027-01-15', '2027-07-15')
const timeArbitrary = fc
  .integer({ min: 0, max: 1439 })
  .map(toTime)
  .filter((time) => !time.startsWith('02'))

test('an event moved to a date around a DST transition keeps its island wall-clock time', () => {
  const dateArbitrary = fc.constantFrom(
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
    '2027-11-06',
    '2027-11-07',
    '2027-11-08',
  )
  fc.assert(
    fc.property(
      startDateArbitrary,
      dateArbitrary,
      timeArbitrary,
      (startDate, nextDate, startTime) => {
        const loadedValues = toPeriodValues(
          toEventPeriod(buildFormValues({ startDate, startTime })),
        )

        const { startsAt } = toEventPeriod({ ...loadedValues, startDate: nextDate })

        expect(ISLAND_CLOCK.format(new Date(startsAt))).toBe(`${nextDate} ${startTime}`)
      },
    ),
    { numRuns: 500 },
  )
})
