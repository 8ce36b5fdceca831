import { buildVenue } from '@tests/factories'

import { suggestVenues } from './suggestVenues'

const VENUES = [
  buildVenue({ name: 'Agricultural Hall', aliases: ['Fairgrounds'] }),
  buildVenue({ name: 'Fishermen’s Café' }),
  buildVenue({ name: 'Old Town Hall', town: 'aquinnah' }),
]

const listNames = (query, town = null) => suggestVenues(VENUES, query, town).map(({ name }) => name)

test.each([
  ['word prefixes', 'ag hall', ['Agricultural Hall']],
  ['an alias', 'fair', ['Agricultural Hall']],
  ['text without accents or apostrophes', 'fishermens cafe', ['Fishermen’s Café']],
  ['nothing for a blank query', ' ', []],
])('matches %s', (_name, query, expected) => {
  expect(listNames(query)).toEqual(expected)
})

test('lists the venues of the selected town first', () => {
  expect(listNames('hall', 'aquinnah')).toEqual(['Old Town Hall', 'Agricultural Hall'])
})
