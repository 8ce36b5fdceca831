import { sourceSchema, toSourceInput } from './sourceValues'

const VALUES = { name: 'Library', venueId: null, town: 'chilmark', category: 'other' }

it.each([
  ['webcal://library.example/a.ics', 'https://library.example/a.ics'],
  [' WEBCALS://library.example/a.ics ', 'https://library.example/a.ics'],
  ['library.example/?ical=1', 'https://library.example/?ical=1'],
  ['http://library.example/a.ics', 'http://library.example/a.ics'],
])('sends the URL "%s" as %s', (url, expectedUrl) => {
  expect(toSourceInput(sourceSchema.parse({ ...VALUES, url })).url).toBe(expectedUrl)
})

it.each([
  [' ', 'Enter the calendar’s address.'],
  ['ftp://library.example/a.ics', 'Enter a web address, like https://example.com.'],
  ['library', 'Enter a web address, like https://example.com.'],
])('rejects the URL "%s"', (url, message) => {
  expect(sourceSchema.safeParse({ ...VALUES, url }).error.issues).toMatchObject([{ message }])
})
