import { Appearance } from 'react-native'

import type { AppearanceService } from '@/services/Services'

export const appearance: AppearanceService = {
  applyPreference: (preference) =>
    Appearance.setColorScheme(preference === 'automatic' ? 'unspecified' : preference),
}
