import { Image } from 'expo-image'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import type { Coordinates } from '@/services/Services'
import { useTheme } from '@/theme/ThemeProvider'

import { MAP_FRAME, MAP_TILES, projectCoordinates, type TilePosition } from './mapTiles'

const TILE_SIZE = {
  width: `${100 / MAP_FRAME.width}%`,
  height: `${100 / MAP_FRAME.height}%`,
} as const

/** The island, laid out from the bundled tiles without a map SDK. `children` overlay it. */
export function IslandMap({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme()
  return (
    <View className="overflow-hidden" style={{ aspectRatio: MAP_FRAME.width / MAP_FRAME.height }}>
      {MAP_TILES.map((tile) => (
        <Image
          key={`${tile.x}/${tile.y}`}
          accessibilityLabel=""
          source={tile[scheme]}
          contentFit="fill"
          style={{ position: 'absolute', ...TILE_SIZE, ...toFrameOffsets(tile) }}
        />
      ))}
      {children}
    </View>
  )
}

/** The island with one pin. */
export function TileMap(coordinates: Coordinates): ReactNode {
  return (
    <IslandMap>
      <View className="absolute -m-[15px]" style={toFrameOffsets(projectCoordinates(coordinates))}>
        <MapPin />
      </View>
    </IslandMap>
  )
}

export function MapPin(): ReactNode {
  return (
    // A map marker takes its size from its first native child, so this view must not be flattened.
    <View collapsable={false} className="size-[30px] items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-primary-text opacity-25" />
      <View className="size-[17px] rounded-full border-[2.5px] border-card bg-primary-text" />
    </View>
  )
}

function toFrameOffsets({ x, y }: TilePosition): Record<'left' | 'top', `${number}%`> {
  return {
    left: `${((x - MAP_FRAME.x) / MAP_FRAME.width) * 100}%`,
    top: `${((y - MAP_FRAME.y) / MAP_FRAME.height) * 100}%`,
  }
}
