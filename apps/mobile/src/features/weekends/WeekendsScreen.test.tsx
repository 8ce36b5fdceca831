import { screen } from '@testing-library/react-native'
import { pressButton, TABLET_WINDOW } from '@tests/actions'
import { buildWeekend } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp, restartApp } from '@tests/renderApp'

const FAIR = buildWeekend({ title: 'Fair', url: 'https://example.com/fair' })
const REGATTA = buildWeekend({ title: 'Regatta', startDate: '2027-09-03', endDate: '2027-09-06' })
const weekends = [FAIR, REGATTA]

it('acceptance check 1: shows the empty state without weekends', async () => {
  await renderApp('/')

  expect(screen.getByRole('heading', { name: 'No big weekends yet' })).toBeOnTheScreen()
})

it('lists weekends under month headers', async () => {
  await renderApp('/', { weekends })

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children)
  expect(headings).toEqual(['Weekends', 'August', 'September'])
})

it('tags only a weekend that overlaps a holiday', async () => {
  const holidays = [{ date: '2027-09-06', name: 'Labor Day', countryCode: 'US' }]

  await renderApp('/', { weekends, holidays })

  expect(screen.getByRole('button', { name: /Long weekend/ })).toHaveAccessibleName(
    'Regatta, Sep 3 – 6, Long weekend, West Tisbury, In 55 days',
  )
})

it('lists a canceled weekend without a countdown', async () => {
  await renderApp('/', { weekends: [{ ...FAIR, scheduleStatus: 'canceled' }] })

  expect(screen.getByLabelText('Canceled, Fair, Aug 12 – 15, West Tisbury')).toBeOnTheScreen()
})

it('opens the website from Site', async () => {
  const { services } = await renderApp('/', { weekends })

  await pressButton('Site for Fair')

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/fair')
})

it('hides Site without a URL', async () => {
  await renderApp('/', { weekends })

  expect(screen.getByRole('button', { name: /^Site/ })).toHaveAccessibleName('Site for Fair')
})

it('omits a cached weekend that has ended', async () => {
  await renderApp('/', { weekends })
  jest.setSystemTime(new Date('2027-08-16T00:30:00-04:00'))

  await restartApp('/', { services: createFakeServices({ isOnline: false }) })

  expect(screen.getByLabelText(/^(Fair|Regatta)/)).toHaveTextContent(/Regatta/)
})

it('opens a weekend as a screen on a phone', async () => {
  await renderApp('/', { weekends })

  await pressButton(/^Regatta/)

  expect(screen).toHavePathname(`/weekends/${REGATTA.id}`)
})

it('shows the first weekend beside the list on a tablet', async () => {
  await renderApp('/', { weekends, window: TABLET_WINDOW })

  expect(screen.getByRole('heading', { name: 'Fair' })).toBeOnTheScreen()
})

it('changes the detail pane without navigating on a tablet', async () => {
  await renderApp('/', { weekends, window: TABLET_WINDOW })

  await pressButton(/^Regatta/)

  expect(screen.getByRole('heading', { name: 'Regatta' })).toBeOnTheScreen()
  expect(screen).toHavePathname('/')
})
