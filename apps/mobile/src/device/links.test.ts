import { openBrowserAsync } from 'expo-web-browser'
import { Linking, Platform } from 'react-native'

import { links } from './links'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }))

it('opens a website in the in-app browser, with a lowercase scheme', async () => {
  await links.openInAppBrowser('Https://fair.example/Tickets')

  expect(openBrowserAsync).toHaveBeenCalledWith('https://fair.example/Tickets')
})

it('passes a phone number to the system', async () => {
  await links.openExternalApp('tel:+15085550142')

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15085550142')
})

it('rejects when no app handles a URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'))
  Linking.canOpenURL.mockResolvedValueOnce(false)

  await expect(links.openExternalApp('tel:+15085550142')).rejects.toThrow('Unable to open URL')
})

it('resolves when the user cancels a phone call', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'))
  Linking.canOpenURL.mockResolvedValueOnce(true)

  await expect(links.openExternalApp('tel:+15085550142')).resolves.toBeUndefined()
})

it('opens directions to coordinates', async () => {
  await links.openDirections({
    searchQuery: 'Grange Hall',
    coordinates: { lat: 41.38, lng: -70.67 },
  })

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.38,-70.67',
      android: 'geo:0,0?q=41.38,-70.67',
    }),
  )
})

it('searches for a destination that has no coordinates', async () => {
  await links.openDirections({ searchQuery: 'Surf & Turf, MA', coordinates: null })

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=Surf%20%26%20Turf%2C%20MA',
      android: 'geo:0,0?q=Surf%20%26%20Turf%2C%20MA',
    }),
  )
})

it('subscribes in Calendar on iOS and on Google Calendar’s website on Android', async () => {
  const [openUrl, expectedUrl] = Platform.select({
    ios: [Linking.openURL, 'webcal://tidings.example/calendar.ics?town=chilmark&category=art'],
    android: [
      openBrowserAsync,
      'https://calendar.google.com/calendar/render?cid=webcal%3A%2F%2Ftidings.example%2Fcalendar.ics%3Ftown%3Dchilmark%26category%3Dart',
    ],
  })

  await links.openCalendarSubscription(
    'https://tidings.example/calendar.ics?town=chilmark&category=art',
  )

  expect(openUrl).toHaveBeenCalledWith(expectedUrl)
})

it('opens the app’s page in Settings', async () => {
  await links.openSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
