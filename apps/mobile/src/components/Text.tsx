import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { useIsLargeText } from '@/services/accessibility'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'
import { FONT_SIZES } from '@/theme/typography'

import { applyLineBreakRules } from './lineBreaks'

// Tailwind compiles only the class names that appear literally in the source.
const VARIANTS = {
  screenTitle: { size: 'screen-title', classes: 'font-serif text-screen-title' },
  detailTitle: { size: 'detail-title', classes: 'font-serif text-detail-title' },
  heroTitle: { size: 'hero-title', classes: 'font-serif text-hero-title' },
  cardTitle: { size: 'card-title', classes: 'font-serif text-card-title' },
  rowTitle: { size: 'row-title', classes: 'font-serif text-row-title' },
  section: { size: 'section', classes: 'font-sans-semibold text-section' },
  body: { size: 'body', classes: 'font-sans text-body' },
  bodyStrong: { size: 'body', classes: 'font-sans-semibold text-body' },
  note: { size: 'label', classes: 'font-sans text-label' },
  label: { size: 'label', classes: 'font-sans-semibold text-label' },
  metadata: { size: 'metadata', classes: 'font-sans text-metadata' },
  metadataStrong: { size: 'metadata', classes: 'font-sans-semibold text-metadata' },
  tag: { size: 'tag', classes: 'font-sans-semibold text-tag' },
  columnLabel: { size: 'column-label', classes: 'font-sans-semibold text-column-label' },
  columnNumber: { size: 'column-number', classes: 'font-serif text-column-number' },
} as const

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  color?: ColorName
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const { size, classes } = VARIANTS[variant]
  // A title appears as its author typed it, including any "·".
  const hasLineBreakRules = typeof children === 'string' && !variant.endsWith('Title')
  return (
    <NativeText
      className={clsx(classes, className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={FONT_SIZES[size].maxScale}
      // Avoids a single word on a paragraph's last line, as a native label does.
      lineBreakStrategyIOS="standard"
      {...props}
    >
      {hasLineBreakRules ? applyLineBreakRules(children, isLargeText) : children}
    </NativeText>
  )
}
