import { createSnapshot } from '@/features/bookmarks/snapshot'

import { buildEvent, buildWeekend } from './factories'

export function buildEventSnapshot(overrides) {
  return createSnapshot({ kind: 'event', event: buildEvent(overrides) })
}

export function buildWeekendSnapshot(overrides) {
  return createSnapshot({ kind: 'weekend', weekend: buildWeekend(overrides) })
}
