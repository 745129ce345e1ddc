import { createHash, randomUUID } from 'node:crypto'
import {
  type DeletableEntity,
  type FullRecord,
  type Payload,
  nextStamp,
} from '../src'

export const DEVICE_A = 'aaaaaaaa-0000-4000-8000-000000000000'
export const DEVICE_B = 'bbbbbbbb-0000-4000-8000-000000000000'
export const MADE_AT = '2024-03-01T12:00:00.000Z'

const envelope = (id: string = randomUUID()) => ({
  id,
  updatedAt: MADE_AT,
  deviceId: DEVICE_A,
})
const live = { createdAt: MADE_AT, deleted: false }

export function aCard(
  fields: Partial<Payload<'card'>> = {},
): FullRecord<'card'> {
  return {
    ...envelope(),
    entity: 'card',
    payload: {
      name: 'Sun',
      dateMade: '2020-05-01',
      datePrecision: 'day',
      suit: 'Council',
      statement: '',
      ...live,
      ...fields,
    },
  }
}

export function aNote(
  card: { id: string },
  fields: Partial<Payload<'note'>> = {},
): FullRecord<'note'> {
  return {
    ...envelope(),
    entity: 'note',
    payload: {
      cardId: card.id,
      text: 'I am one who warms.',
      source: 'free',
      readingId: null,
      ...live,
      ...fields,
    },
  }
}

export function aReading(firstCard: { id: string }): FullRecord<'reading'> {
  return {
    ...envelope(),
    entity: 'reading',
    payload: {
      question: 'What now?',
      readingDate: '2024-03-01',
      mode: 'random',
      cardIds: [firstCard.id, randomUUID(), randomUUID(), randomUUID()],
      overallNote: '',
      ...live,
    },
  }
}

export function sha256Of(bytes: Uint8Array | string): string {
  return createHash('sha256').update(bytes).digest('hex')
}

export function anImage(
  card: { id: string },
  bytes: Uint8Array = Buffer.from('a picture'),
): FullRecord<'cardImage'> {
  return {
    ...envelope(card.id),
    entity: 'cardImage',
    payload: {
      imageId: randomUUID(),
      sha256: sha256Of(bytes),
      format: 'jpg',
      width: 3000,
      height: 4000,
      byteSize: bytes.length,
    },
  }
}

/** The next version of a record, a millisecond on. */
export function edited<R extends FullRecord>(
  record: R,
  fields: Partial<R['payload']> = {},
): R {
  return {
    ...record,
    updatedAt: nextStamp(0, record.updatedAt),
    payload: { ...record.payload, ...fields },
  }
}

export function deleted<R extends FullRecord<DeletableEntity>>(record: R): R {
  return edited(record, { ...record.payload, deleted: true })
}

export function several<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index))
}
