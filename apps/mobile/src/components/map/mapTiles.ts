// The bundled Web Mercator tiles. A position in tile units has the tile's x or y as its integer part.
import type { Coordinates } from '@/services/Services'
import type { ColorScheme } from '@/theme/colors'

const TILES_PER_AXIS = 2 ** 10

export interface TilePosition {
  x: number
  y: number
}

/** The visible area in tile units: the whole island and a margin. */
export const MAP_FRAME = { x: 310.357, y: 382.005, width: 1.4, height: 0.875 }

export const MAP_TILES: (TilePosition & Record<ColorScheme, number>)[] = [
  {
    x: 310,
    y: 381,
    light: require('../../../assets/map/light/10-310-381.png'),
    dark: require('../../../assets/map/dark/10-310-381.png'),
  },
  {
    x: 310,
    y: 382,
    light: require('../../../assets/map/light/10-310-382.png'),
    dark: require('../../../assets/map/dark/10-310-382.png'),
  },
  {
    x: 310,
    y: 383,
    light: require('../../../assets/map/light/10-310-383.png'),
    dark: require('../../../assets/map/dark/10-310-383.png'),
  },
  {
    x: 311,
    y: 381,
    light: require('../../../assets/map/light/10-311-381.png'),
    dark: require('../../../assets/map/dark/10-311-381.png'),
  },
  {
    x: 311,
    y: 382,
    light: require('../../../assets/map/light/10-311-382.png'),
    dark: require('../../../assets/map/dark/10-311-382.png'),
  },
  {
    x: 311,
    y: 383,
    light: require('../../../assets/map/light/10-311-383.png'),
    dark: require('../../../assets/map/dark/10-311-383.png'),
  },
]

export function projectCoordinates({ lat, lng }: Coordinates): TilePosition {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180))
  return {
    x: ((lng + 180) / 360) * TILES_PER_AXIS,
    y: ((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS,
  }
}

/** The inverse of `projectCoordinates`. */
export function unprojectPosition({ x, y }: TilePosition): Coordinates {
  const mercatorY = (1 - (2 * y) / TILES_PER_AXIS) * Math.PI
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: (x / TILES_PER_AXIS) * 360 - 180,
  }
}

export function isOnMap(coordinates: Coordinates): boolean {
  const position = projectCoordinates(coordinates)
  const x = position.x - MAP_FRAME.x
  const y = position.y - MAP_FRAME.y
  return x >= 0 && x <= MAP_FRAME.width && y >= 0 && y <= MAP_FRAME.height
}
