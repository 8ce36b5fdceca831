import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Text } from '@/components/Text'
import { LinkedText } from '@/features/links/LinkedText'
import { useIsLargeText } from '@/services/accessibility'

export interface Field {
  label: string
  value: string | null
}

/** A card of labeled values with tappable links. Omits fields that have no value. */
export function FieldList({ fields }: { fields: Field[] }): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <RowGroup>
      {fields.map(({ label, value }, index) =>
        value ? (
          <View key={index} className={clsx('gap-x-3 px-4 py-3', !isLargeText && 'flex-row')}>
            <Text
              variant="metadataStrong"
              color="muted-foreground"
              className={clsx(!isLargeText && 'w-20 pt-[3px]')}
            >
              {label}
            </Text>
            <View className={clsx(!isLargeText && 'flex-1')}>
              <LinkedText text={value} />
            </View>
          </View>
        ) : null,
      )}
    </RowGroup>
  )
}
