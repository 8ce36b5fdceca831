/** Bundled cover images by `illustrationKey`. */
export const ILLUSTRATIONS = new Map<string, number>([
  ['beach', require('../../assets/covers/beach.webp')],
  ['books', require('../../assets/covers/books.webp')],
  ['cliffs', require('../../assets/covers/cliffs.webp')],
  ['fair', require('../../assets/covers/fair.webp')],
  ['ferry', require('../../assets/covers/ferry.webp')],
  ['film', require('../../assets/covers/film.webp')],
  ['fireworks', require('../../assets/covers/fireworks.webp')],
  ['fishing', require('../../assets/covers/fishing.webp')],
  ['harbor', require('../../assets/covers/harbor.webp')],
  ['holiday', require('../../assets/covers/holiday.webp')],
  ['lanterns', require('../../assets/covers/lanterns.webp')],
  ['market', require('../../assets/covers/market.webp')],
  ['parade', require('../../assets/covers/parade.webp')],
  ['race', require('../../assets/covers/race.webp')],
  ['sailing', require('../../assets/covers/sailing.webp')],
  ['street', require('../../assets/covers/street.webp')],
  ['wedding', require('../../assets/covers/wedding.webp')],
])

/** Used for a key that was added after this release of the app. */
export const DEFAULT_ILLUSTRATION_KEY = 'ferry'
