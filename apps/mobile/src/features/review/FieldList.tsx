import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Text } from '@/components/Text'
import { LinkedText } from '@/features/links/LinkedText'

export interface Field {
  label: string
  value: string | null
}

/** A card of labeled values with tappable links. Omits fields that have no value. */
export function FieldList({ fields }: { fields: Field[] }): ReactNode {
  return (
    <RowGroup>
      {fields.map(({ label, value }, index) =>
        value ? (
          <View key={index} className="gap-0.5 px-4 py-3">
            <Text variant="metadataStrong" color="muted-foreground">
              {label}
            </Text>
            <LinkedText text={value} />
          </View>
        ) : null,
      )}
    </RowGroup>
  )
}
