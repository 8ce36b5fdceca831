import Star from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'

import { listEditorWeekends } from '@/api/generated/sdk.gen'
import type { EditorWeekend } from '@/api/generated/types.gen'
import { formatDateRange } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { TOWN_NAMES } from '@/domain/towns'
import { useToday } from '@/services/ClockProvider'

import { getListingTags } from '../listings/getListingTags'
import { RecordListScreen } from '../records/RecordListScreen'
import type { RecordSummary } from '../records/RecordRow'
import { useRecordList } from '../records/useRecordList'
import { WeekendForm } from './WeekendForm'
import { WEEKEND_TYPE } from './weekendType'

export function WeekendListScreen(): ReactNode {
  const today = useToday()
  const list = useRecordList(['weekends'], (query) => listEditorWeekends({ query }))
  return (
    <RecordListScreen
      title="Weekends"
      recordType={WEEKEND_TYPE}
      Form={WeekendForm}
      list={list}
      summarizeRecord={(weekend) => summarizeWeekend(weekend, today)}
      emptyState={{
        illustrationKey: 'fireworks',
        title: 'No weekends yet',
        message: 'Start with the ones that people plan a trip around.',
      }}
    />
  )
}

function summarizeWeekend(weekend: EditorWeekend, today: IsoDate): RecordSummary {
  const tags = getListingTags(weekend, { isPast: weekend.endDate < today })
  const label = weekend.featureOrder > 0 ? `Featured #${weekend.featureOrder}` : 'Featured'
  return {
    title: weekend.title,
    overline: [formatDateRange(weekend.startDate, weekend.endDate)],
    details: [weekend.town ? TOWN_NAMES[weekend.town] : 'Island-wide'],
    tags: weekend.featured ? [{ label, icon: Star }, ...tags] : tags,
    cover: weekend,
  }
}
