import type { Coordinates } from '@/services/Services'

const COORDINATES_PATTERN = /^\(?(-?\d+\.\d+)°?(?: ?(N|S))?[, ]+(-?\d+\.\d+)°?(?: ?(E|W))?\)?$/

/** Reads decimal degrees as map apps copy them: "41.38, -70.67" or "41.38° N, 70.67° W". */
export function parseCoordinates(text: string): Coordinates | undefined {
  const normalizedText = text.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-')
  const match = COORDINATES_PATTERN.exec(normalizedText)
  if (!match) return undefined
  const [, lat, latHemisphere, lng, lngHemisphere] = match
  return {
    lat: latHemisphere === 'S' ? -Math.abs(Number(lat)) : Number(lat),
    lng: lngHemisphere === 'W' ? -Math.abs(Number(lng)) : Number(lng),
  }
}
