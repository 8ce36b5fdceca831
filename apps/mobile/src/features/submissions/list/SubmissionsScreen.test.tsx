import { screen } from '@testing-library/react-native'
import {
  pickDateTime,
  pressButton,
  pressControl,
  returnFromBackground,
  setOnline,
} from '@tests/actions'
import { buildEvent, buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { mockSubmissionServer } from '@tests/fakeSubmissionServer'
import { renderApp, restartApp } from '@tests/renderApp'
import { failStorageWrites } from '@tests/storageFaults'
import { buildDraft, buildReceipt } from '@tests/submissionFactories'
import { fillEventForm, storeSubmissionData } from '@tests/submitActions'

let server

beforeEach(() => {
  server = mockSubmissionServer()
})

async function openReceipt(receipt, { draft, ...options } = {}) {
  await storeSubmissionData({ draft, receipts: [receipt] })
  return renderApp('/submissions', options)
}

test('acceptance check 6: an offline submission is Queued, then Sent, then listed once approved', async () => {
  const { content } = await renderApp('/submit', {
    services: createFakeServices({ isOnline: false }),
  })
  await fillEventForm({ date: '2027-07-10' })
  await pressButton('Send for review')
  await pressButton('My submissions')
  expect(screen.getByText('Queued')).toBeOnTheScreen()

  await setOnline(true)
  expect(screen.getByText('Sent')).toBeOnTheScreen()

  const [submission] = server.submissions
  submission.status = 'approved'
  content.events.push(buildEvent({ ...submission.payload, id: submission.recordId }))
  await returnFromBackground()
  expect(screen.getByText('Approved')).toBeOnTheScreen()

  await pressButton('Back')
  await pressControl('tab', 'Events')
  expect(screen.getByText('Toddler Story Time')).toBeOnTheScreen()
})

test('sends a queued submission on launch', async () => {
  await openReceipt(buildReceipt({ status: 'queued' }))

  expect(screen.getByText('Sent')).toBeOnTheScreen()
})

test('sends a rate-limited submission again on foreground', async () => {
  server.handlePost = () => [429, { message: 'Try again tomorrow.' }]
  await openReceipt(buildReceipt({ status: 'queued' }))
  server.handlePost = server.storeSubmission

  await returnFromBackground()

  expect(screen.getByText('Sent')).toBeOnTheScreen()
})

test('opening the screen loads a rejection and its note', async () => {
  await storeSubmissionData({ draft: buildDraft() })
  await renderApp('/submit')
  await pressButton('Send for review')
  Object.assign(server.submissions[0], { status: 'rejected', reviewNote: 'Check the date.' })

  await pressButton('My submissions')

  expect(screen.getByText('Rejected')).toBeOnTheScreen()
  expect(screen.getByText('Check the date.')).toBeOnTheScreen()
})

test.each([
  ['event', 'events', buildEvent()],
  ['weekend', 'weekends', buildWeekend()],
])('an approved %s opens its record', async (kind, collection, record) => {
  const receipt = buildReceipt({ status: 'approved', recordId: record.id, values: { kind } })
  await openReceipt(receipt, { [collection]: [record] })

  await pressButton(/^View/)

  expect(screen).toHavePathname(`/${collection}/${record.id}`)
})

test.each(['rejected', 'failed'])(
  'a %s submission is edited and sent under a new id',
  async (status) => {
    const receipt = buildReceipt({ status })
    await openReceipt(receipt)

    await pressButton(/^Edit and send again/)
    await pickDateTime('Date', '2027-07-24')
    await pressButton('Send for review')

    expect(server.submissions).toMatchObject([
      {
        id: expect.not.stringContaining(receipt.id),
        payload: { title: 'Toddler Story Time', startsAt: '2027-07-24T10:30:00-04:00' },
      },
    ])
  },
)

test('a failed receipt is no longer listed once the form is sent again', async () => {
  server.handlePost = () => [422, { message: 'This can’t be saved.' }]
  await storeSubmissionData({ draft: buildDraft() })
  await renderApp('/submit')
  await pressButton('Send for review')
  server.handlePost = server.storeSubmission

  await pressButton('Send for review')
  await pressButton('My submissions')

  expect(screen.getByText('Sent')).toBeOnTheScreen()
  expect(screen.queryByText('Not sent')).toBeNull()
})

test('keeps an unrelated draft if the user declines to replace it', async () => {
  const draft = buildDraft({ title: 'Porch Poetry' })
  const { services } = await openReceipt(buildReceipt({ status: 'failed' }), { draft })
  services.dialogs.requestConfirmation.mockResolvedValue(false)

  await pressButton(/^Edit and send again/)
  await pressButton('New submission')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Porch Poetry')
})

test('"Report a change" opens an email that identifies the submission', async () => {
  const receipt = buildReceipt()
  const { services } = await openReceipt(receipt)

  await pressButton('Report a change')

  expect(services.links.openExternalApp).toHaveBeenCalledWith(
    expect.stringMatching(`^mailto:hello@tidings.example.*${receipt.id}`),
  )
})

test('a past submission offers no link to its record', async () => {
  const values = { kind: 'weekend', startDate: '2027-07-03', endDate: '2027-07-05' }

  await openReceipt(buildReceipt({ status: 'approved', recordId: 'a1', values }))

  expect(screen.queryByRole('button', { name: /^View/ })).not.toBeOnTheScreen()
})

describe('removing a receipt', () => {
  const pressRemove = () => pressButton('Remove from this list: Toddler Story Time')

  test('unlists it', async () => {
    await openReceipt(buildReceipt({ status: 'rejected' }))

    await pressRemove()

    expect(screen.queryByText('Toddler Story Time')).not.toBeOnTheScreen()
  })

  test('clears its status from More', async () => {
    await openReceipt(buildReceipt({ status: 'rejected' }))

    await pressRemove()
    await restartApp('/more')

    expect(screen.queryByText('1 rejected')).not.toBeOnTheScreen()
  })

  test('keeps it if the user cancels', async () => {
    const { services } = await openReceipt(buildReceipt({ status: 'rejected' }))
    services.dialogs.requestConfirmation.mockResolvedValue(false)

    await pressRemove()

    expect(screen.getByText('Toddler Story Time')).toBeOnTheScreen()
  })

  test('reports a failed write', async () => {
    await openReceipt(buildReceipt({ status: 'rejected' }))
    failStorageWrites()

    await pressRemove()

    expect(screen.getByText('That couldn’t be removed. Please try again.')).toBeOnTheScreen()
  })

  test('is not offered while it awaits review', async () => {
    await openReceipt(buildReceipt({ status: 'sent' }))

    expect(screen.queryByRole('button', { name: /^Remove/ })).not.toBeOnTheScreen()
  })
})
