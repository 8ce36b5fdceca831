import { applyLineBreakRules } from './lineBreaks'

it.each([
  ['inside a time', 'Ends at 7:00 PM', 'Ends at 7:00\u00A0PM'],
  ['before a time zone', '7:00 PM ET', '7:00\u00A0PM\u00A0ET'],
  ['inside a date', 'Through Oct 16', 'Through Oct\u00A016'],
  ['after the second weekday of a range', 'Today – Sun, Aug 15', 'Today – Sun,\u00A0Aug\u00A015'],
  ['beside a separator', 'Grange Hall · West Tisbury', 'Grange Hall\u00A0·\u00A0West Tisbury'],
])('prevents a line break %s', (_name, text, expected) => {
  expect(applyLineBreakRules(text, false)).toBe(expected)
})

it('replaces a separator with a line break under large text', () => {
  expect(applyLineBreakRules('Grange Hall · West Tisbury', true)).toBe('Grange Hall\nWest Tisbury')
})
