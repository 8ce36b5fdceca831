import { getEditHref } from './reviewItem'

it.each([
  ['event', '/editor/events/event-id'],
  ['sourceUpdate', '/editor/events/event-id'],
  ['series', '/editor/series/item-id'],
  ['weekend', '/editor/weekends/weekend-id'],
])('edits an item of kind %s at %s', (kind, expected) => {
  const item = { kind, id: 'item-id', event: { id: 'event-id' }, weekend: { id: 'weekend-id' } }

  expect(getEditHref(item)).toBe(expected)
})
