import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'

import { usePullToRefresh } from '../usePullToRefresh'
import { ContentColumn } from './ContentColumn'
import { useFloatingBarClearance } from './layout'
import { HEADING_SCROLL_THRESHOLD, ScreenFrame } from './ScreenFrame'
import { type HeadedScreenProps, ScreenHeading } from './ScreenHeading'
import { useScrollThreshold } from './useScrollThreshold'

interface ListScreenProps<Item>
  extends
    HeadedScreenProps,
    Pick<FlashListProps<Item>, 'keyExtractor' | 'getItemType' | 'onEndReached'> {
  items: readonly Item[]
  renderItem: (item: Item) => ReactNode
  /** Shown between the heading and the items, such as a search field or filters. */
  controls?: ReactNode
  /** Shown when `items` is empty: a skeleton, an error or an empty state. */
  fallback: ReactNode
  /** Shown after the last item. */
  listFooter?: ReactNode
}

/** A stack screen or detail pane with a heading and a virtualized list of cards. */
export function ListScreen<Item>({
  items,
  renderItem,
  keyExtractor,
  getItemType,
  onEndReached,
  controls,
  fallback,
  listFooter,
  ...screenProps
}: ListScreenProps<Item>): ReactNode {
  const [isScrolled, handleScroll] = useScrollThreshold(HEADING_SCROLL_THRESHOLD)
  const refreshControl = usePullToRefresh()
  const paddingBottom = useFloatingBarClearance()
  return (
    <ScreenFrame {...screenProps} isScrolled={isScrolled}>
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        renderItem={({ item }) => (
          <ContentColumn className="pb-3">{renderItem(item)}</ContentColumn>
        )}
        ListHeaderComponent={
          <ContentColumn className="gap-3 pb-3">
            <ScreenHeading {...screenProps} />
            {controls}
          </ContentColumn>
        }
        ListEmptyComponent={<ContentColumn className="grow">{fallback}</ContentColumn>}
        ListFooterComponent={<ContentColumn>{listFooter}</ContentColumn>}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        onScroll={handleScroll}
      />
    </ScreenFrame>
  )
}
