import fc from 'fast-check'
import { localDay } from '@/lib/calendar'
import { readDate, typedDay, typedPeriod } from '@/lib/date-input'
import { formatPeriod } from '@/lib/date-wording'

const LENGTHS = { year: 4, month: 7, day: 10 }
const LOCALES =
  'en-US en-GB en-CA fr-CA de-DE fr-FR es-ES pt-BR it-IT nl-NL fi-FI pl-PL cs-CZ hu-HU ru-RU el-GR tr-TR he-IL ar-EG fa-IR hi-IN bn-BD th-TH vi-VN ja-JP ko-KR zh-Hans-CN'.split(
    ' ',
  )

function device(languageTag = 'en-US', regionCode = null) {
  return {
    locale: { languageTag, regionCode },
    now: () => new Date(2027, 0, 7, 12).getTime(),
  }
}

function meaningOf(text, context, rules?) {
  const { period, problem } = readDate(text, context, rules)
  return problem ?? period.firstDay.slice(0, LENGTHS[period.precision])
}

describe('a typed date', () => {
  it.each([
    ['2020-03-04', 'en-US', '2020-03-04'],
    [' 2020/3/4 ', 'en-US', '2020-03-04'],
    ['3/4/2020', 'en-US', '2020-03-04'],
    ['3/4/2020', 'en-GB', '2020-04-03'],
    ['3.4.2020', 'de-DE', '2020-04-03'],
    ['25/12/2020', 'en-US', '2020-12-25'],
    ['12-25-2020', 'en-GB', '2020-12-25'],
    ['3/4/20', 'en-US', '2020-03-04'],
    ['3/4/98', 'en-US', '1998-03-04'],
    ['3/4/65', 'en-US', '1965-03-04'],
    ['March 4, 2020', 'en-US', '2020-03-04'],
    ['4 mar 2020', 'en-US', '2020-03-04'],
    ['MARCH 4th 2020', 'en-US', '2020-03-04'],
    ['2/29/2020', 'en-US', '2020-02-29'],
    ['March 2020', 'en-US', '2020-03'],
    ['Sept 2020', 'en-US', '2020-09'],
    ['3/2020', 'en-US', '2020-03'],
    ['2020-03', 'en-US', '2020-03'],
    ['2016', 'en-US', '2016'],
    ['1965', 'en-US', '1965'],
    ['Wednesday, the 4th of March 2020', 'en-GB', '2020-03-04'],
    ['Mar. 4, ’20', 'en-US', '2020-03-04'],
    ['4. März 2020', 'de-DE', '2020-03-04'],
    ['4 de marzo de 2020', 'es-ES', '2020-03-04'],
    ['２０２０年３月４日', 'ja-JP', '2020-03-04'],
    ['3/4/2020', 'fr-CA', '2020-04-03'],
    ['1/2/27', 'en-US', '2027-01-02'],
    ['1/2/28', 'en-US', '1928-01-02'],
  ])('reads "%s" in %s as %s', (text, languageTag, meaning) => {
    expect(meaningOf(text, device(languageTag))).toBe(meaning)
  })

  it.each([
    ['2/29/2021', 'en-US', 'no such day'],
    ['13/13/2020', 'en-US', 'no such day'],
    ['March 4', 'en-US', 'the year is missing'],
    ['202', 'en-US', 'not a date'],
    ['last spring', 'en-US', 'not a date'],
    ['3/4', 'en-US', 'the year is missing'],
    ['3/4/202', 'en-US', 'not a date'],
    ['13/2020', 'en-US', 'no such month'],
    ['2016-2018', 'en-US', 'no such month'],
    ['March April 2020', 'en-US', 'not a date'],
    ['1/2/3/2020', 'en-US', 'not a date'],
    ['  ', 'en-US', 'enter a date'],
    ['January 8, 2027', 'en-US', 'in the future'],
    ['February 2027', 'en-US', 'in the future'],
    ['2028', 'en-US', 'in the future'],
  ])('refuses "%s" in %s, saying %s', (text, languageTag, cause) => {
    expect(meaningOf(text, device(languageTag)).toLowerCase()).toContain(cause)
  })

  it('follows the region where it differs from the language', () => {
    expect(meaningOf('3/4/2020', device('en-US', 'BR'))).toBe('2020-04-03')
  })

  it('takes today, this month and this year', () => {
    expect(
      ['1/7/2027', 'Jan 2027', '2027'].map((text) => meaningOf(text, device())),
    ).toEqual(['2027-01-07', '2027-01', '2027'])
  })

  it.each(LOCALES)(
    'reads back what is displayed, and the local long form, in %s',
    (languageTag) => {
      const context = device(languageTag)
      const local = new Intl.DateTimeFormat(languageTag, {
        calendar: 'gregory',
        year: 'numeric',
        month: 'long',
        day: 'numeric',
      })
      fc.assert(
        fc.property(
          fc.date({
            min: new Date(1940, 0, 1),
            max: new Date(2026, 11, 31),
            noInvalidDate: true,
          }),
          fc.constantFrom('day', 'month', 'year'),
          (date, precision) => {
            const known = localDay(date).slice(0, LENGTHS[precision])
            const period = {
              firstDay: `${known}-01-01`.slice(0, 10),
              precision,
            }
            expect(
              readDate(formatPeriod(period, context.locale), context),
            ).toEqual({ period })
            expect(meaningOf(local.format(date), context)).toBe(localDay(date))
          },
        ),
        { seed: 7, numRuns: 60 },
      )
    },
  )
})

describe('a form’s date rule', () => {
  it('gives a card its period', () => {
    expect(typedPeriod(device()).parse('March 2016')).toEqual({
      firstDay: '2016-03-01',
      precision: 'month',
    })
  })

  it('gives a reading its day, and asks for one that is missing', () => {
    const rule = typedDay(device())
    expect(rule.parse('3/4/2020')).toBe('2020-03-04')
    expect(rule.safeParse('March 2020').error.issues[0].message).toBe(
      'The day is missing. Write it like March 4, 2020.',
    )
  })
})
