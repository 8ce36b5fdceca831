import { zEventPayload } from '@/api/generated/zod.gen'

import { createPhoneSchema, createTextSchema, createUrlSchema, toOptionalUrl } from './fieldSchemas'

const { title, description, url, phone } = zEventPayload.shape

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message

describe('createTextSchema', () => {
  const schema = createTextSchema(title, 'Enter a title.')

  test.each([
    ['blank text', '   ', 'Enter a title.'],
    ['2 characters and padding', ' ab ', 'Use at least 3 characters.'],
    ['2 astral code points', '🎺🎺', 'Use at least 3 characters.'],
    ['121 characters', 'a'.repeat(121), 'Use at most 120 characters.'],
  ])('rejects %s', (_name, text, expected) => {
    expect(getMessage(schema, text)).toBe(expected)
  })

  test.each([
    ['120 astral code points', '🎺'.repeat(120)],
    ['120 decomposed accents', 'e\u0301'.repeat(120)],
    ['120 characters and padding', ` ${'a'.repeat(120)} `],
  ])('accepts %s', (_name, text) => {
    expect(getMessage(schema, text)).toBeUndefined()
  })

  test('reads the limit of an optional field', () => {
    expect(getMessage(createTextSchema(description), 'a'.repeat(2001))).toBe(
      'Use at most 2,000 characters.',
    )
  })
})

describe('createUrlSchema', () => {
  test.each([
    '',
    'mvmuseum.org',
    'example.com:8080/a',
    'HTTP://example.com/?day=1&copy=2',
    'example.com/@mv',
  ])('accepts %p', (text) => {
    expect(getMessage(createUrlSchema(url), text)).toBeUndefined()
  })

  test.each([
    'javascript:alert(1)',
    'ftp://example.com',
    'tickets',
    'me@example.com',
    'https://',
    'a b.com',
  ])('rejects %p', (text) => {
    expect(getMessage(createUrlSchema(url), text)).toBe(
      'Enter a web address, like https://example.com.',
    )
  })
})

test('toOptionalUrl defaults the scheme to https', () => {
  expect(toOptionalUrl(' mvmuseum.org ')).toBe('https://mvmuseum.org')
})

test('createPhoneSchema rejects fewer than 7 digits', () => {
  expect(getMessage(createPhoneSchema(phone), '555-014')).toBe(
    'Enter a phone number, like 508-555-0142.',
  )
})
