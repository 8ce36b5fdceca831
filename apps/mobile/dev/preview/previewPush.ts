import type { PushService } from '@/services/Services'

import { pushMessages } from './deviceEvents'
import { useDeviceSettings } from './previewState'

/** Delivers the dev menu's test messages and, unless the Offline setting is on, `serverPush`'s. */
export function createPreviewPush(serverPush: PushService | null): PushService {
  serverPush?.onMessage((message) => {
    if (!useDeviceSettings.getState().isOffline) pushMessages.emit(message)
  })
  return { register: async () => serverPush?.register(), onMessage: pushMessages.subscribe }
}
