import type { EditorSponsor } from '@/api/generated/types.gen'
import type { TagProps } from '@/components/Tag'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'

import type { RecordSummary } from '../records/RecordRow'
import { BannerPreview } from './BannerPreview'
import { SPONSOR_SLOT_NAMES } from './sponsorSlots'

export function summarizeSponsor(sponsor: EditorSponsor, today: IsoDate): RecordSummary {
  const { name, activeFrom, activeTo, slot } = sponsor
  return {
    title: name,
    details: [
      `${formatDate(activeFrom, 'monthDayYear')} – ${formatDate(activeTo, 'monthDayYear')}`,
    ],
    tags: [
      getActivityTag(sponsor, today),
      { label: `${SPONSOR_SLOT_NAMES[slot]} tab`, variant: 'neutral' },
    ],
    banner: <BannerPreview url={sponsor.bannerUrl} />,
  }
}

function getActivityTag({ activeFrom, activeTo }: EditorSponsor, today: IsoDate): TagProps {
  if (today < activeFrom) return { label: 'Scheduled', variant: 'neutral' }
  if (today > activeTo) return { label: 'Ended', variant: 'neutral' }
  return { label: 'Showing now' }
}
