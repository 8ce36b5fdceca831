import type { ImportCounts } from '@/api/generated/types.gen'
import { formatNumber, joinParts } from '@/domain/textFormats'

/** What an import does with one entry. */
export type Outcome = keyof ImportCounts

export const OUTCOMES: Outcome[] = ['new', 'changed', 'unchanged', 'skipped']

/** "3 new, 1 changed, 12 unchanged" */
export function formatImportCounts(counts: ImportCounts): string {
  const parts = OUTCOMES.map(
    (outcome) => counts[outcome] > 0 && `${formatNumber(counts[outcome])} ${outcome}`,
  )
  return joinParts(parts, ', ') || 'No upcoming events'
}
