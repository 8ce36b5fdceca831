import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'

/** Returns true once loading has finished. After a failure, text uses the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    InstrumentSerif_400Regular,
    Inter_400Regular,
    Inter_600SemiBold,
  })
  return isLoaded || error !== null
}
