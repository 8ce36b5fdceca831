import { zodResolver } from '@hookform/resolvers/zod'
import Hash from 'lucide-react-native/icons/hash'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { resetPassword } from '@/api/generated/sdk.gen'
import { Button } from '@/components/Button'
import { TextField } from '@/components/form/TextField'
import { navigateBack } from '@/components/screens/BackButton'
import { useShowToast } from '@/components/ToastProvider'
import { useAnnouncement } from '@/services/accessibility'

import { AuthPanel } from './AuthPanel'
import { createSubmitHandler } from './createSubmitHandler'
import { PasswordField } from './CredentialFields'
import { NEW_PASSWORD_HINT, resetPasswordSchema } from './schemas'
import { useSession } from './SessionProvider'
import { SubmitButton } from './SubmitButton'

interface ResetPasswordFormProps {
  email: string
  onRequestNewCode: () => void
}

export function ResetPasswordForm({ email, onRequestNewCode }: ResetPasswordFormProps): ReactNode {
  const { startSession } = useSession()
  const showToast = useShowToast()
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', newPassword: '' },
  })
  const submitForm = createSubmitHandler(form, async (values) => {
    const { data } = await resetPassword({ body: { email, ...values } })
    await startSession(data.accessToken)
    showToast({ message: 'Password changed. You’re signed in.' })
    navigateBack('/editor')
  })
  const message = `If ${email} belongs to an editor, a code is on its way.`
  useAnnouncement(message)

  return (
    <AuthPanel illustrationKey="sailing" message={message}>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon={Hash}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Set password" onPress={submitForm} />
      <Button label="Get a new code" variant="plain" size="medium" onPress={onRequestNewCode} />
    </AuthPanel>
  )
}
