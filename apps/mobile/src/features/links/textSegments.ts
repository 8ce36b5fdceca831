import { findPhoneNumbersInText } from 'libphonenumber-js/min'
import { tokenize } from 'linkifyjs'

const LINK_SCHEME_PATTERN = /^(https?|mailto):/i

export interface TextSegment {
  text: string
  /** Null for plain text. */
  url: string | null
}

/** Splits `text` at its web addresses, email addresses and phone numbers. No character is dropped. */
export function splitTextByLinks(text: string): TextSegment[] {
  return tokenize(text).flatMap((token) => {
    const url = token.toHref('https')
    if (token.isLink && LINK_SCHEME_PATTERN.test(url)) return { text: token.toString(), url }
    return splitTextByPhoneNumbers(token.toString())
  })
}

function splitTextByPhoneNumbers(text: string): TextSegment[] {
  // Otherwise the ", 7" of "508-555-0142, 7 days a week" is parsed as an extension.
  const matches = findPhoneNumbersInText(text.replaceAll(/[,;]/g, '\n'), 'US')
  const segments: TextSegment[] = []
  let offset = 0
  for (const { startsAt, endsAt, number } of matches) {
    segments.push({ text: text.slice(offset, startsAt), url: null })
    segments.push({ text: text.slice(startsAt, endsAt), url: number.getURI() })
    offset = endsAt
  }
  return [...segments, { text: text.slice(offset), url: null }]
}
