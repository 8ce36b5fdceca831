import { screen } from '@testing-library/react-native'
import { pressButton, pressControl, returnFromBackground, TABLET_WINDOW } from '@tests/actions'
import { buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp, restartApp } from '@tests/renderApp'
import { failStorageWrites } from '@tests/storageFaults'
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

describe('More', () => {
  async function renderWithSavedWeekend() {
    const weekend = buildWeekend()
    await renderApp(`/weekends/${weekend.id}`, { weekends: [weekend] })
    await pressButton('Save')
    return restartApp('/more', { weekends: [weekend] })
  }

  it('acceptance check 1: shows its rows without counts when there is no data', async () => {
    await renderApp('/more')

    expect(screen.getByRole('button', { name: 'Saved' })).toHaveTextContent('Saved')
    expect(screen.getByRole('button', { name: 'My submissions' })).toHaveTextContent(
      'My submissions',
    )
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

  it('summarizes submissions by their most notable status', async () => {
    const receipts = [buildReceipt({ status: 'sent' }), buildReceipt({ status: 'approved' })]
    await storeSubmissionData({ receipts })

    await renderApp('/more', { services: createFakeServices({ isOnline: false }) })

    expect(screen.getByRole('button', { name: 'My submissions' })).toHaveTextContent(/1 approved$/)
  })

  it('shows the number of saved items', async () => {
    await renderWithSavedWeekend()

    expect(screen.getByRole('button', { name: 'Saved' })).toHaveTextContent('Saved1')
  })

  it('reports a change to a saved item', async () => {
    const { content } = await renderWithSavedWeekend()
    content.weekends = [
      {
        ...content.weekends[0],
        scheduleStatus: 'canceled',
        updatedAt: '2027-07-10T09:00:00-04:00',
      },
    ]

    await returnFromBackground()

    expect(screen.getByText('1 change to your plans')).toBeOnTheScreen()
  })
})

describe('Appearance', () => {
  it('applies the selected theme', async () => {
    const { services } = await renderApp('/appearance')

    await pressControl('radio', 'Dark')

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F3EEE4' })
    expect(services.appearance.applyPreference).toHaveBeenLastCalledWith('dark')
  })

  it('keeps the theme after a restart', async () => {
    await renderApp('/appearance')
    await pressControl('radio', 'Dark')

    await restartApp('/more')

    expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/)
  })

  it('reports a failed write', async () => {
    await renderApp('/appearance')
    failStorageWrites()

    await pressControl('radio', 'Dark')

    expect(screen.getByText(/^That setting couldn’t be saved/)).toBeOnTheScreen()
  })
})

describe('About', () => {
  it('opens an email to the contact address', async () => {
    const { services } = await renderApp('/about')

    await pressButton('Write to the editor')

    expect(services.links.openExternalApp).toHaveBeenCalledWith('mailto:hello@tidings.example')
  })

  it('credits the shoreline data', async () => {
    await renderApp('/about')

    expect(screen.getByText(/GSHHG.*LGPL-3\.0-or-later/)).toBeOnTheScreen()
  })
})

describe('Subscribe', () => {
  it('subscribes to the weekends feed by default', async () => {
    const { services } = await renderApp('/subscribe')

    await pressButton('Subscribe')

    expect(services.links.openCalendarSubscription).toHaveBeenCalledWith(
      'https://tidings.example/weekends.ics',
    )
  })

  it('shares the link of a filtered events feed', async () => {
    const { services } = await renderApp('/subscribe')
    await pressControl('radio', 'Events')
    await pressControl('radio', 'Edgartown')
    await pressControl('radio', 'Music')

    await pressButton('Share')

    expect(services.shareSheet.shareText).toHaveBeenCalledWith({
      title: 'Music in Edgartown',
      message: 'https://tidings.example/calendar.ics?town=edgartown&category=music',
    })
  })

  it('suggests sharing if no calendar app opens', async () => {
    const { services } = await renderApp('/subscribe')
    services.links.openCalendarSubscription.mockRejectedValue(new Error('No handler for webcal:'))

    await pressButton('Subscribe')

    expect(
      screen.getByText('No calendar app opened. Try sharing the link instead.'),
    ).toBeOnTheScreen()
  })
})
