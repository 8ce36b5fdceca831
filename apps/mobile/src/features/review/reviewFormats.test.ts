import {
  buildEventItem,
  buildSeriesItem,
  buildSourceUpdateItem,
  buildWeekendItem,
} from '@tests/reviewFactories'

import {
  formatAge,
  formatOrigin,
  formatQueueSummary,
  formatSelectionSummary,
  listScheduleParts,
} from './reviewFormats'

const TODAY = '2027-07-10'

it.each([
  ['Submitted event', buildEventItem()],
  ['Draft event', buildEventItem({}, { source: 'editor' })],
  ['Imported from july.csv', buildEventItem({}, { source: 'import', sourceName: 'july.csv' })],
  ['Big weekend', buildWeekendItem()],
  ['Update from Grange Hall', buildSourceUpdateItem()],
])('formats the origin "%s"', (expected, item) => {
  expect(formatOrigin(item)).toBe(expected)
})

it.each([
  [['Sat, Jul 10', '7:00 PM'], buildEventItem()],
  [['Sat, Jan 1', '7:00 PM', '2028'], buildEventItem({ startsAt: '2028-01-01T19:00:00-05:00' })],
  [['Thu, Aug 12 – Sun, Aug 15'], buildWeekendItem()],
  [
    ['Tuesdays, 10:30 AM', '2 dates from Jul 13'],
    buildSeriesItem({ occurrenceDates: ['2027-07-13', '2027-07-20'] }),
  ],
  [
    ['10:30 AM', '2 dates from Jul 13'],
    buildSeriesItem({ occurrenceDates: ['2027-07-13', '2027-07-14'] }),
  ],
])('lists the schedule parts %j', (expected, item) => {
  expect(listScheduleParts(item, TODAY)).toEqual(expected)
})

it.each([
  ['2027-07-10T00:05:00-04:00', 'Today'],
  ['2027-07-09T23:55:00-04:00', 'Yesterday'],
  ['2027-07-08T09:00:00-04:00', '2 days ago'],
])('formats createdAt %s as "%s"', (createdAt, expected) => {
  expect(formatAge(buildEventItem({}, { createdAt }), TODAY)).toBe(expected)
})

it('counts the items that start from today through the seventh day', () => {
  const dates = ['2027-07-09', '2027-07-10', '2027-07-17', '2027-07-18']
  const items = dates.map((date) => buildEventItem({ startsAt: `${date}T19:00:00-04:00` }))

  expect(formatQueueSummary(items, TODAY)).toBe('4 waiting, 2 of them within a week')
})

it.each([
  [1, '1 waiting, within a week'],
  [3, '3 waiting, all within a week'],
])('does not repeat a count of %i when every item starts within a week', (length, expected) => {
  const items = Array.from({ length }, () => buildEventItem())

  expect(formatQueueSummary(items, TODAY)).toBe(expected)
})

it('counts the selected items that have warnings', () => {
  const items = [buildEventItem(), buildEventItem({}, { isLocationUnmatched: true })]

  expect(formatSelectionSummary(items)).toBe('2 selected, 1 with a warning')
})
