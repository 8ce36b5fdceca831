import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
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

export function FieldListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="my-2 h-9 w-3/4 rounded-full" />
      <RowGroup>
        {[0, 1, 2, 3].map((index) => (
          <View key={index} className="gap-2.5 p-4">
            <SkeletonBlock className="h-3 w-14 rounded-full" />
            <SkeletonBlock className="h-4 w-3/5 rounded-full" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  )
}
