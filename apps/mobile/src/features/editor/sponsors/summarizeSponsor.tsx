import type { EditorSponsor } from '@/api/generated/types.gen'
import type { TagProps } from '@/components/Tag'
import { Text } from '@/components/Text'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'

import type { RecordSummary } from '../records/RecordRow'
import { SPONSOR_SLOT_NAMES } from './sponsorSlots'

export function summarizeSponsor(sponsor: EditorSponsor, today: IsoDate): RecordSummary {
  const { name, activeFrom, activeTo, slot } = sponsor
  const [initial] = name
  return {
    title: name,
    details: [
      `${formatDate(activeFrom, 'monthDayYear')} – ${formatDate(activeTo, 'monthDayYear')}`,
    ],
    tags: [
      getActivityTag(sponsor, today),
      { label: `${SPONSOR_SLOT_NAMES[slot]} tab`, variant: 'neutral' },
    ],
    thumbnail: (
      <Text variant="heroTitle" color="primary-text">
        {initial}
      </Text>
    ),
  }
}

function getActivityTag({ activeFrom, activeTo }: EditorSponsor, today: IsoDate): TagProps {
  if (today < activeFrom) return { label: 'Scheduled', variant: 'neutral' }
  if (today > activeTo) return { label: 'Ended', variant: 'neutral' }
  return { label: 'Showing now' }
}
