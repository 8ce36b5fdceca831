import { render, screen } from '@testing-library/react-native'

import { IosPinMap } from './IosPinMap'

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Overlay: 'Overlay',
}))

beforeEach(() => {
  render(<IosPinMap lat={41.38} lng={-70.67} />)
})

it('puts the marker at the coordinates', () => {
  const { coordinate } = screen.UNSAFE_getByType('Marker').props

  expect(coordinate).toEqual({ latitude: 41.38, longitude: -70.67 })
})

it('frames the whole island', () => {
  expect(screen.UNSAFE_getByType('MapView').props.initialRegion).toEqual({
    latitude: expect.closeTo(41.392, 3),
    longitude: expect.closeTo(-70.644, 3),
    latitudeDelta: expect.closeTo(0.231, 3),
    longitudeDelta: expect.closeTo(0.492, 3),
  })
})

it('bounds a tile by its north-east and south-west corners', () => {
  const [firstTile] = screen.UNSAFE_getAllByType('Overlay')

  expect(firstTile.props.bounds).toEqual([
    [expect.closeTo(41.7713, 4), expect.closeTo(-70.6641, 4)],
    [expect.closeTo(41.5086, 4), expect.closeTo(-71.0156, 4)],
  ])
})
