import { makePairingCode, readPairingCode, typedPairingCode } from '../src'
import { several } from './sample-records'

describe('a pairing code', () => {
  it('is made of 32 different characters, each of which reads back as itself', () => {
    const codes = several(32, (index) => makePairingCode(() => index))
    expect(new Set(codes).size).toBe(32)
    expect(codes.map(readPairingCode)).toEqual(codes)
    expect(makePairingCode((limit) => limit - 1)).toBe('ZZZZZ-ZZZZZ')
  })

  it.each([
    ['in lower case', '01abc-defgh'],
    ['without its hyphen', '01ABCDEFGH'],
    ['with spaces and a line break', ' 01 ABC\u00a0DE FGH\n'],
    ['with the dash that a keyboard puts in', '01ABC – DEFGH'],
    ['with the letters O and l for digits', 'OlABC-DEFGH'],
    ['with the letter I for a one', 'oIABC-DEFGH'],
    ['on a Japanese keyboard', '０１ＡＢＣーＤＥＦＧＨ'],
    ['with a messenger’s invisible marks', '\u202a01ABC\u200b-DEFGH\u202c.'],
  ])('is read when typed %s', (_how, text) => {
    expect(typedPairingCode.parse(text)).toBe('01ABC-DEFGH')
  })

  it.each(['', '01ABC-DEFG', '01ABC-DEFGHJ', '01ABC-DEFGU', '01ABC-DEFG!'])(
    'cannot be "%s", and the field says what one looks like',
    (text) => {
      expect(typedPairingCode.safeParse(text).error.issues).toMatchObject([
        { message: expect.stringContaining('ten letters and digits') },
      ])
    },
  )
})
