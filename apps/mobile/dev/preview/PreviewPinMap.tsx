import type { ReactNode } from 'react'

import { TileMap } from '@/components/map/TileMap'
import type { Coordinates } from '@/services/Services'

import { useDeviceSettings } from './previewState'

/** Renders inside a route, so an error that it throws reaches the app's error boundary. */
export function PreviewPinMap(coordinates: Coordinates): ReactNode {
  const isMapCrashEnabled = useDeviceSettings((settings) => settings.isMapCrashEnabled)
  if (isMapCrashEnabled) throw new Error('Simulated crash: isMapCrashEnabled=true')
  return <TileMap {...coordinates} />
}
