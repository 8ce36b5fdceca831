import type { ReactNode } from 'react'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'

import type { Conflict } from './useSaveRecord'

export function ConflictSheet({
  recordName,
  isDeleted,
  onOverwrite,
  onDiscard,
  onClose,
}: Conflict & { recordName: string }): ReactNode {
  const text = isDeleted
    ? {
        title: `This ${recordName} was deleted`,
        message: 'It was deleted after you opened it. You can bring it back with what you typed.',
        overwriteLabel: 'Restore with my version',
        discardLabel: 'Discard my version',
      }
    : {
        title: `This ${recordName} has changed`,
        message:
          'A newer version was saved after you opened it. What you typed is still in the form, but only one version can be kept.',
        overwriteLabel: 'Overwrite with my version',
        discardLabel: 'Discard mine and reload',
      }
  return (
    <Sheet title={text.title} onClose={onClose}>
      <Text color="body-foreground" className="px-1 pb-1">
        {text.message}
      </Text>
      <Button label={text.overwriteLabel} onPress={onOverwrite} />
      <Button label={text.discardLabel} variant="destructive" onPress={onDiscard} />
      <Button label="Keep editing" variant="plain" onPress={onClose} />
    </Sheet>
  )
}
