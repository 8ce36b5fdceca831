const NO_BREAK_SPACE = '\u00A0'

/** Matches "7:00 PM ET", "Jul 10", the second weekday of a range, and the separator of `joinParts`. */
const UNBREAKABLE_PATTERN =
  /:\d\d [AP]M(?: ET)?|\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d|(?<=– )\w{3}, | · /g

/**
 * Prevents a line break inside a time or a date, or beside a "·" separator. Under large text, where
 * the separated parts rarely fit on one line, a line break replaces the separator.
 */
export function applyLineBreakRules(text: string, isLargeText: boolean): string {
  const stackedText = isLargeText ? text.replaceAll(' · ', '\n') : text
  return stackedText.replace(UNBREAKABLE_PATTERN, (match) => match.replaceAll(' ', NO_BREAK_SPACE))
}
