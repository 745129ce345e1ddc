import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { usePalette } from '@/hooks/use-palette'
import { FONT_FILES } from '@/lib/font-files'

void SplashScreen.preventAutoHideAsync()

/** What every screen stands on. The splash stays until there are fonts and children. */
export function AppShell({ children }: { children: ReactNode }) {
  const palette = usePalette()
  const [fontsLoaded, fontError] = useFonts(FONT_FILES)
  // The system's fonts are better than no deck.
  const ready = Boolean(children) && (fontsLoaded || fontError !== null)

  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: palette.background }}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {ready && children}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
