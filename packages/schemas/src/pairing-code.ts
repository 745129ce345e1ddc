import { z } from 'zod'

/** Crockford's base 32, which leaves out the letters that pass for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
const LENGTH = 10
const WHOLE_CODE = new RegExp(`^[${ALPHABET}]{${LENGTH}}$`)

// Keyboards and messengers turn a hyphen into other dashes, and add invisible marks.
const SEPARATORS =
  /[\s._\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\u30fc]/g

export const PAIRING_CODE_LIFETIME_MS = 10 * 60 * 1000

function withHyphen(characters: string): string {
  return `${characters.slice(0, LENGTH / 2)}-${characters.slice(LENGTH / 2)}`
}

export function makePairingCode(randomBelow: (limit: number) => number) {
  const pick = () => ALPHABET.charAt(randomBelow(ALPHABET.length))
  return withHyphen(Array.from({ length: LENGTH }, pick).join(''))
}

/** What someone typed or pasted, as XXXXX-XXXXX. Null if it cannot be a code. */
export function readPairingCode(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
  return WHOLE_CODE.test(characters) ? withHyphen(characters) : null
}

/** For the field that a code is typed into. */
export const typedPairingCode = z
  .string()
  .transform(readPairingCode)
  .pipe(
    z.string(
      'A pairing code has ten letters and digits. Check it against your other device.',
    ),
  )
