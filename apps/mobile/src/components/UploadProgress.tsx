import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

/** Renders nothing while `progress` is undefined. */
export function UploadProgress({ progress }: { progress: number | undefined }): ReactNode {
  if (progress === undefined) return null
  const percent = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-3 px-1 py-1"
    >
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-muted">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="metadataStrong" color="primary-text">
        Uploading {percent}%
      </Text>
    </View>
  )
}
