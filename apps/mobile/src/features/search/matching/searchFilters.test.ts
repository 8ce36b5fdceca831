import { buildEvent, buildGuide, buildWeekend } from '@tests/factories'
import { runSearch } from '@tests/runSearch'

/** `start` and `end` have the form "10T19:00", in July 2027. */
function buildJulyEvent(start, end, overrides) {
  const toTimestamp = (dayAndTime) => dayAndTime && `2027-07-${dayAndTime}:00-04:00`
  return buildEvent({ startsAt: toTimestamp(start), endsAt: toTimestamp(end), ...overrides })
}

describe('past records, on July 10 at 10:00', () => {
  it.each([
    ['09T19:00', null, 0],
    ['10T08:00', '10T10:00', 0],
    ['10T08:00', '10T10:01', 1],
    ['10T08:00', null, 1],
  ])('an event from %s to %s gives %d results', (start, end, expectedCount) => {
    const events = [buildJulyEvent(start, end)]

    expect(runSearch({ events }, { text: 'concert' })).toHaveLength(expectedCount)
  })

  it('leaves out a weekend that has ended', () => {
    const weekends = [buildWeekend({ startDate: '2027-07-08', endDate: '2027-07-09' })]

    expect(runSearch({ weekends }, { text: 'fair' })).toEqual([])
  })
})

describe('tonight', () => {
  const filters = ['tonight']

  it.each([
    ['10T17:00', null, 1],
    ['10T16:00', '10T20:00', 1],
    ['10T16:00', '11T01:00', 1],
    ['10T12:00', '10T18:00', 0],
    ['10T14:00', null, 0],
    ['11T19:00', null, 0],
  ])('an event from %s to %s gives %d results', (start, end, expectedCount) => {
    expect(runSearch({ events: [buildJulyEvent(start, end)] }, { filters })).toHaveLength(
      expectedCount,
    )
  })

  it('leaves out an all-day event', () => {
    const events = [buildJulyEvent('10T00:00', '11T00:00', { allDay: true })]

    expect(runSearch({ events }, { filters })).toEqual([])
  })

  it('keeps an event that is still running after midnight', () => {
    const events = [buildJulyEvent('10T21:00', '11T01:00')]

    expect(runSearch({ events }, { filters, time: '2027-07-11T00:30:00-04:00' })).toEqual(events)
  })
})

describe('thisWeekend', () => {
  const filters = ['thisWeekend']

  it.each([
    ['Thursday', '08', ['2027-07-09', '2027-07-11']],
    ['Sunday', '11', ['2027-07-11']],
    ['Monday', '12', ['2027-07-16']],
  ])('on %s, July %s, finds the events of %j', (_weekday, day, expectedDates) => {
    const events = ['08', '09', '11', '12', '16'].map((eventDay) =>
      buildJulyEvent(`${eventDay}T19:00`, null),
    )

    const results = runSearch({ events }, { filters, time: `2027-07-${day}T10:00:00-04:00` })

    expect(results.map(({ firstDate }) => firstDate)).toEqual(expectedDates)
  })

  it('includes a big weekend that overlaps it, but no guide', () => {
    const weekends = [buildWeekend({ startDate: '2027-07-11', endDate: '2027-07-14' })]

    expect(runSearch({ weekends, guides: [buildGuide()] }, { filters })).toEqual(weekends)
  })
})

describe('free', () => {
  it('leaves out a price that is free for some', () => {
    const events = ['$25, under 12 free', 'Free', null].map((priceText) =>
      buildEvent({ priceText }),
    )

    expect(runSearch({ events }, { filters: ['free'] })).toMatchObject([{ priceText: 'Free' }])
  })

  it('combines with another filter and with text', () => {
    const events = [
      buildJulyEvent('10T19:00', null, { title: 'Jazz Trio', priceText: 'Free' }),
      buildJulyEvent('10T19:00', null, { title: 'Jazz Gala', priceText: '$90' }),
      buildJulyEvent('10T19:00', null, { title: 'Open Mic', priceText: 'Free' }),
      buildJulyEvent('11T19:00', null, { title: 'Sunday Jazz', priceText: 'Free' }),
    ]

    expect(runSearch({ events }, { text: 'jazz', filters: ['free', 'tonight'] })).toMatchObject([
      { title: 'Jazz Trio' },
    ])
  })
})
