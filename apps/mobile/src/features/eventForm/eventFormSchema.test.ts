import { getFieldErrors } from '@tests/fieldErrors'
import { buildFormValues, buildRecurrence } from '@tests/submissionFactories'

import { createEventFormSchema } from './eventFormSchema'

const DATE_WINDOW = { minDate: '2027-03-01', maxDate: '2027-12-31' }

const validateValues = (overrides, dateWindow = DATE_WINDOW) =>
  getFieldErrors(createEventFormSchema(dateWindow), buildFormValues(overrides))

test.each([
  { startDate: '2027-03-01' },
  { startDate: '2027-12-31', endDate: '2028-01-01', endTime: '01:00' },
  { allDay: true, startTime: '' },
])('accepts %j', (overrides) => {
  expect(validateValues(overrides)).toEqual({})
})

test.each([
  [{ startDate: '' }, { startDate: 'Choose a date.' }],
  [{ startDate: '2027-02-28' }, { startDate: 'Choose today or a later date.' }],
  [{ startDate: '2028-01-01' }, { startDate: 'Choose a date on or before Dec 31, 2027.' }],
  [{ startTime: '' }, { startTime: 'Choose a start time, or turn on All day.' }],
  [{ endTime: '10:30' }, { endTime: 'The end time must be after the start time.' }],
  [{ endDate: '2027-07-14' }, { endTime: 'Choose an end time for the last day.' }],
  [{ endDate: '2027-07-12' }, { endDate: 'The end date can’t be before the start.' }],
  [{ town: null }, { town: 'Choose a town.' }],
  [{ place: ' ' }, { place: 'Enter a place.' }],
])('rejects %j', (overrides, expected) => {
  expect(validateValues(overrides)).toEqual(expected)
})

test.each([{ place: 'Grange Hall' }, { town: 'aquinnah' }, { address: '1 State Rd' }])(
  'rejects a pin after the change %p',
  (change) => {
    const location = { town: 'chilmark', place: 'Library', address: '' }
    const pin = { ...location, lat: 41.34, lng: -70.74 }

    expect(validateValues({ ...location, pin, ...change })).toEqual({
      pin: 'Keep the pin or remove it.',
    })
  },
)

test('reports date errors together with text errors', () => {
  expect(validateValues({ title: '', startDate: '' })).toEqual({
    title: 'Enter a title.',
    startDate: 'Choose a date.',
  })
})

test('rejects a time that DST skips', () => {
  expect(validateValues({ startDate: '2027-03-14', startTime: '02:30' })).toEqual({
    startTime: 'Clocks skip from 2 to 3 AM that night. Choose another time.',
  })
})

test('accepts a past date when the window has no minDate', () => {
  expect(validateValues({ startDate: '2026-07-04' }, { maxDate: '2027-12-31' })).toEqual({})
})

test.each([
  [{ untilDate: '' }, 'Choose a date.'],
  [{ untilDate: '2027-07-12' }, 'The last date can’t be before the first.'],
  [{ untilDate: '2028-01-04' }, 'Choose a date on or before Dec 31, 2027.'],
  [{ untilDate: '2027-07-14', skippedDates: ['2027-07-13'] }, 'Keep at least one date.'],
])('rejects a weekly rule with %j', (rule, expected) => {
  const recurrence = buildRecurrence({ frequency: 'weekly', ...rule })

  expect(validateValues({ recurrence })).toEqual({ 'recurrence.untilDate': expected })
})

test('rejects more dates than the API allows', () => {
  const recurrence = buildRecurrence({ frequency: 'daily', untilDate: '2028-07-13' })

  expect(validateValues({ recurrence }, { maxDate: '2028-12-31' })).toEqual({
    'recurrence.untilDate': 'An event can repeat on up to 366 dates.',
  })
})

test('rejects an endDate after the start of the next occurrence', () => {
  const recurrence = buildRecurrence({ frequency: 'weekly', untilDate: '2027-08-31' })

  expect(validateValues({ recurrence, endDate: '2027-08-31', endTime: '11:00' })).toEqual({
    endDate: 'The event must end before it repeats.',
  })
})
