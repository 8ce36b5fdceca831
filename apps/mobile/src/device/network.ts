import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { createStore } from 'zustand'

import type { NetworkService } from '@/services/Services'

/** The device is online while the API's health check returns 204, which a captive portal does not. */
export function createNetworkService(apiUrl: string): NetworkService {
  const onlineStatus = createStore(() => true)

  // By default, NetInfo polls a Google host on iOS and uses only the system's status on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    async reachabilityTest({ status }) {
      const isHealthy = status === 204
      // NetInfo still emits Android's own status, which can be false behind a VPN or a firewall,
      // and does not emit a result that equals the previous one.
      onlineStatus.setState(isHealthy)
      return isHealthy
    },
  })
  // isInternetReachable is null until the health check has finished.
  NetInfo.addEventListener((state) => onlineStatus.setState(state.isInternetReachable !== false))

  // iOS reports no network changes while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh()
  })

  return {
    onStatusChange(listener) {
      listener(onlineStatus.getState())
      return onlineStatus.subscribe((isOnline) => listener(isOnline))
    },
  }
}
