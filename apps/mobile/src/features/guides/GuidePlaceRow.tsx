import { clsx } from 'clsx'
import Navigation from 'lucide-react-native/icons/navigation'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicGuidePlace } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { MetadataLine } from '@/components/MetadataLine'
import { useIsTwoColumnLayout } from '@/components/screens/useIsTwoColumnLayout'
import { Text } from '@/components/Text'
import { TOWN_NAMES } from '@/domain/towns'
import { buildPhoneUrl } from '@/features/links/phoneUrl'
import { useLinks } from '@/features/links/useLinks'
import { SiteButton } from '@/features/links/WebsiteButtons'

export function GuidePlaceRow({
  place: { name, town, phone, url },
}: {
  place: PublicGuidePlace
}): ReactNode {
  const { openUrl, openDirections } = useLinks()
  const isTwoColumnLayout = useIsTwoColumnLayout()
  const phoneUrl = phone === null ? undefined : buildPhoneUrl(phone)
  return (
    <View className={clsx('gap-2 px-4 py-3.5', isTwoColumnLayout && 'flex-row items-center')}>
      <View className={clsx(isTwoColumnLayout && 'flex-1')}>
        <Text variant="rowTitle">{name}</Text>
        <MetadataLine parts={[town && TOWN_NAMES[town], phone]} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {town && (
          <Button
            label="Directions"
            accessibilityLabel={`Directions to ${name}`}
            variant="subtle"
            size="small"
            icon={Navigation}
            onPress={() => openDirections({ place: name, town })}
          />
        )}
        {phoneUrl !== undefined && (
          <Button
            label="Call"
            accessibilityLabel={`Call ${name}`}
            variant="subtle"
            size="small"
            icon={Phone}
            onPress={() => openUrl(phoneUrl)}
          />
        )}
        {url !== null && <SiteButton title={name} url={url} screen="guideDetail" />}
      </View>
    </View>
  )
}
