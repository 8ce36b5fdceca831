import { act } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { createStore } from 'zustand'

import { client } from '@/api/generated/client.gen'

export const onlineStatus = createStore(() => true)

// While offline, a request fails before it reaches mockApi.
client.instance.interceptors.request.use((config) => {
  if (!onlineStatus.getState())
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  return config
})

export function createFakeNetwork(isOnline) {
  // Before a restart, the previous app is still mounted.
  act(() => onlineStatus.setState(isOnline))
  return {
    onStatusChange(listener) {
      listener(onlineStatus.getState())
      return onlineStatus.subscribe(listener)
    },
  }
}
