import type { ReactNode } from 'react'

import { FONT_SIZES } from '@/theme/typography'

import { useDeviceSettings } from './previewState'

/** Scales text as a phone does, which a browser does not. */
export function LargeTextStyles(): ReactNode {
  const fontScale = useDeviceSettings((settings) => settings.fontScale)
  const textRules = Object.entries(FONT_SIZES).map(([name, { size, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale || fontScale)
    return `body .text-${name} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px }`
  })
  const inputRule = `body input[class] { font-size: ${FONT_SIZES.body.size * fontScale}px }`
  return <style>{[...textRules, inputRule].join('\n')}</style>
}
