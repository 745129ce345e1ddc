import { deburr } from 'es-toolkit/string'

const QUOTES = /["`´«»ʹʺʻʼ׳״‘-‟′″‹›「-』＂]/g
const DASHES = /[\u058a\u05be\u2010-\u2015\u2212\u2e3a\u2e3b\u301c]/g

// Only the marks that writers may leave out: accents, and Hebrew, Arabic and Syriac
// vowel points. In Hindi, Thai or Japanese a mark makes a different letter.
const OPTIONAL_MARKS =
  /(?=\p{M})(?:[\u0300-\u08ff]|[\u1ab0-\u1aff]|[\u1dc0-\u20ff]|[\ufe00-\ufe2f])/gu

// Joiners, direction marks, the Arabic stretch stroke and dictation's placeholder.
const UNSEEN = /[\p{Cf}\0\u0640\ufffc]/gu

/**
 * The form in which text is compared. Folded text is stored, so a change here
 * needs a migration that folds it again.
 */
export function fold(text: string): string {
  // Going through upper case also turns ß into ss and ı into i.
  const caseless = text
    .replace(QUOTES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
  return deburr(caseless)
    .replace(OPTIONAL_MARKS, '')
    .replace(UNSEEN, '')
    .replaceAll('ς', 'σ')
    .replace(DASHES, '-')
    .replace(/-{2,}/g, '-')
    .normalize('NFC')
}

/** The words of a search, each of which must occur. */
export function searchWords(typed: string): string[] {
  return [...new Set(fold(typed).split(/\s+/))].filter((word) => word !== '')
}
