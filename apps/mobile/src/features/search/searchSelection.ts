import type { Href } from 'expo-router'

import type { IsoDate } from '@/domain/dates'

import type { ResultKind } from './resultItems'

export interface SearchSelection {
  kind: ResultKind
  id: string
  /** For an event that was selected under "Also this day" in the detail pane. */
  date?: IsoDate
}

export function getSelectionHref({ kind, id }: SearchSelection): Href {
  return `/${kind}s/${id}`
}
