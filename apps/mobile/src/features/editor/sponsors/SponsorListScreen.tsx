import type { ReactNode } from 'react'

import { listEditorSponsors } from '@/api/generated/sdk.gen'
import { useToday } from '@/services/ClockProvider'

import { RecordListScreen } from '../records/RecordListScreen'
import { useRecordList } from '../records/useRecordList'
import { SponsorForm } from './SponsorForm'
import { SPONSOR_TYPE } from './sponsorType'
import { summarizeSponsor } from './summarizeSponsor'

export function SponsorListScreen(): ReactNode {
  const today = useToday()
  const list = useRecordList(['sponsors'], (query) => listEditorSponsors({ query }))
  return (
    <RecordListScreen
      title="Sponsors"
      recordType={SPONSOR_TYPE}
      Form={SponsorForm}
      list={list}
      summarizeRecord={(sponsor) => summarizeSponsor(sponsor, today)}
      emptyState={{
        illustrationKey: 'market',
        title: 'No sponsors yet',
        message: 'Add a local business’s banner, and choose where and when it shows.',
      }}
    />
  )
}
