import { Share } from 'react-native'

import type { ShareSheetService } from '@/services/Services'

export const shareSheet: ShareSheetService = {
  async shareText({ title, message }) {
    // An email's subject comes from `title` on Android and from `subject` on iOS.
    await Share.share({ title, message }, { subject: title })
  },
}
