// Created once, because constructing a formatter is slow on Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US')

/** "1,240" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value)
}

/** "1 event", "1,240 events" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

/** Joins the non-empty `parts`, as in "Grange Hall · West Tisbury". */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator)
}
