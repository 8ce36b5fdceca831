import { Image } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import { DEFAULT_ILLUSTRATION_KEY, ILLUSTRATIONS } from './illustrations'

export interface CoverSource {
  illustrationKey: string
  coverUrl?: string | null
}

/** Fills its parent. The illustration shows until `coverUrl` has loaded, and if it fails to. */
export function Cover({
  source: { illustrationKey, coverUrl },
}: {
  source: CoverSource
}): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>()
  return (
    <>
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS.get(illustrationKey) ?? ILLUSTRATIONS.get(DEFAULT_ILLUSTRATION_KEY)}
        // The subject of each illustration is in its upper two thirds.
        contentPosition={{ top: '24%', left: '50%' }}
        style={StyleSheet.absoluteFill}
      />
      {coverUrl && coverUrl !== failedUrl ? (
        <Image
          accessibilityLabel=""
          source={coverUrl}
          recyclingKey={coverUrl}
          onError={() => setFailedUrl(coverUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </>
  )
}
