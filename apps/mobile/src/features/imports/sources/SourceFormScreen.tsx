import type { ReactNode } from 'react'

import { RecordScreen } from '@/features/editor/records/RecordScreen'

import { SourceForm } from './SourceForm'
import { SOURCE_TYPE } from './sourceType'

export function SourceFormScreen(): ReactNode {
  return <RecordScreen recordType={SOURCE_TYPE} Form={SourceForm} />
}
