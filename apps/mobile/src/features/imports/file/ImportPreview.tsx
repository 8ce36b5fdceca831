import { type ReactNode, useState } from 'react'

import type { ImportedItem, ImportResult, SkippedItem } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { ListScreen } from '@/components/screens/ListScreen'
import { Text } from '@/components/Text'
import { useAnnouncement } from '@/services/accessibility'

import { formatImportCounts, type Outcome, OUTCOMES } from '../outcomes'
import { ImportButton } from './ImportButton'
import type { ImportRequest } from './importRequest'
import { OutcomeTabs } from './OutcomeTabs'
import { ImportedItemCard, SkippedItemCard } from './PreviewCards'
import { PreviewNotice } from './PreviewNotice'
import { PreviewProgress } from './PreviewProgress'

const OUTCOME_DESCRIPTIONS: Record<Outcome, string> = {
  new: 'These will wait for you in Review.',
  changed: 'Visitors see a change once you approve it.',
  unchanged: 'These came in earlier and won’t change.',
  skipped: 'These will be left out.',
}

interface ImportPreviewProps {
  request: ImportRequest
  /** Undefined while the dry run is pending. */
  result: ImportResult | undefined
  /** The uploaded fraction of the dry run, from 0 to 1. */
  progress: number
  onClose: () => void
}

export function ImportPreview({
  request,
  result,
  progress,
  onClose,
}: ImportPreviewProps): ReactNode {
  const [selectedOutcome, setSelectedOutcome] = useState<Outcome>()
  const outcome = selectedOutcome ?? OUTCOMES.find((name) => result?.counts[name]) ?? 'new'
  const importCount = result ? result.counts.new + result.counts.changed : 0
  useAnnouncement(result && formatImportCounts(result.counts))

  return (
    <ListScreen<ImportedItem | SkippedItem>
      title="Preview"
      subtitle={request.file.name}
      parentHref="/editor"
      onBack={onClose}
      controls={
        result && (
          <>
            <OutcomeTabs counts={result.counts} value={outcome} onChange={setSelectedOutcome} />
            <PreviewNotice result={result} outcome={outcome} />
            {result.counts[outcome] > 0 && (
              <Text variant="metadata" color="muted-foreground" className="px-1">
                {OUTCOME_DESCRIPTIONS[outcome]}
              </Text>
            )}
          </>
        )
      }
      items={result?.[outcome] ?? []}
      keyExtractor={(_item, index) => `${outcome}:${index}`}
      renderItem={(item) =>
        'reason' in item ? <SkippedItemCard item={item} /> : <ImportedItemCard item={item} />
      }
      fallback={!result && <PreviewProgress progress={progress} />}
      footer={
        importCount > 0 ? (
          <ImportButton request={request} eventCount={importCount} />
        ) : (
          <Button
            label={result ? 'Try another file' : 'Cancel'}
            variant="secondary"
            className="grow"
            onPress={onClose}
          />
        )
      }
    />
  )
}
