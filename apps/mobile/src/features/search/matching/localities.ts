import type { TownAlias } from '@/api/generated/types.gen'
import { toSearchWords } from '@/domain/searchWords'
import { type Town, TOWN_NAMES, TOWNS } from '@/domain/towns'

const MIN_COMPLETION_LENGTH = 3

/** A town's own name, or an alias such as one of its villages. */
export interface Locality {
  name: string
  words: string[]
  town: Town
  isAlias: boolean
}

/** Longer names come first, so that "West Tisbury" is found before "Tisbury". */
export function listLocalities(townAliases: TownAlias[]): Locality[] {
  return [
    ...TOWNS.map((town) => ({ name: TOWN_NAMES[town], town, isAlias: false })),
    ...townAliases.map(({ alias, town }) => ({ name: alias, town, isAlias: true })),
  ]
    .map((locality) => ({ ...locality, words: toSearchWords(locality.name) }))
    .sort((a, b) => b.words.length - a.words.length)
}

/** Requires the whole name, so that "farm" does not mean Farm Neck. */
export function findLocality(localities: Locality[], queryWords: string[]): Locality | undefined {
  const phrase = ` ${queryWords.join(' ')} `
  return localities.find(({ words }) => phrase.includes(` ${words.join(' ')} `))
}

/** If `queryWords` end with the start of an alias, returns them with that alias written out. */
export function completeAlias(localities: Locality[], queryWords: string[]): string[] | undefined {
  for (let index = 0; index < queryWords.length; index += 1) {
    const prefix = queryWords.slice(index).join(' ')
    const alias = localities.find(
      ({ isAlias, words }) => isAlias && words.join(' ').startsWith(prefix),
    )
    if (alias && prefix.length >= MIN_COMPLETION_LENGTH) {
      return [...queryWords.slice(0, index), ...alias.words]
    }
  }
  return undefined
}
