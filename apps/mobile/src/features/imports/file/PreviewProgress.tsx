import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Card } from '@/components/Card'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { UploadProgress } from '@/components/UploadProgress'
import { useAnnouncement } from '@/services/accessibility'
import { useTheme } from '@/theme/ThemeProvider'

/** `progress` is the uploaded fraction. At 1, the server is parsing the file. */
export function PreviewProgress({ progress }: { progress: number }): ReactNode {
  const { colors } = useTheme()
  const isUploading = progress < 1
  const title = isUploading ? 'Sending your file' : 'Reading your file'
  useAnnouncement(title)
  return (
    <View className="gap-3">
      <Card className="gap-1.5 p-4">
        <Text variant="cardTitle">{title}</Text>
        {isUploading ? (
          <UploadProgress progress={progress} />
        ) : (
          <View className="flex-row items-center gap-2.5 py-[3px]">
            <ActivityIndicator aria-hidden color={colors['primary-text']} />
            <Text variant="note" color="muted-foreground" className="flex-1">
              A large calendar can take a minute or two.
            </Text>
          </View>
        )}
      </Card>
      <Skeleton>
        {[0, 1, 2, 3].map((index) => (
          <Card key={index} className="gap-2 p-4">
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
            <SkeletonBlock className="h-5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </Card>
        ))}
      </Skeleton>
    </View>
  )
}
