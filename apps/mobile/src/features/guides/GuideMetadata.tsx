import type { ReactNode } from 'react'

import type { PublicGuide } from '@/api/generated/types.gen'
import { MetadataLine } from '@/components/MetadataLine'
import { Text } from '@/components/Text'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { splitTimestamp } from '@/domain/islandTime'
import { useToday } from '@/services/ClockProvider'

import { GUIDE_CATEGORY_NAMES } from './guideCategories'

/** "Updated Jul 2", with the year if it is not the current one. */
export function formatUpdatedDate(guide: PublicGuide, today: IsoDate): string {
  const { date } = splitTimestamp(guide.updatedAt)
  const isCurrentYear = formatDate(date, 'year') === formatDate(today, 'year')
  return `Updated ${formatDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear')}`
}

export function GuideMetadata({ guide }: { guide: PublicGuide }): ReactNode {
  const today = useToday()
  return (
    <MetadataLine
      parts={[
        <Text key="category" variant="metadataStrong" color="primary-text">
          {GUIDE_CATEGORY_NAMES[guide.category]}
        </Text>,
        formatUpdatedDate(guide, today),
      ]}
    />
  )
}
