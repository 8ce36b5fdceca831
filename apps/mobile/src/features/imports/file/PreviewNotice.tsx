import Info from 'lucide-react-native/icons/info'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'

import type { ImportResult } from '@/api/generated/types.gen'
import { Notice } from '@/components/Notice'
import { formatCount } from '@/domain/textFormats'

import type { Outcome } from '../outcomes'

/** Summarizes what the editor would otherwise have to scroll through the list to learn. */
export function PreviewNotice({
  result,
  outcome,
}: {
  result: ImportResult
  outcome: Outcome
}): ReactNode {
  if (result.counts.new + result.counts.changed === 0) {
    return <Notice icon={Info} message="There’s nothing new in this file." />
  }
  const unmatchedCount = result.new.filter((item) => item.isLocationUnmatched).length
  if (outcome !== 'new' || unmatchedCount === 0) return null
  return (
    <Notice
      icon={MapPinOff}
      message={`We had to guess the town of ${formatCount(unmatchedCount, 'event')}.`}
    />
  )
}
