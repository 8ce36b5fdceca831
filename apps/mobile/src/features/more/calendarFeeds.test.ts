import { buildCalendarFeed } from './calendarFeeds'

it.each([
  [null, null, '/calendar.ics', 'Everything on the island'],
  ['chilmark', null, '/calendar.ics?town=chilmark', 'Everything in Chilmark'],
  [null, 'kids', '/calendar.ics?category=kids', 'Kids’ events on the island'],
  ['oakBluffs', 'art', '/calendar.ics?town=oakBluffs&category=art', 'Art in Oak Bluffs'],
])('builds the events feed for town=%s and category=%s', (town, category, path, title) => {
  expect(buildCalendarFeed({ content: 'events', town, category })).toMatchObject({ path, title })
})

it('ignores the event filters for the weekends feed', () => {
  const feed = buildCalendarFeed({ content: 'weekends', town: 'chilmark', category: 'kids' })

  expect(feed.path).toBe('/weekends.ics')
})
