import { clsx } from 'clsx'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicEvent } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { isOnMap } from '@/components/map/mapTiles'
import { MetadataLine } from '@/components/MetadataLine'
import { Text } from '@/components/Text'
import { TOWN_NAMES } from '@/domain/towns'
import { useLinks } from '@/features/links/useLinks'
import { useIsLargeText } from '@/services/accessibility'
import { useServices } from '@/services/ServicesProvider'

export function EventLocationCard({ event }: { event: PublicEvent }): ReactNode {
  const { PinMap } = useServices()
  const { openDirections } = useLinks()
  const isLargeText = useIsLargeText()
  const { lat, lng } = event
  const townName = TOWN_NAMES[event.town]
  // An event that was imported without a location has its town as its place.
  const [name, ...details] = new Set([event.place, event.address, townName].filter(Boolean))
  return (
    <Card className="p-1.5">
      {lat !== null && lng !== null && isOnMap({ lat, lng }) && (
        <View
          accessible
          role="img"
          aria-label={`Map of the island with a pin in ${townName}`}
          className="overflow-hidden rounded-field"
        >
          <PinMap lat={lat} lng={lng} />
        </View>
      )}
      <View
        className={clsx(
          'gap-3 p-2.5',
          isLargeText ? 'items-start' : 'flex-row flex-wrap items-center',
        )}
      >
        <View accessible className={clsx(!isLargeText && 'min-w-40 flex-1')}>
          <Text variant="bodyStrong">{name}</Text>
          <MetadataLine parts={details} />
        </View>
        <Button
          label="Directions"
          variant="subtle"
          size="small"
          icon={Navigation}
          onPress={() => openDirections(event)}
        />
      </View>
    </Card>
  )
}
