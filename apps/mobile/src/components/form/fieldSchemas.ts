// Schemas for text inputs. Each takes its length limits from a field of a generated API schema.
import * as z from 'zod'

import { formatNumber } from '@/domain/textFormats'

/** The pattern has no dot, so that "example.com:8080" is a host and a port. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i
const WEB_URL_PATTERN = /^https?:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i
const DOTTED_HOST_PATTERN = /^[^./]+\.[^./]/
const MIN_PHONE_DIGIT_COUNT = 7

/** Like the server, counts the code points of the trimmed text in NFC. */
export function createTextSchema(
  apiField: z.ZodType,
  requiredMessage = 'Fill this in.',
): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const issue = apiField.safeParse(text.normalize('NFC')).error?.issues[0]
      if (issue?.code === 'too_small') {
        const message = text ? `Use at least ${issue.minimum} characters.` : requiredMessage
        context.addIssue({ code: 'custom', message })
      } else if (issue?.code === 'too_big') {
        const message = `Use at most ${formatNumber(Number(issue.maximum))} characters.`
        context.addIssue({ code: 'custom', message })
      }
    })
}

/** Accepts blank text, an http(s) URL, or a host name without a scheme. */
export function createUrlSchema(apiField: z.ZodType): z.ZodString {
  return createTextSchema(apiField).refine(
    (text) => text === '' || isWebUrl(text),
    'Enter a web address, like https://example.com.',
  )
}

/** Accepts blank text or a phone number in any notation. */
export function createPhoneSchema(apiField: z.ZodType): z.ZodString {
  return createTextSchema(apiField).refine(
    (text) => text === '' || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
    'Enter a phone number, like 508-555-0142.',
  )
}

export function toOptionalText(text: string): string | null {
  return text.trim() || null
}

export function toOptionalUrl(text: string): string | null {
  return text.trim() ? addDefaultScheme(text.trim()) : null
}

export function addDefaultScheme(text: string): string {
  return SCHEME_PATTERN.test(text) ? text : `https://${text}`
}

function isWebUrl(text: string): boolean {
  const isSingleWord = !SCHEME_PATTERN.test(text) && !DOTTED_HOST_PATTERN.test(text)
  return !isSingleWord && WEB_URL_PATTERN.test(addDefaultScheme(text))
}
