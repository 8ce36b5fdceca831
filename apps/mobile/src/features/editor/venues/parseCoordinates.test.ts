import { parseCoordinates } from './parseCoordinates'

it.each([
  '41.3812, -70.6745',
  '41.3812,-70.6745',
  '(41.3812, -70.6745)',
  ' 41.3812 −70.6745 ',
  '41.38120° N, 70.67450° W',
])('reads "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 41.3812, lng: -70.6745 })
})

it.each(['', '41.3812', 'State Road', '41°22′52″N 70°40′28″W'])('refuses "%s"', (text) => {
  expect(parseCoordinates(text)).toBeUndefined()
})
