import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { CardSegment } from '@/components/CardSegment'
import { SectionHeader } from '@/components/SectionHeader'
import { formatCount } from '@/domain/textFormats'
import { EventRow } from '@/features/events/EventRow'
import { GUIDE_CATEGORY_NAMES } from '@/features/guides/guideCategories'
import { formatUpdatedDate } from '@/features/guides/GuideMetadata'
import { WeekendRow } from '@/features/weekends/WeekendRow'
import { useToday } from '@/services/ClockProvider'

import { CoverRow } from './CoverRow'
import type { ResultItem, ResultKind } from './resultItems'
import type { SearchSelection } from './searchSelection'

const SECTION_TITLES: Record<ResultKind, string> = {
  event: 'Events',
  weekend: 'Weekends',
  guide: 'Guides',
}

interface ResultCellProps {
  item: ResultItem
  /** The item's position among the adjacent items of its kind. */
  isFirst: boolean
  isLast: boolean
  isSelected: boolean
  onSelect: (selection: SearchSelection) => void
  onExpand: (kind: ResultKind) => void
}

export const ResultCell = memo(function ResultCell(props: ResultCellProps): ReactNode {
  const content = <CellContent {...props} />
  if (props.item.kind !== 'event') return <View className="px-4 pb-3">{content}</View>
  return (
    <CardSegment isFirst={props.isFirst} isLast={props.isLast}>
      {content}
    </CardSegment>
  )
})

function CellContent({ item, isSelected, onSelect, onExpand }: ResultCellProps): ReactNode {
  const today = useToday()
  if ('section' in item) {
    const { kind, results } = item.section
    return item.kind === 'header' ? (
      <SectionHeader title={SECTION_TITLES[kind]} detail={formatCount(results.length, 'result')} />
    ) : (
      <Button
        label={`Show all ${formatCount(results.length, kind)}`}
        trailingIcon={ChevronDown}
        variant="secondary"
        size="medium"
        onPress={() => onExpand(kind)}
      />
    )
  }

  const rowProps = { isSelected, onPress: () => onSelect({ kind: item.kind, id: item.record.id }) }
  switch (item.kind) {
    case 'event':
      return (
        <EventRow
          event={item.record}
          screen="search"
          isSeries={item.record.seriesId !== null}
          {...rowProps}
        />
      )
    case 'weekend':
      return <WeekendRow weekend={item.record} screen="search" {...rowProps} />
    case 'guide':
      return (
        <CoverRow
          cover={item.record}
          title={item.record.title}
          details={[
            GUIDE_CATEGORY_NAMES[item.record.category],
            formatUpdatedDate(item.record, today),
          ]}
          {...rowProps}
        />
      )
  }
}
