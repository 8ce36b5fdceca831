const LIGHT_COLORS = {
  background: '#F4F0E8',
  card: '#FFFFFF',
  muted: '#EAE4D8',
  foreground: '#12202A',
  'body-foreground': '#38464F',
  'muted-foreground': '#59656D',
  primary: '#0E5A6B',
  'primary-foreground': '#FFFFFF',
  'primary-text': '#0E5A6B',
  'primary-subtle': '#E0EDEE',
  destructive: '#B3261E',
  border: '#12202A1A',
  glass: '#FFFFFFEB',
  scrim: '#12202A73',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type ColorScheme = 'light' | 'dark'

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#0A1116',
    card: '#152028',
    muted: '#1F2C35',
    foreground: '#F3EEE4',
    'body-foreground': '#D2D3CE',
    'muted-foreground': '#9AA6AC',
    primary: '#17727F',
    'primary-foreground': '#FFFFFF',
    'primary-text': '#8FD3DE',
    'primary-subtle': '#123640',
    destructive: '#FF8A7E',
    border: '#FFFFFF1A',
    glass: '#152028EB',
    scrim: '#000000A6',
  },
}
