import { screen } from '@testing-library/react-native'
import { pressButton, TABLET_WINDOW } from '@tests/actions'
import { editRecord, storeBookmarks } from '@tests/bookmarkFixtures'
import { buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp } from '@tests/renderApp'
import { buildReceipt } from '@tests/submissionFactories'
import { storeSubmissionData } from '@tests/submitActions'

const ROW_HEADINGS = [
  ['Submit an event', 'Submit an event'],
  ['Saved', 'Saved'],
  ['My submissions', 'My submissions'],
  ['Subscribe in your calendar', 'Subscribe'],
  ['Appearance', 'Appearance'],
  ['Privacy', 'Privacy'],
  ['About', 'About Tidings'],
  ['Editor sign-in', 'Editor sign-in'],
]

it('acceptance check 1: shows its rows without counts when there is no data', async () => {
  await renderApp('/more')

  expect(screen.getByRole('button', { name: 'Saved' })).toHaveTextContent('Saved')
  expect(screen.getByRole('button', { name: 'My submissions' })).toHaveTextContent('My submissions')
})

it.each(ROW_HEADINGS)('opens "%s" as a screen on a phone', async (label, heading) => {
  await renderApp('/more')

  await pressButton(label)

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen()
})

it.each(ROW_HEADINGS)('shows "%s" in the detail pane on a tablet', async (label, heading) => {
  await renderApp('/more', { window: TABLET_WINDOW })

  await pressButton(label)

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen()
  expect(screen).toHavePathname('/more')
})

it('opens the editor home when signed in', async () => {
  await renderApp('/more', { services: createFakeServices({ token: 'token' }) })

  await pressButton('Editor')

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen()
})

it('summarizes submissions by their highest-priority status', async () => {
  const receipts = [buildReceipt({ status: 'sent' }), buildReceipt({ status: 'approved' })]
  await storeSubmissionData({ receipts })

  await renderApp('/more', { services: createFakeServices({ isOnline: false }) })

  expect(screen.getByRole('button', { name: 'My submissions' })).toHaveTextContent(/1 approved$/)
})

it('shows the number of saved items', async () => {
  const weekends = [buildWeekend()]
  await storeBookmarks({ weekends })

  await renderApp('/more', { weekends })

  expect(screen.getByRole('button', { name: 'Saved' })).toHaveTextContent('Saved1')
})

it('reports a change to a saved item', async () => {
  const weekend = buildWeekend()
  await storeBookmarks({ weekends: [weekend] })
  await renderApp('/more', { weekends: [weekend] })

  await editRecord(weekend, { scheduleStatus: 'canceled' })

  expect(screen.getByText('1 change')).toBeOnTheScreen()
})
