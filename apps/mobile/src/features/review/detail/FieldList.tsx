import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ROW_CLASSES } from '@/components/Row'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { LinkedText } from '@/features/links/LinkedText'
import { useIsLargeText } from '@/services/accessibility'

export interface Field {
  icon: LucideIcon
  label: string
  value: string | null
}

/** A card of labeled values with tappable links. Omits fields that have no value. */
export function FieldList({ fields }: { fields: Field[] }): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <RowGroup>
      {fields.map(({ icon, label, value }) =>
        value ? (
          <View key={label} className={ROW_CLASSES}>
            {!isLargeText && <Icon icon={icon} />}
            <View className="flex-1">
              <Text variant="metadataStrong" color="muted-foreground">
                {label}
              </Text>
              <LinkedText text={value} />
            </View>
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
          <View key={index} className={ROW_CLASSES}>
            <SkeletonBlock className="size-5 rounded-full" />
            <View className="flex-1 gap-2.5 py-1">
              <SkeletonBlock className="h-3 w-14 rounded-full" />
              <SkeletonBlock className="h-4 w-3/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  )
}
