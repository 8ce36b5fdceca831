import { hex as getContrastRatio } from 'wcag-contrast'

import { COLORS } from './colors'

const TEXT_COLORS = [
  'foreground',
  'body-foreground',
  'muted-foreground',
  'primary-text',
  'destructive',
]
const SURFACE_COLORS = ['background', 'card', 'muted', 'primary-subtle']
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ['primary-foreground', 'primary'],
]

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, surface) => {
    const contrastRatio = getContrastRatio(COLORS[scheme][text], COLORS[scheme][surface])

    expect(contrastRatio).toBeGreaterThanOrEqual(4.5)
  })
})
