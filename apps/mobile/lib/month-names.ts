import { memoize } from 'es-toolkit/function'
import { fold } from './fold'

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
const SHORTEST_ABBREVIATION = 3
const ENGLISH_FILLERS =
  'st nd rd th of the monday tuesday wednesday thursday friday saturday sunday'

function wordsIn(text: string): string[] {
  return fold(text).match(/[\p{L}\p{M}]+/gu) ?? []
}

/** For each month, every word that a language may use in a date of that month. */
const vocabularyOf = memoize((languageTag: string): string[][] => {
  const formats = ([undefined, 'numeric'] as const).map(
    (day) =>
      new Intl.DateTimeFormat(languageTag, {
        calendar: 'gregory',
        year: 'numeric',
        month: 'long',
        day,
      }),
  )
  return MONTHS.map((month) => {
    const dates = formats.map((each) =>
      each.format(new Date(2020, month - 1, 15)),
    )
    return wordsIn([...dates, ENGLISH_FILLERS].join(' '))
  })
})

function standsFor(typed: string, word: string): boolean {
  return typed.length < SHORTEST_ABBREVIATION
    ? typed === word
    : word.startsWith(typed)
}

/**
 * The month that a text's words name, in English or in the device's language.
 * Words that fit every month ("of", "de", "年") name none.
 */
export function monthNamedIn(
  text: string,
  languageTag: string,
): number | 'none' | 'unknown words' {
  const typedWords = wordsIn(text)
  if (typedWords.length === 0) return 'none'
  for (const language of ['en-US', languageTag]) {
    const vocabulary = vocabularyOf(language)
    const [month, ...others] = MONTHS.filter((each) =>
      typedWords.every((typed) =>
        vocabulary[each - 1]?.some((word) => standsFor(typed, word)),
      ),
    )
    if (others.length === MONTHS.length - 1) return 'none'
    if (month && others.length === 0) return month
  }
  return 'unknown words'
}
