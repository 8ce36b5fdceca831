import CheckCheck from 'lucide-react-native/icons/check-check'
import Eye from 'lucide-react-native/icons/eye'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'

import { RowGroup } from '@/components/Card'
import { InfoRow } from '@/components/InfoRow'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { IllustratedCard } from '@/features/more/IllustratedCard'

/** Fills the detail pane until there is a preview. */
export function ImportSteps(): ReactNode {
  return (
    <ScrollScreen title="How it works" parentHref="/editor">
      <IllustratedCard
        illustrationKey="lanterns"
        title="A whole season at once"
        message="Ask a venue for its calendar, and skip the retyping."
      />
      <RowGroup>
        <InfoRow
          icon={Eye}
          title="Preview first"
          message="See what’s new or changed before anything is saved."
        />
        <InfoRow
          icon={CheckCheck}
          title="Approve in Review"
          message="Visitors see an imported event only after you approve it."
        />
        <InfoRow
          icon={Repeat}
          title="Import again anytime"
          message="Only the changes come in, and your corrections stay."
        />
      </RowGroup>
    </ScrollScreen>
  )
}
