import { useColorScheme } from 'react-native'
import { PALETTES, type Palette } from '@/lib/theme'

/** For props that take a colour and no class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light
}
