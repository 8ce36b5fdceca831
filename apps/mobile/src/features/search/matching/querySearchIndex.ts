import { toSearchWords } from '@/domain/searchWords'

import { concatenateLists } from './concatenateLists'
import { completeAlias, findLocality, type Locality } from './localities'
import { createEntryPredicate, type SearchClock, type SearchFilter } from './searchFilters'
import type { IndexEntry, SearchIndex, SearchResult } from './searchIndex'
import { parseTextQuery, rankEntry, RANKS, type TextQuery } from './textQuery'

/** The order of the sections whose best matches have the same rank. */
const SECTION_KINDS = ['weekend', 'event', 'guide'] as const

export interface SearchQuery {
  text: string
  filters: SearchFilter[]
}

export interface SearchSection {
  kind: SearchResult['kind']
  /** By rank, then by date. */
  results: SearchResult[]
  bestRank: number
}

export interface SearchResponse {
  /** The sections that have results, by `bestRank`. */
  sections: SearchSection[]
  /** The town or village that the query names. */
  locality: Locality | undefined
}

interface Match {
  result: SearchResult
  rank: number
}

export function querySearchIndex(
  { entriesByKind, localities }: SearchIndex,
  { text, filters }: SearchQuery,
  clock: SearchClock,
): SearchResponse {
  const isEligible = createEntryPredicate(filters, clock)

  function searchWords(words: string[], predicate = isEligible): SearchResponse {
    const textQuery = parseTextQuery(words, localities)
    const sections = SECTION_KINDS.map((kind) =>
      buildSection(kind, groupMatchesByRank(entriesByKind[kind], predicate, textQuery)),
    )
      .filter(({ results }) => results.length > 0)
      .sort((a, b) => a.bestRank - b.bestRank)
    return { sections, locality: textQuery.locality }
  }

  const words = toSearchWords(text)
  if (words.length === 0 && filters.length === 0) return { sections: [], locality: undefined }
  const response = searchWords(words)
  if (response.sections.length > 0 || response.locality) return response
  // Completion is only a fallback, so that "lobster" is not read as Lobsterville if it has matches.
  const completedWords = completeAlias(localities, words)
  if (!completedWords) return response
  const town = findLocality(localities, completedWords)?.town
  return searchWords(completedWords, (entry) => entry.town === town && isEligible(entry))
}

/**
 * Grouping instead of sorting keeps the cost linear. A series matches once: with its next date that
 * is going ahead, or else with its next date.
 */
function groupMatchesByRank(
  entries: IndexEntry[],
  isEligible: (entry: IndexEntry) => boolean,
  textQuery: TextQuery,
): SearchResult[][] {
  const resultsByRank = Object.values(RANKS).map((): SearchResult[] => [])
  const matchesBySeriesId = new Map<string, Match>()
  for (const entry of entries) {
    const rank = rankEntry(entry, textQuery)
    if (rank === null || !isEligible(entry)) continue
    const { result } = entry
    const seriesId = result.kind === 'event' ? result.record.seriesId : null
    const earlierMatch = seriesId === null ? undefined : matchesBySeriesId.get(seriesId)
    if (earlierMatch && (isScheduled(earlierMatch.result) || !isScheduled(result))) continue

    resultsByRank[rank]?.push(result)
    if (seriesId !== null) matchesBySeriesId.set(seriesId, { result, rank })
    if (earlierMatch) {
      const results = resultsByRank[earlierMatch.rank]
      results?.splice(results.lastIndexOf(earlierMatch.result), 1)
    }
  }
  return resultsByRank
}

function buildSection(kind: SearchResult['kind'], resultsByRank: SearchResult[][]): SearchSection {
  return {
    kind,
    results: concatenateLists(resultsByRank),
    bestRank: resultsByRank.findIndex((results) => results.length > 0),
  }
}

function isScheduled(result: SearchResult): boolean {
  return result.kind === 'event' && result.record.scheduleStatus === 'scheduled'
}
