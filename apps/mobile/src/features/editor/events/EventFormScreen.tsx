import type { ReactNode } from 'react'

import { RecordScreen } from '../records/RecordScreen'
import { EventForm } from './EventForm'
import { EVENT_TYPE } from './eventType'

export function EventFormScreen(): ReactNode {
  return <RecordScreen recordType={EVENT_TYPE} Form={EventForm} />
}
