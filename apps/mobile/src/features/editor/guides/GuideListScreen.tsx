import type { ReactNode } from 'react'

import { listEditorGuides } from '@/api/generated/sdk.gen'
import type { EditorGuide } from '@/api/generated/types.gen'
import { GUIDE_CATEGORY_NAMES } from '@/features/guides/guideCategories'

import { RecordListScreen } from '../records/RecordListScreen'
import { type RecordSummary, UNPUBLISHED_TAG } from '../records/RecordRow'
import { useRecordList } from '../records/useRecordList'
import { GuideForm } from './GuideForm'
import { GUIDE_TYPE } from './guideType'
import { SEASON_NAMES, SEASON_OPTIONS } from './seasonNames'

export function GuideListScreen(): ReactNode {
  const list = useRecordList(['guides'], (query) => listEditorGuides({ query }))
  return (
    <RecordListScreen
      title="Guides"
      recordType={GUIDE_TYPE}
      Form={GuideForm}
      list={list}
      summarizeRecord={summarizeGuide}
      emptyState={{
        illustrationKey: 'books',
        title: 'Write the first guide',
        message: 'A day up-island, a rainy afternoon, a first visit: share what a local knows.',
      }}
    />
  )
}

function summarizeGuide(guide: EditorGuide): RecordSummary {
  const isAllYear = guide.seasons.length === SEASON_OPTIONS.length
  const seasonNames = guide.seasons.map((season) => SEASON_NAMES[season]).join(', ')
  return {
    title: guide.title,
    overline: [GUIDE_CATEGORY_NAMES[guide.category]],
    details: [isAllYear ? 'All year' : seasonNames],
    tags: guide.published ? [] : [UNPUBLISHED_TAG],
    cover: guide,
  }
}
