import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { usePalette } from '@/hooks/use-palette'
import { FONTS } from '@/lib/theme'

const FONT_FILES = {
  [FONTS.sans]: Inter_400Regular,
  [FONTS['sans-medium']]: Inter_500Medium,
  [FONTS['sans-semibold']]: Inter_600SemiBold,
  [FONTS.serif]: Fraunces_600SemiBold,
  [FONTS['serif-italic']]: Fraunces_400Regular_Italic,
}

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
