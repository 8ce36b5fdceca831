import * as z from 'zod'

import { zResetPasswordInput } from '@/api/generated/zod.gen'

const { code: apiCode, newPassword: apiNewPassword } = zResetPasswordInput.shape

export const NEW_PASSWORD_HINT = `At least ${apiNewPassword.minLength} characters.`

const email = z.string().trim().includes('@', 'Enter your email address.')

const newPassword = z
  .string()
  .refine(
    (value) => apiNewPassword.safeParse(value).success,
    `Use ${apiNewPassword.minLength} to ${apiNewPassword.maxLength} characters.`,
  )

const code = z
  .string()
  .overwrite((value) => value.replace(/\s/g, ''))
  .refine(
    (value) => apiCode.safeParse(value).success,
    `Enter the ${apiCode.minLength} digits from the email.`,
  )

export const signInSchema = z.object({
  email,
  password: z.string().min(1, 'Enter your password.'),
})

export const resetCodeSchema = z.object({ email })

export const resetPasswordSchema = z.object({ code, newPassword })

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword,
})
