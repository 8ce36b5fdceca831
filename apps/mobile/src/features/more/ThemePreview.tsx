import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Cover } from '@/components/Cover'
import type { AppearancePreference } from '@/services/Services'
import { COLORS, type ColorScheme } from '@/theme/colors'

const ILLUSTRATION_KEYS = { light: 'sailing', dark: 'lanterns' }

/** A thumbnail of the Weekends tab. For 'automatic', its trailing half is dark. */
export function ThemePreview({ preference }: { preference: AppearancePreference }): ReactNode {
  return (
    <View
      aria-hidden
      className="aspect-[0.56] w-full overflow-hidden rounded-2xl border border-border"
    >
      <ScreenThumbnail scheme={preference === 'dark' ? 'dark' : 'light'} />
      {preference === 'automatic' && (
        <View className="absolute inset-y-0 right-0 w-1/2 overflow-hidden">
          <View className="absolute inset-y-0 right-0 w-[200%]">
            <ScreenThumbnail scheme="dark" />
          </View>
        </View>
      )}
    </View>
  )
}

/** Uses inline colors, because color classes follow the current scheme. */
function ScreenThumbnail({ scheme }: { scheme: ColorScheme }): ReactNode {
  const colors = COLORS[scheme]
  const cardStyle = { backgroundColor: colors.card }
  const textStyle = { backgroundColor: colors.foreground }
  const accentStyle = { backgroundColor: colors['primary-text'] }
  return (
    <View
      className="absolute inset-0 gap-1.5 p-2 pt-3.5"
      style={{ backgroundColor: colors.background }}
    >
      <View className="h-1.5 w-2/5 rounded-full" style={textStyle} />
      <View className="flex-1 overflow-hidden rounded-[10px]">
        <Cover source={{ illustrationKey: ILLUSTRATION_KEYS[scheme] }} />
      </View>
      <View className="gap-1 rounded-lg p-2" style={cardStyle}>
        <View className="h-[3px] w-1/3 rounded-full" style={accentStyle} />
        <View className="h-1 w-5/6 rounded-full" style={textStyle} />
      </View>
      <View className="rounded-full p-0.5" style={cardStyle}>
        <View className="h-2.5 w-1/4 rounded-full" style={textStyle} />
      </View>
    </View>
  )
}
