import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { FieldFrame } from '@/components/form/FieldFrame'
import { useField } from '@/components/form/useField'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'

import { type LocationText, type LocationValues, type MapPin, relabelPin } from '../eventLocation'

interface StalePinFieldProps {
  pin: MapPin
  location: LocationText
}

/** Only the user knows whether an edit corrected the location's text or moved the event. */
export function StalePinField({ pin, location }: StalePinFieldProps): ReactNode {
  const { onChange, frameProps } = useField<LocationValues, 'pin'>({
    name: 'pin',
    label: 'Map pin',
  })
  return (
    <FieldFrame {...frameProps}>
      <View className="gap-3 rounded-field bg-primary-subtle p-3.5">
        <View>
          <Text variant="bodyStrong">Is this still the same spot?</Text>
          <Text variant="note" color="body-foreground">
            The pin is at {joinParts([pin.place, pin.address, TOWN_NAMES[pin.town]], ', ')}.
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Keep pin"
            variant="raised"
            size="medium"
            onPress={() => onChange(relabelPin(pin, location))}
            className="grow"
          />
          <Button
            label="Remove pin"
            variant="raised"
            size="medium"
            onPress={() => onChange(null)}
            className="grow"
          />
        </View>
      </View>
    </FieldFrame>
  )
}
