import Phone from 'lucide-react-native/icons/phone'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { SelectField } from '@/components/form/SelectField'
import { TextField, URL_INPUT_PROPS } from '@/components/form/TextField'
import { SectionHeader } from '@/components/SectionHeader'
import { formatCount } from '@/domain/textFormats'
import { TOWN_NAMES, TOWN_OPTIONS } from '@/domain/towns'

import { CollapsibleItem } from '../records/CollapsibleItem'
import type { GuideValues, PlaceValues } from './guideValues'

const EMPTY_PLACE: PlaceValues = { name: '', town: null, url: '', phone: '' }
const PLACE_TOWN_OPTIONS = [{ value: null, label: 'None' }, ...TOWN_OPTIONS]

export function PlacesField(): ReactNode {
  const { fields, append, remove, move } = useFieldArray<GuideValues, 'places'>({ name: 'places' })
  return (
    <View className="gap-2">
      <SectionHeader title="Places we recommend" detail={formatCount(fields.length, 'place')} />
      {fields.map(({ id }, index) => (
        <PlaceFields
          key={id}
          index={index}
          onRemove={() => remove(index)}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
        />
      ))}
      <Button
        label="Add a place"
        icon={Plus}
        variant="subtle"
        onPress={() => append(EMPTY_PLACE)}
      />
    </View>
  )
}

interface PlaceFieldsProps {
  index: number
  onRemove: () => void
  onMoveUp: (() => void) | undefined
}

function PlaceFields({ index, ...itemActions }: PlaceFieldsProps): ReactNode {
  const { control } = useFormContext<GuideValues>()
  const path = `places.${index}` as const
  const { name, town, phone } = useWatch({ control, name: path })
  const { errors } = useFormState({ control })
  return (
    <CollapsibleItem
      title={name}
      details={[town && TOWN_NAMES[town], phone]}
      hasError={Boolean(errors.places?.[index])}
      {...itemActions}
    >
      <TextField control={control} name={`${path}.name`} label="Name" autoCapitalize="words" />
      <SelectField
        control={control}
        name={`${path}.town`}
        label="Town (optional)"
        options={PLACE_TOWN_OPTIONS}
      />
      <TextField
        control={control}
        name={`${path}.phone`}
        label="Phone (optional)"
        icon={Phone}
        inputMode="tel"
      />
      <TextField
        control={control}
        name={`${path}.url`}
        label="Website (optional)"
        {...URL_INPUT_PROPS}
      />
    </CollapsibleItem>
  )
}
