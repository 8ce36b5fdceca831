import { useQuery } from '@tanstack/react-query'
import { clsx } from 'clsx'
import { Image } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { Text } from '@/components/Text'
import { useLinks } from '@/features/links/useLinks'
import { useToday } from '@/services/ClockProvider'

import { sponsorsQuery } from './queries'
import { selectSponsor, type SponsorPlacement } from './selectSponsor'

export const BANNER_ASPECT_RATIO = 6

/** Renders nothing if no sponsor is active. */
export function SponsorBanner({
  className,
  ...placement
}: SponsorPlacement & { className?: string }): ReactNode {
  const { data: sponsors = [] } = useQuery(sponsorsQuery)
  const { openUrl } = useLinks()
  const [failedUrl, setFailedUrl] = useState<string>()
  const sponsor = selectSponsor(sponsors, placement, useToday())
  if (!sponsor) return null

  return (
    <Pressable
      role="link"
      aria-label={`Sponsor: ${sponsor.name}`}
      onPress={() => openUrl(sponsor.linkUrl)}
      className={clsx(
        'min-h-11 flex-row flex-wrap content-center items-center gap-x-2.5 gap-y-1 active:opacity-70',
        className,
      )}
    >
      <View className="min-w-40 max-w-[340px] flex-1 overflow-hidden rounded-lg bg-muted">
        {sponsor.bannerUrl === failedUrl ? (
          <Text variant="rowTitle" className="px-3 py-2 text-center">
            {sponsor.name}
          </Text>
        ) : (
          <Image
            accessibilityLabel=""
            source={sponsor.bannerUrl}
            onError={() => setFailedUrl(sponsor.bannerUrl)}
            style={{ aspectRatio: BANNER_ASPECT_RATIO }}
          />
        )}
      </View>
      <Text variant="tag" color="muted-foreground">
        Sponsor
      </Text>
    </Pressable>
  )
}
