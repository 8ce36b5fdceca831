import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useEffect, useMemo } from 'react'
import { View } from 'react-native'

import { useTabListProps } from '@/components/screens/useTabListProps'

import type { EventSelection } from '../eventSelection'
import { EventListCell } from './EventListCell'
import { EventListFooter } from './EventListFooter'
import { EventListHeader } from './EventListHeader'
import { type EventListItem, getItemKey, listHeaderIndices } from './listItems'
import type { ListContent } from './useListContent'
import type { ListControls } from './useListControls'

interface EventListProps {
  content: ListContent
  controls: ListControls
  selection: EventSelection | undefined
  onSelectEvent: (selection: EventSelection) => void
}

export function EventList({ content, ...cellProps }: EventListProps): ReactNode {
  const { items, unloadedMonth, getEventCount } = content
  const { controls } = cellProps
  const listProps = useTabListProps<EventListItem>()
  const headerIndices = useMemo(() => listHeaderIndices(items), [items])

  // A link from another screen can change the date while the list is scrolled.
  useEffect(() => {
    listProps.ref.current?.scrollToOffset({ offset: 0, animated: false })
  }, [listProps.ref, controls.selectedDate])

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      stickyHeaderIndices={headerIndices}
      renderItem={({ item }) => <EventListCell item={item} {...cellProps} />}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-2">
          <EventListHeader controls={controls} hasEvents={(date) => Boolean(getEventCount(date))} />
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pt-1">
          <EventListFooter
            unloadedMonth={unloadedMonth}
            hasEvents={items.some((item) => item.type === 'event')}
          />
        </View>
      }
    />
  )
}
