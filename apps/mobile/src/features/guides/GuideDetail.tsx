import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { CoverScreen } from '@/components/screens/CoverScreen'
import { CoverScreenSkeleton } from '@/components/screens/CoverScreenSkeleton'
import { DetailTitle } from '@/components/screens/DetailTitle'
import { MissingRecordScreen } from '@/components/screens/MissingRecordScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import { useScreenView } from '@/features/analytics/usageTracking'
import { usePublicUrl } from '@/features/config/queries'
import { ShareButton } from '@/features/sharing/ShareButton'
import { buildShareUrl } from '@/features/sharing/shareLinks'

import { GuideBody } from './GuideBody'
import { GuideMetadata } from './GuideMetadata'
import { GuidePlaceRow } from './GuidePlaceRow'
import { guidesQuery } from './queries'

export function GuideScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <GuideDetail guideId={id} />
}

export function GuideDetail({ guideId }: { guideId: string }): ReactNode {
  const query = useQuery(guidesQuery)
  const publicUrl = usePublicUrl()
  useScreenView('guideDetail')

  const guide = query.data?.find(({ id }) => id === guideId)
  if (!guide) {
    return (
      <MissingRecordScreen
        recordName="guide"
        parentHref="/guides"
        query={query}
        skeleton={<CoverScreenSkeleton />}
      />
    )
  }

  const shareUrl = buildShareUrl(publicUrl, `/guides/${guide.id}`)
  return (
    <CoverScreen
      title={guide.title}
      parentHref="/guides"
      cover={guide}
      actions={<ShareButton title={guide.title} message={`${guide.title}\n${shareUrl}`} />}
    >
      <View className="gap-0.5">
        <GuideMetadata guide={guide} />
        <DetailTitle title={guide.title} />
        {guide.authorName !== null && (
          <Text variant="note" color="muted-foreground">
            By {guide.authorName}
          </Text>
        )}
      </View>
      <GuideBody markdown={guide.bodyMarkdown} />
      {guide.places.length > 0 && (
        <>
          <SectionHeader title="Places we recommend" />
          <RowGroup>
            {guide.places.map((place) => (
              <GuidePlaceRow key={place.id} place={place} />
            ))}
          </RowGroup>
        </>
      )}
    </CoverScreen>
  )
}
