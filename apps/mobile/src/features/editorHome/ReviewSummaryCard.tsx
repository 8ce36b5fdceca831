import type { UseQueryResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { EditorSummary } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { Card, Divider } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { Icon } from '@/components/Icon'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { formatNumber } from '@/domain/textFormats'

export function ReviewSummaryCard({ query }: { query: UseQueryResult<EditorSummary> }): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.navigate('/editor/review')}
        className="flex-row items-center gap-3.5 p-2.5 pr-4 active:opacity-70"
      >
        <View className="size-[84px] overflow-hidden rounded-2xl bg-muted">
          <Cover source={{ illustrationKey: 'cliffs' }} />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="cardTitle">Review</Text>
          {query.isPending && (
            <Skeleton>
              <SkeletonBlock className="h-6 w-20 rounded-full" />
            </Skeleton>
          )}
          {query.data && <ItemCountTag itemCount={query.data.reviewItemCount} />}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </Pressable>
      {query.isError && (
        <>
          <Divider />
          <View className="flex-row items-center gap-3 px-4 py-3">
            <Text variant="metadata" color="muted-foreground" className="flex-1">
              The latest counts didn’t load.
            </Text>
            <Button label="Retry" variant="subtle" size="small" onPress={query.refetch} />
          </View>
        </>
      )}
    </Card>
  )
}

function ItemCountTag({ itemCount }: { itemCount: number }): ReactNode {
  if (itemCount === 0) return <Tag label="All caught up" variant="neutral" />
  return <Tag label={`${formatNumber(itemCount)} waiting`} />
}
