import { splitTextByLinks } from './textSegments'

const DESCRIPTION =
  'Tickets (https://fair.example/tickets).\n\nAges 5-12, ZIP 02575. Call 508-555-0142.'

function listUrls(text) {
  return splitTextByLinks(text).flatMap(({ url }) => url ?? [])
}

it('links a URL and a phone number, but no punctuation, age range or ZIP code', () => {
  expect(listUrls(DESCRIPTION)).toEqual(['https://fair.example/tickets', 'tel:+15085550142'])
})

it('preserves every character', () => {
  const segments = splitTextByLinks(DESCRIPTION)

  expect(segments.map(({ text }) => text).join('')).toBe(DESCRIPTION)
})

it.each([
  ['See mvmuseum.org.', 'https://mvmuseum.org'],
  ['Write to tickets@example.com', 'mailto:tickets@example.com'],
  ['Call (508) 555-0142, 7 days a week', 'tel:+15085550142'],
  ['https://fair.example/508-555-0142', 'https://fair.example/508-555-0142'],
])('finds one link in "%s"', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl])
})

it.each(['ftp://example.com/menu', 'file:///menu.pdf', 'javascript:alert(1)'])(
  'does not link "%s"',
  (text) => {
    expect(listUrls(text)).toEqual([])
  },
)
