import { buildEventSnapshot, buildWeekendSnapshot } from '@tests/snapshotFactories'

import { formatListingText } from './shareText'

function listLines(snapshot) {
  return formatListingText(snapshot, 'https://tidings.example').split('\n')
}

it('puts the title, island time, place and link of an event on separate lines', () => {
  const snapshot = buildEventSnapshot({
    id: 'a1',
    startsAt: '2027-07-10T19:30:00-04:00',
    endsAt: '2027-07-10T21:30:00-04:00',
  })

  expect(listLines(snapshot)).toEqual([
    'Harbor Band Concert',
    'Sat, Jul 10 · 7:30 – 9:30 PM ET',
    'Old Whaling Church, Edgartown',
    'https://tidings.example/share/events/a1',
  ])
})

it('omits the time and location of a weekend without a town', () => {
  expect(listLines(buildWeekendSnapshot({ id: 'b2', town: null }))).toEqual([
    'Agricultural Fair',
    'Thu, Aug 12 – Sun, Aug 15',
    'https://tidings.example/share/weekends/b2',
  ])
})

it('starts with the status of a canceled event', () => {
  const [firstLine] = listLines(buildEventSnapshot({ scheduleStatus: 'canceled' }))

  expect(firstLine).toBe('Canceled: Harbor Band Concert')
})
