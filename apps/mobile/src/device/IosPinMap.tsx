import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import MapView, { type MapOverlayProps, Marker, Overlay, type Region } from 'react-native-maps'

import {
  MAP_FRAME,
  MAP_TILES,
  type TilePosition,
  unprojectPosition,
} from '@/components/map/mapTiles'
import { MapPin } from '@/components/map/TileMap'
import type { Coordinates } from '@/services/Services'
import { useTheme } from '@/theme/ThemeProvider'

/** A view-only map with one pin. The bundled tiles cover Apple's, so it needs no connection. */
export function IosPinMap({ lat, lng }: Coordinates): ReactNode {
  const { scheme } = useTheme()
  const { width } = useWindowDimensions()
  return (
    <View pointerEvents="none">
      <MapView
        // MapKit fits initialRegion once, so a rotation or a resize requires a new view.
        key={width}
        initialRegion={getFrameRegion()}
        userInterfaceStyle={scheme}
        style={{ width: '100%', aspectRatio: MAP_FRAME.width / MAP_FRAME.height }}
      >
        {MAP_TILES.map((tile) => (
          <Overlay key={`${tile.x}/${tile.y}`} image={tile[scheme]} bounds={getTileBounds(tile)} />
        ))}
        <Marker coordinate={{ latitude: lat, longitude: lng }}>
          <MapPin />
        </Marker>
      </MapView>
    </View>
  )
}

function getFrameRegion(): Region {
  const { x, y, width, height } = MAP_FRAME
  const center = unprojectPosition({ x: x + width / 2, y: y + height / 2 })
  const northWest = unprojectPosition({ x, y })
  const southEast = unprojectPosition({ x: x + width, y: y + height })
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  }
}

function getTileBounds({ x, y }: TilePosition): MapOverlayProps['bounds'] {
  const northEast = unprojectPosition({ x: x + 1, y })
  const southWest = unprojectPosition({ x, y: y + 1 })
  return [
    [northEast.lat, northEast.lng],
    [southWest.lat, southWest.lng],
  ]
}
