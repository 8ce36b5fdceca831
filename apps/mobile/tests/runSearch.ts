import { querySearchIndex } from '@/features/search/matching/querySearchIndex'
import { buildSearchIndex } from '@/features/search/matching/searchIndex'

/** `content` has `events` in date order, `weekends`, `guides` and `townAliases`. The default `time` is a Saturday. */
export function runSearch(
  { events = [], ...content },
  { text = '', filters = [], time = '2027-07-10T10:00:00-04:00' },
) {
  const index = buildSearchIndex({ calendar: [{ month: '2027-07', events }], ...content })
  const clock = { now: Date.parse(time), today: time.slice(0, 10) }
  const { sections } = querySearchIndex(index, { text, filters }, clock)
  return sections.flatMap(({ results }) => results.map(({ record }) => record))
}
