import { formatCount } from './textFormats'

it.each([
  [0, '0 events'],
  [1, '1 event'],
  [1240, '1,240 events'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'event')).toBe(expected)
})
