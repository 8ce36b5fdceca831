import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Card } from '../Card'
import { IslandMap } from '../map/TileMap'
import { Text } from '../Text'

const MAX_CARD_WIDTH = 460
/** Keeps the whole card visible on a phone in landscape. */
const MAX_WIDTH_TO_WINDOW_HEIGHT_RATIO = 0.8

/** Fills the detail pane of a split view that has no selection. */
export function EmptyPane(): ReactNode {
  const { height } = useWindowDimensions()
  const maxWidth = Math.min(MAX_CARD_WIDTH, height * MAX_WIDTH_TO_WINDOW_HEIGHT_RATIO)
  return (
    <View aria-hidden className="flex-1 items-center justify-center px-10">
      <View className="w-full" style={{ maxWidth }}>
        <Card className="p-1.5">
          <View className="overflow-hidden rounded-field">
            <IslandMap />
          </View>
          <View className="items-center px-4 pb-5 pt-3">
            <Text variant="screenTitle" color="primary-text">
              tidings
            </Text>
            <Text variant="note" color="muted-foreground" className="text-center">
              What’s on across Martha’s Vineyard
            </Text>
          </View>
        </Card>
      </View>
    </View>
  )
}
