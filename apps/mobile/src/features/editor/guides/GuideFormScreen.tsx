import type { ReactNode } from 'react'

import { RecordScreen } from '../records/RecordScreen'
import { GuideForm } from './GuideForm'
import { GUIDE_TYPE } from './guideType'

export function GuideFormScreen(): ReactNode {
  return <RecordScreen recordType={GUIDE_TYPE} Form={GuideForm} />
}
