import type { ReactNode } from 'react'

import { RecordScreen } from '../records/RecordScreen'
import { SponsorForm } from './SponsorForm'
import { SPONSOR_TYPE } from './sponsorType'

export function SponsorFormScreen(): ReactNode {
  return <RecordScreen recordType={SPONSOR_TYPE} Form={SponsorForm} />
}
