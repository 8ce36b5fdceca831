import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { GuideBody } from '@/features/guides/GuideBody'

const MARKDOWN_EXAMPLES = [
  '## A heading',
  'Some **bold** words',
  '- An item in a list',
  '> A local’s tip',
  '[A link](https://example.com)',
]

export function FormattingSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Formatting" onClose={onClose}>
      <Text color="body-foreground" className="px-1">
        Type the small line to get what’s below it. Put a blank line between paragraphs.
      </Text>
      <RowGroup>
        {MARKDOWN_EXAMPLES.map((markdown) => (
          <View key={markdown} className="gap-1 px-4 py-3">
            <Text variant="metadataStrong" color="muted-foreground">
              {markdown}
            </Text>
            <GuideBody markdown={markdown} />
          </View>
        ))}
      </RowGroup>
    </Sheet>
  )
}
