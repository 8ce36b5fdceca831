import type { ReactNode } from 'react'

import { RecordScreen } from '../records/RecordScreen'
import { SeriesForm } from './SeriesForm'
import { SERIES_TYPE } from './seriesType'

export function SeriesFormScreen(): ReactNode {
  return <RecordScreen recordType={SERIES_TYPE} Form={SeriesForm} />
}
