const { COLORS } = require('./src/theme/colors')
const { FONT_SIZES } = require('./src/theme/typography')

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(COLORS.light).map((name) => [name, `var(--${name})`])),
      fontFamily: {
        serif: 'InstrumentSerif_400Regular',
        sans: 'Inter_400Regular',
        'sans-semibold': 'Inter_600SemiBold',
      },
      fontSize: Object.fromEntries(
        Object.entries(FONT_SIZES).map(([name, { size, lineHeight }]) => [
          name,
          [`${size}px`, `${lineHeight}px`],
        ]),
      ),
      borderRadius: { field: '18px', card: '24px', hero: '30px', sheet: '32px' },
    },
  },
}
