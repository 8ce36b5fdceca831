import type { ReactNode } from 'react'

import { RecordScreen } from '../records/RecordScreen'
import { WeekendForm } from './WeekendForm'
import { WEEKEND_TYPE } from './weekendType'

export function WeekendFormScreen(): ReactNode {
  return <RecordScreen recordType={WEEKEND_TYPE} Form={WeekendForm} />
}
