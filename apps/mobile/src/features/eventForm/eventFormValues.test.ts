import { buildEvent } from '@tests/factories'
import { buildFormValues } from '@tests/submissionFactories'

import { toEventContent, toEventFormValues } from './eventFormValues'

const PINNED_EVENT = buildEvent({ address: '89 Main St', lat: 41.3907, lng: -70.5158 })

test.each([
  ['no optional field', {}],
  [
    'every optional field',
    {
      ...PINNED_EVENT,
      endsAt: '2027-07-10T21:00:00-04:00',
      priceText: '$15',
      url: 'http://example.com/?day=1&copy=2',
      phone: '508-555-0142',
      description: 'Café Night\nKids’ Edition',
    },
  ],
  ['an end at midnight', { endsAt: '2027-07-11T00:00:00-04:00' }],
  ['seconds in a timestamp', { endsAt: '2027-07-10T23:59:59-04:00' }],
  [
    'one whole day',
    { allDay: true, startsAt: '2027-03-14T00:00:00-05:00', endsAt: '2027-03-15T00:00:00-04:00' },
  ],
  [
    'several whole days',
    { allDay: true, startsAt: '2027-08-19T00:00:00-04:00', endsAt: '2027-08-23T00:00:00-04:00' },
  ],
  [
    'times in the repeated DST hour',
    { startsAt: '2027-11-07T01:30:00-04:00', endsAt: '2027-11-07T01:15:00-05:00' },
  ],
])('round-trips an event with %s', (_name, overrides) => {
  const event = buildEvent(overrides)

  expect(event).toMatchObject(toEventContent(toEventFormValues(event)))
})

test('uses the UTC offset of the event date, not of today', () => {
  const content = toEventContent(buildFormValues({ startDate: '2027-12-07' }))

  expect(content.startsAt).toBe('2027-12-07T10:30:00-05:00')
})

test('an all-day event spans island midnights, whatever times were picked', () => {
  const content = toEventContent(
    buildFormValues({ allDay: true, endDate: '2027-07-15', endTime: '09:00' }),
  )

  expect(content).toMatchObject({
    startsAt: '2027-07-13T00:00:00-04:00',
    endsAt: '2027-07-16T00:00:00-04:00',
  })
})
