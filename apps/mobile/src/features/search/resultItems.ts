import { concatenateLists } from './matching/concatenateLists'
import type { SearchSection } from './matching/querySearchIndex'
import type { SearchResult } from './matching/searchIndex'

const COLLAPSED_RESULT_COUNT = 4

export type ResultKind = SearchResult['kind']

/** One cell of the list of results. */
export type ResultItem = SearchResult | { kind: 'header' | 'showAll'; section: SearchSection }

/** Every section but the last is truncated until it is expanded, so that the next one is in reach. */
export function buildResultItems(
  sections: SearchSection[],
  expandedKinds: ResultKind[],
): ResultItem[] {
  const itemLists = sections.map((section, index): ResultItem[] => {
    const { kind, results } = section
    const header = { kind: 'header', section } as const
    const isExpanded = index === sections.length - 1 || expandedKinds.includes(kind)
    if (isExpanded || results.length <= COLLAPSED_RESULT_COUNT) return [header, ...results]
    return [header, ...results.slice(0, COLLAPSED_RESULT_COUNT), { kind: 'showAll', section }]
  })
  return concatenateLists(itemLists)
}

export function getResultItemKey(item: ResultItem): string {
  return `${item.kind}:${'record' in item ? item.record.id : item.section.kind}`
}
