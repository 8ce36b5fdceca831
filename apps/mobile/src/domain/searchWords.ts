/** Combining accents and every style of apostrophe. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|['‘’`\u02bc]/g
const WORD_PATTERN = /[\p{L}\p{N}]+/gu

/** Splits `text` into lowercase words without accents or apostrophes. */
export function toSearchWords(text: string): string[] {
  const foldedText = text.normalize('NFD').replace(IGNORED_CHARACTER_PATTERN, '').toLowerCase()
  return foldedText.match(WORD_PATTERN) ?? []
}
