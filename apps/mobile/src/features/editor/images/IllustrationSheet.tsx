import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Cover } from '@/components/Cover'
import { ILLUSTRATIONS } from '@/components/illustrations'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'

interface IllustrationSheetProps {
  selectedKey: string | undefined
  onSelect: (illustrationKey: string) => void
  onClose: () => void
}

export function IllustrationSheet({
  selectedKey,
  onSelect,
  onClose,
}: IllustrationSheetProps): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <Sheet title="Illustrations" onClose={onClose}>
      <View role="radiogroup" aria-label="Illustrations" className="flex-row flex-wrap gap-y-2">
        {[...ILLUSTRATIONS.keys()].map((illustrationKey) => {
          const isSelected = illustrationKey === selectedKey
          return (
            <Pressable
              key={illustrationKey}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(illustrationKey)}
              className={clsx('active:opacity-70', isLargeText ? 'w-1/2' : 'w-[33.3%]')}
            >
              <View
                className={clsx(
                  'rounded-card border-[3px] p-[3px]',
                  isSelected ? 'border-primary-text' : 'border-background',
                )}
              >
                <View className="aspect-square overflow-hidden rounded-field bg-muted">
                  <Cover source={{ illustrationKey }} />
                </View>
              </View>
              <Text
                variant={isSelected ? 'metadataStrong' : 'metadata'}
                color={isSelected ? 'primary-text' : 'muted-foreground'}
                className="text-center capitalize"
              >
                {illustrationKey}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </Sheet>
  )
}
