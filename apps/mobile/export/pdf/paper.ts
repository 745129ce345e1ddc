import type { Locale, Paper } from '@/lib/services'

const MARGIN = 54
const LETTER: Paper = { width: 612, height: 792, margin: MARGIN }
const A4: Paper = { width: 595, height: 842, margin: MARGIN }

// As Unicode's locale data lists them.
const LETTER_REGIONS = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
)

export function paperFor({ regionCode }: Locale): Paper {
  return regionCode && LETTER_REGIONS.has(regionCode) ? LETTER : A4
}
