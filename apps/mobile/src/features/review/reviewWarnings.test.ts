import {
  buildEventItem,
  buildSeriesItem,
  buildSourceUpdateItem,
  buildWeekendItem,
} from '@tests/reviewFactories'

import { listWarnings } from './reviewWarnings'

it('returns no warning for an ordinary submission', () => {
  expect(listWarnings(buildEventItem())).toEqual([])
})

it.each([
  [
    'Looks like “Band Night”, already listed',
    buildEventItem({}, { possibleDuplicate: { title: 'Band Night' } }),
  ],
  ['Unknown place. Check the town.', buildEventItem({}, { isLocationUnmatched: true })],
  ['Projected dates. Please check.', buildWeekendItem({ hasProjectedDates: true })],
  [
    'Canceled at its source.\nApproving marks it Canceled.',
    buildSourceUpdateItem({}, { change: 'canceled' }),
  ],
  [
    'No longer in its source.\nApproving marks it Canceled.',
    buildSourceUpdateItem({}, { change: 'removed' }),
  ],
  [
    '1 date differs from the rest',
    buildSeriesItem({ occurrenceDates: ['2027-07-13', '2027-07-20'], exceptions: [{}] }),
  ],
])('returns the warning %j', (message, item) => {
  expect(listWarnings(item)).toMatchObject([{ message }])
})
