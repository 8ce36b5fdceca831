import type { PublicVenue } from '@/api/generated/types.gen'
import { toSearchWords } from '@/domain/searchWords'
import type { Town } from '@/domain/towns'

const MAX_SUGGESTION_COUNT = 4

/** Returns venues in whose names each word of `query` begins a word, with those in `town` first. */
export function suggestVenues(
  venues: PublicVenue[],
  query: string,
  town: Town | null,
): PublicVenue[] {
  const queryWords = toSearchWords(query)
  if (queryWords.length === 0) return []
  return venues
    .filter((venue) => {
      const venueWords = [venue.name, ...venue.aliases].flatMap(toSearchWords)
      return queryWords.every((prefix) => venueWords.some((word) => word.startsWith(prefix)))
    })
    .sort((a, b) => Number(b.town === town) - Number(a.town === town))
    .slice(0, MAX_SUGGESTION_COUNT)
}
