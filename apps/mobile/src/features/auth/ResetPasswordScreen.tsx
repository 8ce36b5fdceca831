import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'

import { FormScreen } from '@/components/screens/FormScreen'

import { RequestCodeForm } from './RequestCodeForm'
import { ResetPasswordForm } from './ResetPasswordForm'

/** The `email` route parameter prefills the first step. */
export function ResetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>()
  const [email, setEmail] = useState(params.email ?? '')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function handleCodeSent(recipient: string): void {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  return (
    <FormScreen title="Reset password" parentHref="/sign-in">
      {isCodeSent ? (
        <ResetPasswordForm email={email} onRequestNewCode={() => setIsCodeSent(false)} />
      ) : (
        <RequestCodeForm defaultEmail={email} onCodeSent={handleCodeSent} />
      )}
    </FormScreen>
  )
}
