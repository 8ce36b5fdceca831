import { buildWeekend } from '@tests/factories'
import { getFieldErrors } from '@tests/fieldErrors'
import { buildFormValues } from '@tests/submissionFactories'

import { createWeekendFormSchema } from './weekendFormSchema'
import { toWeekendContent, toWeekendFormValues } from './weekendFormValues'

const schema = createWeekendFormSchema({ minDate: '2027-07-10', maxDate: '2027-12-31' })

test('round-trips a weekend', () => {
  const weekend = buildWeekend({ town: null })

  expect(weekend).toMatchObject(toWeekendContent(toWeekendFormValues(weekend)))
})

test.each([
  ['2027-07-10', '2027-07-11', {}],
  ['2027-12-31', '2028-01-02', {}],
  ['2027-07-09', '2027-07-11', { startDate: 'Choose today or a later date.' }],
  ['2028-01-01', '2028-01-02', { startDate: 'Choose a date on or before Dec 31, 2027.' }],
  ['2027-08-12', '2027-08-11', { endDate: 'The last day can’t be before the first day.' }],
])('the range %s to %s has the errors %j', (startDate, endDate, expected) => {
  expect(getFieldErrors(schema, buildFormValues({ startDate, endDate }))).toEqual(expected)
})
