import { useMemo } from 'react'

import { useShowToast } from '@/components/ToastProvider'
import { joinParts } from '@/domain/textFormats'
import { type Town, TOWN_NAMES } from '@/domain/towns'
import { useServices } from '@/services/ServicesProvider'

const WEB_URL_PATTERN = /^https?:\/\//i
const CONTACT_URL_PATTERN = /^(tel|mailto):/i

interface Location {
  place: string
  town: Town
  address?: string | null
  lat?: number | null
  lng?: number | null
}

interface Links {
  /** Opens an http, https, tel or mailto URL. Any other scheme is refused. */
  openUrl: (url: string) => void
  openDirections: (location: Location) => void
}

export function useLinks(): Links {
  const { links } = useServices()
  const showToast = useShowToast()

  return useMemo(() => {
    const reportFailure = (): void =>
      showToast({ message: 'That link can’t be opened on this device.' })
    return {
      openUrl(url) {
        if (WEB_URL_PATTERN.test(url)) links.openInAppBrowser(url).catch(reportFailure)
        else if (CONTACT_URL_PATTERN.test(url)) links.openExternalApp(url).catch(reportFailure)
        else reportFailure()
      },
      openDirections({ place, town, address, lat = null, lng = null }) {
        const searchQuery = joinParts([place, address, TOWN_NAMES[town], 'MA'], ', ')
        const coordinates = lat !== null && lng !== null ? { lat, lng } : null
        links.openDirections({ searchQuery, coordinates }).catch(reportFailure)
      },
    }
  }, [links, showToast])
}
