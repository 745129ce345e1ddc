import { fold } from '@/lib/fold'

it.each([
  ['Mother–Child', 'mother-child'],
  ['Mother—Child', 'mother--child'],
  ['“Me”', '"me"'],
  ['„Ich“', "'ich'"],
  ['Crow´s', "crow's"],
  ['Đường', 'duong'],
  ['Ёлка', 'елка'],
  ['مُحَمَّد', 'محمد'],
  ['سـلام', 'سلام'],
  ['❤️', '❤'],
  ['ﬁre', 'fire'],
  ['Sun\ufffc\u200e', 'sun'],
  ['ｶﾞ', 'ガ'],
])('takes %s and %s for the same text', (one, other) => {
  expect(fold(one)).toBe(fold(other))
})

it.each([
  ['한', '하'],
  ['が', 'か'],
  ['ข้าว', 'ขาว'],
  ['किताब', 'कताब'],
])('does not find in %s the different word %s', (name, typed) => {
  expect(fold(name)).not.toContain(fold(typed))
})
