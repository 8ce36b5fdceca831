import { AxiosError } from 'axios'

import { client } from '@/api/generated/client.gen'
import type { NetworkService } from '@/services/Services'

import { useDeviceSettings } from './previewState'

/** While the Offline setting is on, reports no connection and fails every API request. */
export function createPreviewNetwork(): NetworkService {
  client.instance.interceptors.request.use((config) => {
    if (useDeviceSettings.getState().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    }
    return config
  })

  return {
    onStatusChange(listener) {
      listener(!useDeviceSettings.getState().isOffline)
      return useDeviceSettings.subscribe((settings) => listener(!settings.isOffline))
    },
  }
}
