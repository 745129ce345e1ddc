import {
  formToStore,
  goesWithPurge,
  ownersOfNote,
  parseChangeRecord,
  purgeCutoff,
  recordKey,
  revivesPurged,
  standingOfNote,
  toBareTombstone,
} from '../src'
import {
  MADE_AT,
  aCard,
  aNote,
  aReading,
  anImage,
  deleted,
  edited,
} from './sample-records'

const card = aCard({ statement: 'I am one who is private.' })
const reading = aReading(card)
const freeNote = aNote(card)
const readingNote = aNote(card, { source: 'fourCard', readingId: reading.id })
const bareCard = toBareTombstone(deleted(card))
const due = (...records) =>
  new Map(records.map((record) => [recordKey(record), deleted(record)]))

describe('a tombstone', () => {
  it('falls due thirty days after it was stored', () => {
    expect(purgeCutoff(Date.parse('2024-03-31T12:00:00.000Z'))).toBe(MADE_AT)
  })

  it('keeps only its version and a card’s last name, and can still travel', () => {
    expect(bareCard).toEqual({
      ...deleted(card),
      payload: { deleted: true, purged: true, name: 'Sun' },
    })
    expect(toBareTombstone(deleted(freeNote)).payload.name).toBeNull()
    expect(parseChangeRecord(bareCard).data).toEqual(bareCard)
  })

  it('stays bare when a later deletion brings its content back', () => {
    const later = deleted(deleted(card))
    expect(formToStore(later, bareCard)).toEqual(toBareTombstone(later))
    expect(formToStore(later, deleted(card))).toBe(later)
    expect(revivesPurged(later, bareCard)).toBe(false)
  })

  it('calls for a resync only when it comes alive after the purge', () => {
    const alive = edited(edited(card))
    expect(formToStore(alive, bareCard)).toBe(alive)
    expect(revivesPurged(alive, bareCard)).toBe(true)
    expect(revivesPurged(alive, deleted(card))).toBe(false)
    expect(revivesPurged(alive, undefined)).toBe(false)
  })
})

describe('a note', () => {
  it('belongs to its card, and to its reading or draw', () => {
    const entities = (payload) => ownersOfNote(payload).map((o) => o.entity)
    expect(entities(freeNote.payload)).toEqual(['card'])
    expect(entities(readingNote.payload)).toEqual(['card', 'reading'])
    expect(entities({ ...readingNote.payload, source: 'oneCard' })).toEqual([
      'card',
      'draw',
    ])
  })

  it('is shown while an owner is live or has not arrived', () => {
    expect(standingOfNote(readingNote, [bareCard, reading])).toBe('shown')
    expect(standingOfNote(readingNote, [bareCard, undefined])).toBe('shown')
  })

  it('is hidden up to the stamp of the deletion, and a stray after it', () => {
    const sameStamp = edited(freeNote)
    expect(standingOfNote(sameStamp, [deleted(card)])).toBe('hidden')
    expect(standingOfNote(edited(sameStamp), [deleted(card)])).toBe('stray')
  })
})

describe('the purge of a card', () => {
  it('takes its image record and its hidden notes', () => {
    expect(goesWithPurge(anImage(card), due(card))).toBe(true)
    expect(goesWithPurge(freeNote, due(card))).toBe(true)
  })

  it('takes a reading’s note only once the reading is due too', () => {
    expect(goesWithPurge(readingNote, due(card))).toBe(false)
    expect(goesWithPurge(readingNote, due(card, reading))).toBe(true)
  })

  it('leaves strays, tombstones, readings and whatever is another card’s', () => {
    const left = [
      edited(edited(freeNote)),
      deleted(freeNote),
      reading,
      anImage(aCard()),
      aNote(aCard()),
    ]
    expect(left.filter((one) => goesWithPurge(one, due(card)))).toEqual([])
  })
})
