import MapPin from 'lucide-react-native/icons/map-pin'
import { type ReactNode, useState } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { Keyboard, View } from 'react-native'

import type { PublicVenue } from '@/api/generated/types.gen'
import { SingleChipField } from '@/components/form/ChipFields'
import { TextField } from '@/components/form/TextField'
import { TOWN_OPTIONS } from '@/domain/towns'

import { isPinStale, type LocationValues, toLocationValues } from '../eventLocation'
import { StalePinField } from './StalePinField'
import { VenueSuggestions } from './VenueSuggestions'

const FIELD_NAMES = ['town', 'place', 'address', 'pin'] as const

export function LocationFields(): ReactNode {
  const { control, setFocus, setValue } = useFormContext<LocationValues>()
  const [town, place, address, pin] = useWatch({ control, name: FIELD_NAMES })
  // Not reset on blur, so that the suggestions stay reachable once the keyboard is dismissed.
  const [areSuggestionsOpen, setAreSuggestionsOpen] = useState(false)
  const location = { town, place, address }
  const hasStalePin = pin !== null && isPinStale(pin, location)

  function selectVenue(venue: PublicVenue): void {
    const values = toLocationValues({ ...venue, place: venue.name })
    for (const name of FIELD_NAMES) setValue(name, values[name], { shouldDirty: true })
    setAreSuggestionsOpen(false)
    Keyboard.dismiss()
  }

  return (
    <>
      <SingleChipField control={control} name="town" label="Town" options={TOWN_OPTIONS} />
      <View className="gap-2">
        <TextField
          control={control}
          name="place"
          label="Place"
          placeholder="Where is it?"
          hint={pin && !hasStalePin ? 'This place gets a pin on the map.' : undefined}
          icon={MapPin}
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => setAreSuggestionsOpen(true)}
        />
        {areSuggestionsOpen && (
          // setFocus scrolls the field to the top, which lifts the suggestions above the keyboard.
          <VenueSuggestions
            query={place}
            town={town}
            onSelect={selectVenue}
            onLayout={() => setFocus('place')}
          />
        )}
      </View>
      <TextField
        control={control}
        name="address"
        label="Address (optional)"
        placeholder="Number and street"
        autoCapitalize="words"
        onFocus={() => setAreSuggestionsOpen(false)}
      />
      {hasStalePin && <StalePinField pin={pin} location={location} />}
    </>
  )
}
