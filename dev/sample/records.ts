import {
  CARDS_IN_A_READING,
  SUITS,
  type FullRecord,
  type Payload,
} from '@tornleaf/schemas'
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'
import { range } from 'es-toolkit'
import { localDay } from '@/lib/calendar'
import type { SamplePicture } from './pictures'
import { nth, type Random } from './random'
import { NOTES, OVERALL_NOTES, QUESTIONS, STATEMENTS, cardName } from './words'

export interface Maker {
  seed: number
  random: Random
  now: number
  deviceId: string
  uuid: () => string
}

type SampleCard = FullRecord<'card'>

const LONGEST_PRACTICE_DAYS = 15 * 365

/** Spreads things back from yesterday, closer together the more there are. */
function momentOf({ now }: Maker, index: number, total: number): number {
  const daysApart = Math.min(45, LONGEST_PRACTICE_DAYS / total)
  return now - Math.round((1 + index * daysApart) * millisecondsInDay)
}

function envelope({ uuid, deviceId }: Maker, moment: number) {
  return { id: uuid(), updatedAt: new Date(moment).toISOString(), deviceId }
}

function asRemembered(day: string, index: number) {
  if (index % 23 === 22)
    return {
      dateMade: `${day.slice(0, 4)}-01-01`,
      datePrecision: 'year',
    } as const
  if (index % 11 === 10)
    return {
      dateMade: `${day.slice(0, 7)}-01`,
      datePrecision: 'month',
    } as const
  return { dateMade: day, datePrecision: 'day' } as const
}

/** Newest first. Cards are made several at a sitting, so many share a date. */
export function sampleCards(maker: Maker, count: number): SampleCard[] {
  let sitting = 0
  return range(count).map((index) => {
    if (maker.random.chance(0.3)) sitting = index
    const day = localDay(momentOf(maker, sitting, count))
    const version = envelope(
      maker,
      maker.now - (index + 1) * millisecondsInMinute,
    )
    return {
      entity: 'card',
      ...version,
      payload: {
        name: cardName(index, maker.seed),
        ...asRemembered(day, index),
        suit:
          index < SUITS.length ? nth(SUITS, index) : maker.random.pick(SUITS),
        statement: index % 2 === 0 ? nth(STATEMENTS, index / 2) : '',
        createdAt: version.updatedAt,
        deleted: false,
      },
    }
  })
}

export function sampleImages(
  { uuid }: Maker,
  cards: SampleCard[],
  pictures: SamplePicture[],
): FullRecord[] {
  return cards.map((card, index) => ({
    ...card,
    entity: 'cardImage',
    payload: { ...nth(pictures, index).facts, imageId: uuid() },
  }))
}

function note(
  maker: Maker,
  moment: number,
  about: Pick<Payload<'note'>, 'cardId' | 'source' | 'readingId'>,
): FullRecord {
  const version = envelope(maker, moment)
  const text = maker.random.pick(NOTES)
  return {
    entity: 'note',
    ...version,
    payload: { ...about, text, createdAt: version.updatedAt, deleted: false },
  }
}

export function sampleFreeNotes(
  maker: Maker,
  cards: SampleCard[],
): FullRecord[] {
  return cards.slice(0, 3).map(({ id }) =>
    note(maker, maker.now - millisecondsInDay, {
      cardId: id,
      source: 'free',
      readingId: null,
    }),
  )
}

function oneCardReading(
  maker: Maker,
  moment: number,
  cards: SampleCard[],
): FullRecord[] {
  const version = envelope(maker, moment)
  const cardId = maker.random.pick(cards).id
  return [
    {
      entity: 'draw',
      ...version,
      payload: {
        cardId,
        drawnAt: version.updatedAt,
        drawnOn: localDay(moment),
        deleted: false,
      },
    },
    note(maker, moment, { cardId, source: 'oneCard', readingId: version.id }),
  ]
}

function fourCardReading(
  maker: Maker,
  moment: number,
  cards: SampleCard[],
  question: string,
): FullRecord[] {
  const { random } = maker
  const version = envelope(maker, moment)
  const dealt = new Set<string>()
  while (dealt.size < CARDS_IN_A_READING) dealt.add(random.pick(cards).id)
  const cardIds = [...dealt]
  return [
    {
      entity: 'reading',
      ...version,
      payload: {
        question,
        readingDate: localDay(moment),
        mode: random.chance(0.25) ? 'manual' : 'random',
        cardIds,
        overallNote: random.pick(OVERALL_NOTES),
        createdAt: version.updatedAt,
        deleted: false,
      },
    },
    ...cardIds.map((cardId) =>
      note(maker, moment, {
        cardId,
        source: 'fourCard',
        readingId: version.id,
      }),
    ),
  ]
}

/** Four-card and one-card readings by turns, each with its notes. */
export function sampleReadings(
  maker: Maker,
  cards: SampleCard[],
  count: number,
): FullRecord[] {
  return range(count).flatMap((index) => {
    const moment = momentOf(maker, index, count)
    return index % 2 === 0 && cards.length >= CARDS_IN_A_READING
      ? fourCardReading(maker, moment, cards, nth(QUESTIONS, index / 2))
      : oneCardReading(maker, moment, cards)
  })
}
