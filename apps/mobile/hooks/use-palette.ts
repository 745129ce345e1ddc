import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import { PALETTES, type Palette } from '@/lib/theme'

// Not useColorScheme: in a browser it subscribes anew at each render, and can miss a change.
function subscribe(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange)
  return () => subscription.remove()
}

function currentPalette(): Palette {
  return Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light
}

/** For props that take a colour and no class name. */
export function usePalette(): Palette {
  return useSyncExternalStore(subscribe, currentPalette)
}
