import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { PublicVenue } from '@/api/generated/types.gen'
import { RowGroup } from '@/components/Card'
import { MetadataLine } from '@/components/MetadataLine'
import { Text } from '@/components/Text'
import { formatCount } from '@/domain/textFormats'
import { type Town, TOWN_NAMES } from '@/domain/towns'
import { venuesQuery } from '@/features/venues/queries'
import { useAnnouncement } from '@/services/accessibility'

import { suggestVenues } from './suggestVenues'

interface VenueSuggestionsProps {
  query: string
  town: Town | null
  onSelect: (venue: PublicVenue) => void
  onLayout: () => void
}

export function VenueSuggestions({
  query,
  town,
  onSelect,
  onLayout,
}: VenueSuggestionsProps): ReactNode {
  const { data: venues = [] } = useQuery(venuesQuery)
  const suggestions = suggestVenues(venues, query, town)
  const isEmpty = suggestions.length === 0
  useAnnouncement(isEmpty ? undefined : formatCount(suggestions.length, 'suggested place'))
  if (isEmpty) return null

  return (
    <View onLayout={onLayout}>
      <RowGroup>
        {suggestions.map((venue) => (
          <Pressable
            key={venue.id}
            role="button"
            aria-label={`${venue.name}, ${TOWN_NAMES[venue.town]}`}
            onPress={() => onSelect(venue)}
            className="min-h-11 px-4 py-2.5 active:opacity-60"
          >
            <Text variant="label" color="primary-text">
              {venue.name}
            </Text>
            <MetadataLine parts={[venue.address, TOWN_NAMES[venue.town]]} />
          </Pressable>
        ))}
      </RowGroup>
    </View>
  )
}
