import { screen } from '@testing-library/react-native'
import {
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
  TABLET_WINDOW,
} from '@tests/actions'
import { buildGuide, buildSponsor } from '@tests/factories'
import { renderApp } from '@tests/renderApp'

const BEACH_GUIDE = buildGuide({ title: 'Beach days', category: 'kids', seasons: ['summer'] })
const WINTER_GUIDE = buildGuide({
  title: 'Quiet days',
  seasons: ['winter'],
  updatedAt: '2027-07-09T09:00:00-04:00',
})
const guides = [WINTER_GUIDE, BEACH_GUIDE]

it('acceptance check 1: shows the empty state without guides', async () => {
  await renderApp('/guides')

  expect(screen.getByRole('heading', { name: 'No guides yet' })).toBeOnTheScreen()
})

it('acceptance check 10: lists the summer guide first in July', async () => {
  await renderApp('/guides', { guides })

  expect(screen.getAllByRole('button', { name: /days/ })[0]).toHaveAccessibleName(
    'Beach days, In season, Kids, Updated Jul 2',
  )
})

it('hides guides of other categories when a chip is selected', async () => {
  await renderApp('/guides', { guides })

  await pressControl('radio', 'Kids')

  expect(screen.getByRole('button', { name: /days/ })).toHaveTextContent(/Beach days/)
})

it('announces the number of guides in the selected category', async () => {
  const { services } = await renderApp('/guides', { guides })

  await pressControl('radio', 'Kids')

  expect(services.accessibility.announceMessage).toHaveBeenLastCalledWith('1 guide')
})

it('clears a category that has no guides', async () => {
  await renderApp('/guides', { guides })
  await pressControl('radio', 'Weddings')

  await pressButton('Show all guides')

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked()
})

it('opens the link of the sponsor banner', async () => {
  const { services } = await renderApp('/guides', {
    guides,
    sponsors: [buildSponsor({ slot: 'guides' })],
  })

  await pressControl('link', 'Sponsor: Harbor Cycles')

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/cycles')
})

it('opens a guide as a screen on a phone', async () => {
  await renderApp('/guides', { guides })

  await pressButton(/Quiet days/)

  expect(screen).toHavePathname(`/guides/${WINTER_GUIDE.id}`)
})

it('shows the first guide beside the list on a tablet', async () => {
  await renderApp('/guides', { guides, window: TABLET_WINDOW })

  expect(screen.getByRole('heading', { name: 'Beach days' })).toBeOnTheScreen()
})

it('resets the detail pane to the first guide when the category changes', async () => {
  await renderApp('/guides', { guides, window: TABLET_WINDOW })
  await pressButton(/Quiet days/)

  await pressControl('radio', 'Kids')

  expect(screen.getByRole('heading', { name: 'Beach days' })).toBeOnTheScreen()
})

it('keeps the selection across a rotation', async () => {
  await renderApp('/guides', { guides, window: TABLET_WINDOW })
  await pressButton(/Quiet days/)

  resizeWindow(PHONE_WINDOW)
  resizeWindow(TABLET_WINDOW)

  expect(screen.getByRole('heading', { name: 'Quiet days' })).toBeOnTheScreen()
})
