import { getLocales } from 'expo-localization'
import type { Locale } from '@/lib/services'

export function locale(): Locale {
  const [{ languageTag, regionCode }] = getLocales()
  return { languageTag, regionCode }
}
