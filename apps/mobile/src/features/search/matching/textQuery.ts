import type { Town } from '@/domain/towns'

import { findLocality, type Locality } from './localities'
import type { IndexEntry } from './searchIndex'
import { createSearchTerm, findMatchOffset, type SearchTerm } from './searchText'

const STOP_WORDS = new Set(['and', 'at', 'in', 'the'])

/** Where an entry matched. A lower rank is listed first. */
export const RANKS = { title: 0, summary: 1, town: 2, body: 3 }

export interface TextQuery {
  terms: SearchTerm[]
  /** For each town that the query names, the terms that its entries must still match. */
  remainingTermsByTown: Partial<Record<Town, SearchTerm[]>>
  /** The town or village that the query names in full. */
  locality: Locality | undefined
  /** The town whose own name is the whole query. */
  exactTown: Town | undefined
}

export function parseTextQuery(words: string[], localities: Locality[]): TextQuery {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word))
  const requiredWords = [...new Set(contentWords.length > 0 ? contentWords : words)]
  const locality = findLocality(localities, words)
  const candidates = locality ? [locality] : localities.filter(({ isAlias }) => !isAlias)

  const remainingTermsByTown: TextQuery['remainingTermsByTown'] = {}
  for (const { town, words: nameWords } of candidates) {
    const remainingWords = requiredWords.filter(
      (word) => !nameWords.some((nameWord) => nameWord.startsWith(word)),
    )
    if (remainingWords.length < requiredWords.length) {
      remainingTermsByTown[town] = remainingWords.map(createSearchTerm)
    }
  }
  const isTownName = locality?.isAlias === false && locality.words.length === requiredWords.length
  const exactTown = isTownName ? locality.town : undefined
  return { terms: requiredWords.map(createSearchTerm), remainingTermsByTown, locality, exactTown }
}

/** Returns one of `RANKS`, or null if the entry does not match. */
export function rankEntry({ text, town }: IndexEntry, query: TextQuery): number | null {
  // One rank for the whole town keeps its entries in date order.
  if (town === query.exactTown) return RANKS.title
  const offset = findMatchOffset(text, query.terms)
  if (offset !== -1 && offset < text.titleEndOffset) return RANKS.title
  if (offset !== -1 && offset < text.summaryEndOffset) return RANKS.summary

  const remainingTerms = town && query.remainingTermsByTown[town]
  const remainingOffset = remainingTerms ? findMatchOffset(text, remainingTerms) : offset
  if (remainingOffset === -1) return null
  return remainingOffset < text.summaryEndOffset ? RANKS.town : RANKS.body
}
