import { screen } from '@testing-library/react-native'
import { enterText, pressButton } from '@tests/actions'
import { getRequestBodies } from '@tests/mockApi'
import { fillNewVenue } from '@tests/venueActions'

const MAP_LABEL = 'The pin on a map of the island'

const getSavedBody = () => getRequestBodies('put', '/venues/')[0]

it('creates a venue from a name and a town', async () => {
  await fillNewVenue()

  await pressButton('Save')

  expect(getSavedBody()).toEqual({
    name: 'Tabernacle',
    town: 'oakBluffs',
    address: null,
    aliases: [],
  })
})

it('saves one alias per line', async () => {
  await fillNewVenue()
  await enterText('Other names (optional)', 'Trinity Park\n\n The Campground ')

  await pressButton('Save')

  expect(getSavedBody().aliases).toEqual(['Trinity Park', 'The Campground'])
})

it('saves pasted coordinates', async () => {
  await fillNewVenue()
  await enterText('Coordinates (optional)', '41.4553, -70.5606')

  await pressButton('Save')

  expect(getSavedBody()).toMatchObject({ lat: 41.4553, lng: -70.5606 })
})

it('refuses coordinates that are off the island', async () => {
  await fillNewVenue()
  await enterText('Coordinates (optional)', '41.4553, 70.5606')

  await pressButton('Save')

  expect(screen.getByRole('alert')).toHaveTextContent(/off the island/)
})

it('shows the coordinates on a map', async () => {
  await fillNewVenue()

  await enterText('Coordinates (optional)', '41.4553, -70.5606')

  expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen()
})

it('shows no map for coordinates that are off the island', async () => {
  await fillNewVenue()

  await enterText('Coordinates (optional)', '41.4553, 70.5606')

  expect(screen.queryByLabelText(MAP_LABEL)).toBeNull()
})
