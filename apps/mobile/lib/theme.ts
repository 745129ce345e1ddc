import type { Suit } from '@tornleaf/schemas'

// Tailwind's settings read this file under Node, so it imports types only.

const light = {
  background: '#faf6ef',
  foreground: '#26201b',
  card: '#ffffff',
  primary: '#9c3d22',
  'primary-foreground': '#fffaf3',
  muted: '#f0e9dd',
  'muted-foreground': '#665b50',
  border: '#e2d8c8',
  input: '#8f8373',
  destructive: '#b3261e',
}

export type ColorName = keyof typeof light
export type Palette = Record<ColorName, string>

const dark: Palette = {
  background: '#171412',
  foreground: '#f4ede3',
  card: '#231f1b',
  primary: '#eb9b78',
  'primary-foreground': '#2a1208',
  muted: '#2e2924',
  'muted-foreground': '#b5a99a',
  border: '#3a342e',
  input: '#82776a',
  destructive: '#ff9a90',
}

export const PALETTES = { light, dark }

export const SUIT_COLORS: Record<Suit, string> = {
  Committee: '#c9822b',
  Community: '#c65b7c',
  Companions: '#4f9367',
  Council: '#5b78c4',
  Transpersonal: '#9569c0',
  Unknown: '#94897c',
}

/** A phone picks a bundled font by its family alone, so each weight is a family. */
export const FONTS = {
  sans: 'Inter_400Regular',
  'sans-medium': 'Inter_500Medium',
  'sans-semibold': 'Inter_600SemiBold',
  serif: 'Fraunces_600SemiBold',
  'serif-italic': 'Fraunces_400Regular_Italic',
} as const

/** Width over height of an upright card. */
export const CARD_ASPECT = 5 / 8
