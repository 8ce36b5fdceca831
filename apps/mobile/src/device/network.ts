import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import type { NetworkService } from '@/services/Services'

/** The device is online while the API's health check returns 204, which a captive portal does not. */
export function createNetworkService(apiUrl: string): NetworkService {
  // By default, NetInfo polls a Google host on iOS and uses only the system's status on Android.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false })

  // iOS reports no network changes while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh()
  })

  return {
    onStatusChange: (listener) =>
      // isInternetReachable is null until the health check has finished.
      NetInfo.addEventListener((state) => listener(state.isInternetReachable !== false)),
  }
}
