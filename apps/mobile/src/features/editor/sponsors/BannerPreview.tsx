import { Image } from 'expo-image'
import ImageIcon from 'lucide-react-native/icons/image'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { BANNER_ASPECT_RATIO } from '@/features/sponsors/SponsorBanner'

/** Crops the banner as visitors see it. Shows an icon if `url` is ''. */
export function BannerPreview({ url }: { url: string }): ReactNode {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-xl bg-muted"
      style={{ aspectRatio: BANNER_ASPECT_RATIO }}
    >
      {url ? (
        <Image
          accessible
          accessibilityLabel="Banner preview"
          source={url}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={ImageIcon} color="muted-foreground" />
      )}
    </View>
  )
}
