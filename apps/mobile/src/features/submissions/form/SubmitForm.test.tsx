import { fireEvent, screen } from '@testing-library/react-native'
import { enterText, pickDateTime, pressButton, pressControl } from '@tests/actions'
import { buildVenue } from '@tests/factories'
import { mockSubmissionServer } from '@tests/fakeSubmissionServer'
import { getRequestBodies } from '@tests/mockApi'
import { renderApp, restartApp } from '@tests/renderApp'
import { failStorageWrites } from '@tests/storageFaults'
import { buildDraft, buildReceipt } from '@tests/submissionFactories'
import { fillEventForm, storeSubmissionData } from '@tests/submitActions'

const END_TIME_ERROR = 'The end time must be after the start time.'

let server

beforeEach(() => {
  server = mockSubmissionServer()
})

async function openDraft(values, { receipts, ...options } = {}) {
  await storeSubmissionData({ draft: buildDraft(values), receipts })
  await renderApp('/submit', options)
}

test.each([
  ['an end time before the start time', 'Ends', '10:00', END_TIME_ERROR],
  ['a date in 2028', 'Date', '2028-01-04', 'Choose a date on or before Dec 31, 2027.'],
])(
  'acceptance check 7: %s shows an inline error and sends nothing',
  async (_name, label, value, expected) => {
    await renderApp('/submit')
    await fillEventForm()
    await pickDateTime(label, value)

    await pressButton('Send for review')

    expect(screen.getByRole('alert', { name: expected })).toBeOnTheScreen()
    expect(getRequestBodies('post', '/submissions')).toEqual([])
  },
)

test('correcting the start time clears the error of the end time', async () => {
  await openDraft({ endTime: '10:00' })
  await pressButton('Send for review')

  await pickDateTime('Starts', '09:00')

  expect(screen.queryByText(END_TIME_ERROR)).toBeNull()
})

test('"Ends the next day" sets the end date', async () => {
  await openDraft({ startTime: '21:00', endTime: '01:00' })
  await pressButton('Send for review')

  await pressButton('Ends the next day')
  await pressButton('Send for review')

  expect(server.submissions[0].payload.endsAt).toBe('2027-07-14T01:00:00-04:00')
})

test('moving the date moves the end date by as many days', async () => {
  await openDraft({ endDate: '2027-07-14' })

  await pickDateTime('Date', '2027-07-20')

  expect(screen.getByText('Wed, Jul 21')).toBeOnTheScreen()
})

test('a suggested venue fills the town, the address and the coordinates', async () => {
  const location = { town: 'westTisbury', address: '1067 State Rd', lat: 41.38, lng: -70.67 }
  await openDraft({}, { venues: [buildVenue({ name: 'Grange Hall', ...location })] })
  fireEvent(screen.getByLabelText('Place'), 'focus')
  await enterText('Place', 'gran')

  await pressButton('Grange Hall, West Tisbury')
  await pressButton('Send for review')

  expect(server.submissions[0].payload).toMatchObject({ place: 'Grange Hall', ...location })
})

describe('after the place of a pinned event is edited', () => {
  beforeEach(async () => {
    const location = { town: 'westTisbury', place: 'Grange Hal', address: '' }
    await openDraft({ ...location, pin: { ...location, lat: 41.38, lng: -70.67 } })
    await enterText('Place', 'Grange Hall')
  })

  test('sends nothing until the pin is kept or removed', async () => {
    await pressButton('Send for review')

    expect(screen.getByRole('alert', { name: 'Keep the pin or remove it.' })).toBeOnTheScreen()
    expect(server.submissions).toEqual([])
  })

  test.each([
    ['Keep pin', { lat: 41.38, lng: -70.67 }],
    ['Remove pin', { lat: null, lng: null }],
  ])('"%s" sends %p', async (label, expected) => {
    await pressButton(label)
    await pressButton('Send for review')

    expect(server.submissions[0].payload).toMatchObject(expected)
  })
})

test('sends the dates of a weekly series without the skipped one', async () => {
  await openDraft()
  await pressButton('Repeats, Never')
  await pressControl('radio', 'Weekly')
  await pressControl('checkbox', 'Thursday')
  await pickDateTime('Until', '2027-07-22')
  await pressControl('checkbox', 'Tue, Jul 20')

  await pressButton('Send for review')

  expect(server.submissions[0].payload.occurrenceDates).toEqual([
    '2027-07-13',
    '2027-07-15',
    '2027-07-22',
  ])
})

test('sends a big weekend with its date range and the contact', async () => {
  await renderApp('/submit')
  await enterText('Title', 'Book Festival')
  await pressControl('radio', 'Big weekend')
  await pickDateTime('First day', '2027-08-06')
  await pickDateTime('Last day', '2027-08-08')
  await enterText('Your email or phone (optional)', 'ada@example.com')

  await pressButton('Send for review')

  expect(server.submissions[0]).toMatchObject({
    kind: 'weekend',
    contact: 'ada@example.com',
    payload: { title: 'Book Festival', startDate: '2027-08-06', endDate: '2027-08-08' },
  })
})

test('restores the draft after a restart', async () => {
  await renderApp('/submit')
  await enterText('Title', 'Porch Po')

  await restartApp('/submit')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Porch Po')
})

test('does not restore a draft that was sent', async () => {
  await openDraft()
  await pressButton('Send for review')

  await restartApp('/submit')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
})

test('restores a draft that the server refused', async () => {
  server.handlePost = () => [422, { message: 'This can’t be saved.' }]
  await openDraft()
  await pressButton('Send for review')

  await restartApp('/submit')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toddler Story Time')
})

test('discarding the draft empties the form', async () => {
  await openDraft()

  await pressButton('Discard draft')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
})

test.each([
  ['2027-07-10', 0],
  ['2027-07-09', 1],
])('with five receipts from %s, sends %i more on July 10', async (createdDate, expectedCount) => {
  await openDraft({}, { receipts: Array.from({ length: 5 }, () => buildReceipt({ createdDate })) })

  await pressButton('Send for review')

  expect(server.submissions).toHaveLength(expectedCount)
})

test('a 4xx keeps the form and shows the server’s message', async () => {
  server.handlePost = () => [422, { message: 'This can’t be saved.' }]
  await openDraft()

  await pressButton('Send for review')

  expect(screen.getByRole('alert', { name: 'This can’t be saved.' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toddler Story Time')
})

test('shows the message of a refused field once', async () => {
  const message = 'That port doesn’t exist.'
  server.handlePost = () => [422, { message, fieldErrors: { 'payload.url': message } }]
  await openDraft({ url: 'example.com:99999' })

  await pressButton('Send for review')

  expect(screen.getAllByText(message)).toHaveLength(1)
})

test('a failed storage write keeps the form, says so and sends nothing', async () => {
  await openDraft()
  failStorageWrites()

  await pressButton('Send for review')

  expect(screen.getByRole('alert', { name: /your phone couldn’t save it/ })).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toddler Story Time')
  expect(server.submissions).toEqual([])
})
