import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { requestResetCode } from '@/api/generated/sdk.gen'
import { Button } from '@/components/Button'

import { AuthPanel } from './AuthPanel'
import { createSubmitHandler } from './createSubmitHandler'
import { EmailField } from './CredentialFields'
import { resetCodeSchema } from './schemas'
import { SubmitButton } from './SubmitButton'

interface RequestCodeFormProps {
  defaultEmail: string
  onCodeSent: (email: string) => void
}

export function RequestCodeForm({ defaultEmail, onCodeSent }: RequestCodeFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(resetCodeSchema),
    defaultValues: { email: defaultEmail },
  })
  const submitForm = createSubmitHandler(form, async (body) => {
    await requestResetCode({ body })
    onCodeSent(body.email)
  })

  return (
    <AuthPanel illustrationKey="sailing" message="We’ll email you a code to set a new password.">
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Email me a code" onPress={submitForm} />
      <Button
        label="I already have a code"
        variant="plain"
        size="medium"
        onPress={form.handleSubmit(({ email }) => onCodeSent(email))}
      />
    </AuthPanel>
  )
}
