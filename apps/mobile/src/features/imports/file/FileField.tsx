import { clsx } from 'clsx'
import FileText from 'lucide-react-native/icons/file-text'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { Pressable, View } from 'react-native'

import { BYTES_PER_MEGABYTE } from '@/api/postFile'
import { Card } from '@/components/Card'
import { FieldFrame } from '@/components/form/FieldFrame'
import { useField } from '@/components/form/useField'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useServices } from '@/services/ServicesProvider'

import { type ImportFormValues, MAX_FILE_MEGABYTES } from './importRequest'

const BYTES_PER_KILOBYTE = 1024

export function FileField({ form }: { form: UseFormReturn<ImportFormValues> }): ReactNode {
  const { filePicker } = useServices()
  const {
    value: file,
    isInvalid,
    frameProps,
  } = useField({ control: form.control, name: 'file', label: 'File' })

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await filePicker.pickDocument()
      if (pickedFile) form.setValue('file', pickedFile, { shouldValidate: true })
    } catch {
      form.setError('file', { message: 'We couldn’t open that file. Try choosing it again.' })
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <Card className={clsx('border-[1.5px]', isInvalid ? 'border-destructive' : 'border-card')}>
        <Pressable
          role="button"
          aria-label={file ? `${file.name}, choose another file` : 'Choose a file'}
          onPress={pickFile}
          className="items-center p-4 active:opacity-60"
        >
          <View className="mb-1.5 size-12 items-center justify-center rounded-full bg-primary-subtle">
            <Icon icon={file ? FileText : FileUp} size={22} color="primary-text" />
          </View>
          <Text variant="cardTitle" numberOfLines={3} className="max-w-full text-center">
            {file?.name ?? 'Choose a file'}
          </Text>
          <Text variant="metadata" color="muted-foreground" className="text-center">
            {file
              ? joinParts([formatFileSize(file.byteCount), 'Tap to change'])
              : joinParts(['iCalendar (.ics) or CSV', `Up to ${MAX_FILE_MEGABYTES} MB`])}
          </Text>
        </Pressable>
      </Card>
    </FieldFrame>
  )
}

function formatFileSize(byteCount: number | undefined): string | undefined {
  if (byteCount === undefined) return undefined
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`
}
