import { zodResolver } from '@hookform/resolvers/zod'
import { type ReactNode, useRef } from 'react'
import { useForm } from 'react-hook-form'
import type { TextInput } from 'react-native'

import { changePassword } from '@/api/generated/sdk.gen'
import { navigateBack } from '@/components/screens/BackButton'
import { FormScreen } from '@/components/screens/FormScreen'
import { useShowToast } from '@/components/ToastProvider'

import { AuthPanel } from './AuthPanel'
import { createSubmitHandler } from './createSubmitHandler'
import { PasswordField } from './CredentialFields'
import { changePasswordSchema, NEW_PASSWORD_HINT } from './schemas'
import { useSession } from './SessionProvider'
import { SubmitButton } from './SubmitButton'

export function ChangePasswordScreen(): ReactNode {
  const { startSession } = useSession()
  const showToast = useShowToast()
  const newPasswordRef = useRef<TextInput>(null)
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  })
  const submitForm = createSubmitHandler(form, async (body) => {
    const { data } = await changePassword({ body })
    await startSession(data.accessToken)
    showToast({ message: 'Password changed' })
    navigateBack('/editor')
  })

  return (
    <FormScreen title="Change password" parentHref="/editor">
      <AuthPanel illustrationKey="sailing" message="Your other devices will be signed out.">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          ref={newPasswordRef}
          control={form.control}
          name="newPassword"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
        <SubmitButton control={form.control} label="Change password" onPress={submitForm} />
      </AuthPanel>
    </FormScreen>
  )
}
