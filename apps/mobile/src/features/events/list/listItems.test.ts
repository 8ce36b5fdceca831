import { buildMultiDayEvent, buildOvernightEvent } from '@tests/eventFactories'
import { buildEvent, buildWeekend } from '@tests/factories'

import { buildDayItems, buildOvernightItems, getItemKey, listHeaderIndices } from './listItems'

/** Consecutive days from 2027-08-11. */
function buildDays(...eventLists) {
  return eventLists.map((events, index) => ({ date: `2027-08-${11 + index}`, events }))
}

function listTypes(items) {
  return items.map(({ type }) => type)
}

describe('buildDayItems', () => {
  it('inserts the sponsor after the first day that has events', () => {
    const items = buildDayItems(buildDays([buildEvent()], [buildEvent()]), [])

    expect(listTypes(items)).toEqual(['dayHeader', 'event', 'sponsor', 'dayHeader', 'event'])
  })

  it('adds an emptyDay item for the selected day only', () => {
    const items = buildDayItems(buildDays([], [], [buildEvent()]), [])

    expect(listTypes(items)).toEqual(['emptyDay', 'dayHeader', 'event', 'sponsor'])
  })

  it('inserts a weekend item before the events of each of its days', () => {
    const weekend = buildWeekend({ id: 'fair', startDate: '2027-08-12', endDate: '2027-08-13' })

    const items = buildDayItems(buildDays([], [], [buildEvent({ id: 'concert' })], []), [weekend])

    expect(items.map(getItemKey)).toEqual([
      'emptyDay',
      '2027-08-12',
      '2027-08-12/fair',
      '2027-08-13',
      '2027-08-13/fair',
      '2027-08-13/concert',
      'sponsor',
    ])
  })

  it('does not count a weekend as an event', () => {
    const items = buildDayItems(buildDays([]), [buildWeekend({ startDate: '2027-08-11' })])

    expect(items).toMatchObject([
      { eventCount: 0 },
      { type: 'weekend' },
      { type: 'emptyDay', hasWeekend: true },
    ])
  })
})

describe('buildOvernightItems', () => {
  const HALF_PAST_MIDNIGHT = Date.parse('2027-07-11T00:30:00-04:00')

  it('lists an event that is in progress', () => {
    const day = { date: '2027-07-10', events: [buildOvernightEvent()] }

    expect(listTypes(buildOvernightItems(day, HALF_PAST_MIDNIGHT))).toEqual([
      'overnightHeader',
      'event',
    ])
  })

  it.each([
    ['ends at the current time', buildOvernightEvent({ endsAt: '2027-07-11T00:30:00-04:00' })],
    ['has no end time', buildOvernightEvent({ endsAt: null })],
    ['is canceled', buildOvernightEvent({ scheduleStatus: 'canceled' })],
    ['is also listed today', buildMultiDayEvent({ startsAt: '2027-07-10T00:00:00-04:00' })],
  ])('omits an event that %s', (_description, event) => {
    expect(
      buildOvernightItems({ date: '2027-07-10', events: [event] }, HALF_PAST_MIDNIGHT),
    ).toEqual([])
  })
})

it('returns the index of each header', () => {
  const items = buildDayItems(buildDays([buildEvent(), buildEvent()], [buildEvent()]), [])

  expect(listHeaderIndices(items)).toEqual([0, 4])
})
