// Matches query words against a record's words. Only the first letter of each stored word is
// uppercase, so one native `indexOf` finds a word prefix and skips nearly every other character.
import { toSearchWords } from '@/domain/searchWords'
import { joinParts } from '@/domain/textFormats'

const MIN_PLURAL_LENGTH = 4

type TextParts = (string | false | null)[]

export interface SearchText {
  /** The words of the title, then of the summary, then of the body. */
  words: string
  titleEndOffset: number
  summaryEndOffset: number
}

export interface SearchTerm {
  /** The capitalized query word, without the final "s" of a plural. */
  prefix: string
  isPlural: boolean
}

export function createSearchText(title: string, summary: TextParts, body: TextParts): SearchText {
  const titleWords = joinWords([title])
  const summaryWords = joinWords(summary)
  return {
    words: [titleWords, summaryWords, joinWords(body), ' '].join(''),
    titleEndOffset: titleWords.length,
    summaryEndOffset: titleWords.length + summaryWords.length,
  }
}

export function createSearchTerm(word: string): SearchTerm {
  const isPlural = word.length >= MIN_PLURAL_LENGTH && word.endsWith('s')
  const stem = isPlural ? word.slice(0, -1) : word
  const capitalizedStem = capitalizeWord(stem)
  // A digit has no uppercase form, so the preceding space marks the start of its word.
  return { prefix: capitalizedStem === stem ? ` ${stem}` : capitalizedStem, isPlural }
}

/** Returns the offset in `words` by which every term has matched, or -1 if one does not match. */
export function findMatchOffset({ words }: SearchText, terms: SearchTerm[]): number {
  let matchOffset = 0
  // This runs for every entry, and without a JIT an iterator costs as much as the match itself.
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index]
    if (!term) break
    const { prefix, isPlural } = term
    const offset = isPlural ? findSingularOrPlural(words, prefix) : words.indexOf(prefix)
    if (offset === -1) return -1
    if (offset > matchOffset) matchOffset = offset
  }
  return matchOffset
}

/** "concerts" finds "Concert", but "blues" does not find "Blueberry". */
function findSingularOrPlural(words: string, prefix: string): number {
  let offset = words.indexOf(prefix)
  while (offset !== -1) {
    const nextCharacter = words[offset + prefix.length]
    if (nextCharacter === ' ' || nextCharacter === 's') break
    offset = words.indexOf(prefix, offset + 1)
  }
  return offset
}

function joinWords(parts: TextParts): string {
  return ` ${toSearchWords(joinParts(parts, ' ')).map(capitalizeWord).join(' ')}`
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}
