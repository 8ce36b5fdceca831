import { zodResolver } from '@hookform/resolvers/zod'
import Table from 'lucide-react-native/icons/table'
import { type ReactNode, useEffect } from 'react'
import { useForm } from 'react-hook-form'

import { getErrorBody, getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { SingleChipField } from '@/components/form/ChipFields'
import { SelectField } from '@/components/form/SelectField'
import { NavigationRow } from '@/components/NavigationRow'
import { FormScreen } from '@/components/screens/FormScreen'
import { useIsWideWindow } from '@/components/screens/layout'
import { SplitView } from '@/components/screens/SplitView'
import { useShowToast } from '@/components/ToastProvider'
import { usePublicUrl } from '@/features/config/queries'
import { useLinks } from '@/features/links/useLinks'

import { DEFAULT_CATEGORY_FIELD, DEFAULT_TOWN_FIELD } from '../defaultFields'
import { FileField } from './FileField'
import { ImportPreview } from './ImportPreview'
import { importFormSchema, type ImportFormValues } from './importRequest'
import { ImportSteps } from './ImportSteps'
import { useImportUpload } from './useImportUpload'

const DEFAULT_VALUES: ImportFormValues = { file: null, town: null, category: 'other' }

/** The preview covers the form in a narrow window, and is beside it in a wide one. */
export function ImportScreen(): ReactNode {
  const isWideWindow = useIsWideWindow()
  const publicUrl = usePublicUrl()
  const { openUrl } = useLinks()
  const showToast = useShowToast()
  const form = useForm({ resolver: zodResolver(importFormSchema), defaultValues: DEFAULT_VALUES })
  const { mutation: preview, progress, cancelUpload } = useImportUpload({ isDryRun: true })
  const request = preview.isError ? undefined : preview.variables

  // A preview is valid only for the values that it was requested with.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: cancelUpload }),
    [form, cancelUpload],
  )
  useEffect(() => () => cancelUpload(), [cancelUpload])

  function requestPreview({ file, town, category }: ImportFormValues): void {
    if (file && town) preview.mutate({ file, town, category }, { onError: showError })
  }

  function showError(error: unknown): void {
    const message = getErrorBody(error)?.fieldErrors?.file
    if (message) form.setError('file', { message }, { shouldFocus: true })
    else showToast({ message: getErrorMessage(error) })
  }

  return (
    <SplitView
      isDetailFullScreen={!isWideWindow && request !== undefined}
      detail={
        request ? (
          <ImportPreview
            key={preview.submittedAt}
            request={request}
            result={preview.data}
            progress={progress}
            onClose={cancelUpload}
          />
        ) : (
          <ImportSteps />
        )
      }
    >
      <FormScreen
        title="Import a file"
        parentHref="/editor"
        footer={
          !request && (
            <Button label="Preview" className="grow" onPress={form.handleSubmit(requestPreview)} />
          )
        }
      >
        <FileField form={form} />
        <SingleChipField control={form.control} {...DEFAULT_TOWN_FIELD} />
        <SelectField control={form.control} {...DEFAULT_CATEGORY_FIELD} />
        <RowGroup>
          <NavigationRow
            icon={Table}
            label="Get the CSV template"
            description="Fill it in, or send it to a venue"
            onPress={() => openUrl(`${publicUrl}/imports/template.csv`)}
          />
        </RowGroup>
      </FormScreen>
    </SplitView>
  )
}
