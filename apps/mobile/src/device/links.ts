import { canOpenURL, openSettings, openURL } from 'expo-linking'
import { openBrowserAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

import type { Destination, LinkService } from '@/services/Services'

const GOOGLE_CALENDAR_URL = 'https://calendar.google.com/calendar/render'

export const links: LinkService = {
  async openInAppBrowser(url) {
    await openBrowserAsync(lowercaseScheme(url))
  },

  async openExternalApp(url) {
    const normalizedUrl = lowercaseScheme(url)
    try {
      await openURL(normalizedUrl)
    } catch (error) {
      // iOS also rejects when the user cancels its confirmation of a phone call.
      if (!(await canOpenURL(normalizedUrl))) throw error
    }
  },

  async openDirections(destination) {
    await openURL(buildDirectionsUrl(destination))
  },

  async openCalendarSubscription(feedUrl) {
    const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:')
    if (Platform.OS === 'ios') await openURL(webcalUrl)
    // Android has no system handler for webcal URLs. Google Calendar subscribes on its website.
    else await openBrowserAsync(`${GOOGLE_CALENDAR_URL}?cid=${encodeURIComponent(webcalUrl)}`)
  },

  openSettings,
}

/** The native modules match schemes case-sensitively, and typed text can contain "Https://". */
function lowercaseScheme(url: string): string {
  return url.replace(/^\w+:/, (scheme) => scheme.toLowerCase())
}

function buildDirectionsUrl({ coordinates, searchQuery }: Destination): string {
  const query = coordinates
    ? `${coordinates.lat},${coordinates.lng}`
    : encodeURIComponent(searchQuery)
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`
}
