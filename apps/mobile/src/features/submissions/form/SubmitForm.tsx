import { zodResolver } from '@hookform/resolvers/zod'
import Mail from 'lucide-react-native/icons/mail'
import { type ReactNode, useState } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { Keyboard, View } from 'react-native'

import type { SubmissionKind } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { ChipRow } from '@/components/ChipRow'
import { ErrorMessage } from '@/components/form/FieldFrame'
import { TextField } from '@/components/form/TextField'
import type { Option } from '@/components/Option'
import { FormScreen } from '@/components/screens/FormScreen'
import { useMaxEventDate } from '@/features/config/queries'
import { EventFields } from '@/features/eventForm/EventFields'
import { WeekendFields } from '@/features/eventForm/WeekendFields'
import { useToday } from '@/services/ClockProvider'
import { useUserData, useUserDataStore } from '@/storage/UserDataProvider'

import { createDraft, findUnsentDraft } from '../draft'
import { isDailyLimitReached, type Receipt, RECEIPTS } from '../receipts'
import { DiscardDraftButton } from './DiscardDraftButton'
import { DraftNotices } from './DraftNotices'
import { createSubmissionFormSchema } from './submissionFormSchema'
import { useDraftAutosave } from './useDraftAutosave'
import { useSubmitDraft } from './useSubmitDraft'

const KIND_OPTIONS: Option<SubmissionKind>[] = [
  { value: 'event', label: 'Event' },
  { value: 'weekend', label: 'Big weekend' },
]

interface SubmitFormProps {
  onSubmitted: (receiptId: string) => void
  onDiscarded: () => void
}

export function SubmitForm({ onSubmitted, onDiscarded }: SubmitFormProps): ReactNode {
  const store = useUserDataStore()
  const [receipts] = useUserData(RECEIPTS)
  const today = useToday()
  const maxDate = useMaxEventDate()
  const [draft, setDraft] = useState(() => findUnsentDraft(store) ?? createDraft())
  const form = useForm({
    resolver: zodResolver(createSubmissionFormSchema({ minDate: today, maxDate })),
    defaultValues: draft.values,
  })
  const { errors, isSubmitting } = form.formState
  const kind = useWatch({ control: form.control, name: 'kind' })
  const autosave = useDraftAutosave(form, draft)
  const submitDraft = useSubmitDraft(form, { onSubmitted, onRefused: renewDraft })
  // While submitting, the receipts already include this submission.
  const isLimitReached = !isSubmitting && isDailyLimitReached(receipts, today)

  /** The refused receipt keeps the draft's id, so the next attempt needs a new one. */
  function renewDraft(refusedReceipt: Receipt): void {
    const nextDraft = createDraft(refusedReceipt)
    setDraft(nextDraft)
    autosave.storeDraft(nextDraft)
  }

  function handleSendPress(): void {
    Keyboard.dismiss()
    void form.handleSubmit((values) => submitDraft({ ...draft, values }))()
  }

  const footer = (
    <View className="shrink grow">
      {errors.root && (
        <View className="px-3 pb-2.5 pt-2">
          <ErrorMessage message={errors.root.message} />
        </View>
      )}
      <Button
        label="Send for review"
        isPending={isSubmitting}
        isDisabled={isLimitReached}
        onPress={handleSendPress}
      />
    </View>
  )

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Submit an event"
        parentHref="/more"
        actions={
          !isSubmitting && <DiscardDraftButton draftId={draft.id} onDiscarded={onDiscarded} />
        }
        footer={footer}
      >
        <DraftNotices
          draft={draft}
          isLimitReached={isLimitReached}
          hasAutosaveFailed={autosave.hasFailed}
        />
        <View pointerEvents={isSubmitting ? 'none' : 'auto'} className="gap-4">
          <ChipRow
            accessibilityLabel="What to submit"
            options={KIND_OPTIONS}
            value={kind}
            onChange={(nextKind) => form.setValue('kind', nextKind)}
          />
          {kind === 'event' ? <EventFields canRepeat /> : <WeekendFields />}
          <TextField
            control={form.control}
            name="contact"
            label="Your email or phone (optional)"
            hint="Only the editor sees this. Leave an email address to hear the decision."
            placeholder="For any questions"
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      </FormScreen>
    </FormProvider>
  )
}
