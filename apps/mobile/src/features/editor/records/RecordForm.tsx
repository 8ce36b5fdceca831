import { useIsMutating } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import Copy from 'lucide-react-native/icons/copy'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form'
import { Keyboard, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { ActionRow } from '@/components/ActionRow'
import { Button, type ButtonProps } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { applyServerErrors } from '@/components/form/applyServerErrors'
import { Notice } from '@/components/Notice'
import { FormScreen } from '@/components/screens/FormScreen'
import { useShowToast } from '@/components/ToastProvider'

import { UPLOAD_MUTATION_KEY } from '../images/useImageUpload'
import { ConflictSheet } from './ConflictSheet'
import { useFormHost } from './FormHost'
import type { RecordType, VersionedRecord } from './RecordType'
import { type SaveIntent, type SaveRecord, useSaveRecord } from './useSaveRecord'

interface RecordFormProps<Values extends FieldValues> extends PropsWithChildren {
  recordType: RecordType
  /** Undefined for a new record. */
  record: VersionedRecord | undefined
  form: UseFormReturn<Values>
  saveRecord: SaveRecord<Values>
  /** Maps a `fieldErrors` key to a field name, where they differ. */
  toFieldName?: (serverPath: string) => string
  /** Omit it for a type of record that has no unpublished state. */
  isPublished?: boolean
  /** Runs after validation. Unpublish is abandoned unless it resolves to true. */
  confirmUnpublish?: () => Promise<boolean>
  onDuplicate?: () => void
  deleteButton?: ReactNode
}

/** The frame of every editor form: its buttons, server errors and conflicts. */
export function RecordForm<Values extends FieldValues>({
  recordType,
  record,
  form,
  saveRecord,
  toFieldName,
  isPublished,
  confirmUnpublish,
  onDuplicate,
  deleteButton,
  children,
}: RecordFormProps<Values>): ReactNode {
  const { setIsDirty } = useFormHost()
  const showToast = useShowToast()
  // Generated once, so that a retried create cannot make a second record.
  const [id] = useState(() => record?.id ?? randomUUID())
  const { sendRequest, pendingIntent, conflict } = useSaveRecord(recordType, saveRecord, showError)
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0
  const isDirty = form.formState.isDirty || isUploading

  useEffect(() => setIsDirty(isDirty), [setIsDirty, isDirty])

  function showError(error: unknown): void {
    const message = applyServerErrors(form, error, toFieldName)
    // The toast can cover the error of the last field, so it states the reason too.
    showToast({ message: message ?? `Not saved. ${getErrorMessage(error)}` })
  }

  function getButtonProps(intent: SaveIntent): Omit<ButtonProps, 'label' | 'icon'> {
    return {
      isPending: pendingIntent === intent,
      isDisabled: isUploading || (pendingIntent !== undefined && pendingIntent !== intent),
      onPress: form.handleSubmit(async (values) => {
        Keyboard.dismiss()
        if (intent === 'unpublish' && confirmUnpublish && !(await confirmUnpublish())) return
        sendRequest({ id, updatedAt: record?.updatedAt, values, intent })
      }),
    }
  }

  const footer =
    isPublished === false ? (
      <>
        <Button
          label={record ? 'Save' : 'Save for later'}
          variant="secondary"
          className="grow"
          {...getButtonProps('save')}
        />
        <Button label="Publish" className="grow" {...getButtonProps('publish')} />
      </>
    ) : (
      <Button label="Save" className="grow" {...getButtonProps('save')} />
    )

  return (
    <FormScreen
      title={`${record ? 'Edit' : 'New'} ${recordType.name}`}
      parentHref={recordType.listPath}
      footer={footer}
    >
      {/* An edit made during a save would be lost when the form closes. */}
      <View className="gap-4" pointerEvents={pendingIntent ? 'none' : 'auto'}>
        {record && isPublished === false && (
          <Notice icon={EyeOff} message="Hidden until you publish it." />
        )}
        <FormProvider {...form}>{children}</FormProvider>
        {record && (
          <View className="pt-4">
            <RowGroup>
              {onDuplicate && <ActionRow label="Duplicate" icon={Copy} onPress={onDuplicate} />}
              {isPublished && (
                <ActionRow label="Unpublish" icon={EyeOff} {...getButtonProps('unpublish')} />
              )}
              {deleteButton}
            </RowGroup>
          </View>
        )}
      </View>
      {conflict && <ConflictSheet recordName={recordType.name} {...conflict} />}
    </FormScreen>
  )
}
