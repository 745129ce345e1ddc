import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { FONTS } from './theme'

/** The bundled fonts, which screens and the PDF share. */
export const FONT_FILES = {
  [FONTS.sans]: Inter_400Regular,
  [FONTS['sans-medium']]: Inter_500Medium,
  [FONTS['sans-semibold']]: Inter_600SemiBold,
  [FONTS.serif]: Fraunces_600SemiBold,
  [FONTS['serif-italic']]: Fraunces_400Regular_Italic,
}
