import { zodResolver } from '@hookform/resolvers/zod'
import { Redirect, router } from 'expo-router'
import { type ReactNode, useRef } from 'react'
import { useForm } from 'react-hook-form'
import type { TextInput } from 'react-native'

import { signIn } from '@/api/generated/sdk.gen'
import { Button } from '@/components/Button'
import { FormScreen } from '@/components/screens/FormScreen'
import { useAnnouncement } from '@/services/accessibility'

import { AuthPanel } from './AuthPanel'
import { createSubmitHandler } from './createSubmitHandler'
import { EmailField, PasswordField } from './CredentialFields'
import { signInSchema } from './schemas'
import { useIsSignedIn, useSession, useSessionStatus } from './SessionProvider'
import { SubmitButton } from './SubmitButton'

const DEFAULT_MESSAGE = 'For the people who keep the calendar. Visitors never need an account.'
const EXPIRED_MESSAGE = 'You’ve been signed out. Sign in again to pick up where you left off.'

export function SignInRoute(): ReactNode {
  return useIsSignedIn() ? <Redirect href="/editor" /> : <SignInScreen />
}

/** Starts a session. Its parent decides what replaces it. */
export function SignInScreen(): ReactNode {
  const { startSession } = useSession()
  const isExpired = useSessionStatus() === 'expired'
  const passwordRef = useRef<TextInput>(null)
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  })
  useAnnouncement(isExpired ? EXPIRED_MESSAGE : undefined)

  const submitForm = createSubmitHandler(form, async (body) => {
    const { data } = await signIn({ body })
    await startSession(data.accessToken)
  })

  function openPasswordReset(): void {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
  }

  return (
    <FormScreen title="Editor sign-in" parentHref="/more" onBack={() => router.dismissTo('/more')}>
      <AuthPanel illustrationKey="ferry" message={isExpired ? EXPIRED_MESSAGE : DEFAULT_MESSAGE}>
        <EmailField
          control={form.control}
          name="email"
          label="Email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <SubmitButton control={form.control} label="Sign in" onPress={submitForm} />
        <Button
          label="Forgot your password?"
          variant="plain"
          size="medium"
          onPress={openPasswordReset}
        />
      </AuthPanel>
    </FormScreen>
  )
}
