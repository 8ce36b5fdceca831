import { Appearance } from 'react-native'

import { appearance } from './appearance'

it.each([
  ['automatic', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the preference %s as the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

  appearance.applyPreference(preference)

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme)
})
