import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { isOnMap } from '@/components/map/mapTiles'
import { TileMap } from '@/components/map/TileMap'

import { parseCoordinates } from './parseCoordinates'
import type { VenueValues } from './venueValues'

/** Shows the form's `coordinates` on the island. Renders nothing unless they are valid. */
export function PinPreview(): ReactNode {
  const text = useWatch<VenueValues, 'coordinates'>({ name: 'coordinates' })
  const coordinates = parseCoordinates(text)
  if (!coordinates || !isOnMap(coordinates)) return null
  return (
    <Card accessible role="img" aria-label="The pin on a map of the island" className="p-1.5">
      <View className="overflow-hidden rounded-field">
        <TileMap {...coordinates} />
      </View>
    </Card>
  )
}
