import { buildEventCalendar } from '@tests/eventFactories'
import { buildEvent } from '@tests/factories'

import { findNextEventDate, listNearbyTowns } from './emptyDaySuggestions'

const DATE = '2027-07-10'
const CHILMARK_FILTER = { town: 'chilmark', category: null }

describe('listNearbyTowns', () => {
  it('returns the three nearest towns that have events', () => {
    const towns = ['oakBluffs', 'edgartown', 'vineyardHaven', 'westTisbury', 'edgartown']
    const calendar = buildEventCalendar(towns.map((town) => buildEvent({ town })))

    expect(listNearbyTowns(calendar, DATE, CHILMARK_FILTER)).toEqual([
      { town: 'westTisbury', eventCount: 1 },
      { town: 'vineyardHaven', eventCount: 1 },
      { town: 'edgartown', eventCount: 2 },
    ])
  })

  it('counts only events of the selected category', () => {
    const calendar = buildEventCalendar([buildEvent({ category: 'kids' }), buildEvent()])

    expect(listNearbyTowns(calendar, DATE, { town: 'chilmark', category: 'kids' })).toEqual([
      { town: 'edgartown', eventCount: 1 },
    ])
  })

  it.each(['canceled', 'postponed'])('does not count %s events', (scheduleStatus) => {
    const calendar = buildEventCalendar([buildEvent({ scheduleStatus })])

    expect(listNearbyTowns(calendar, DATE, CHILMARK_FILTER)).toEqual([])
  })
})

describe('findNextEventDate', () => {
  const calendar = buildEventCalendar([
    buildEvent({ startsAt: '2027-07-13T19:00:00-04:00' }),
    buildEvent({ startsAt: '2027-08-02T10:00:00-04:00', category: 'kids' }),
  ])

  it('considers every town', () => {
    expect(findNextEventDate(calendar, DATE, CHILMARK_FILTER)).toBe('2027-07-13')
  })

  it('skips days without the selected category', () => {
    expect(findNextEventDate(calendar, DATE, { town: null, category: 'kids' })).toBe('2027-08-02')
  })

  it('returns undefined on the date of the last event', () => {
    expect(findNextEventDate(calendar, '2027-08-02', CHILMARK_FILTER)).toBeUndefined()
  })
})
