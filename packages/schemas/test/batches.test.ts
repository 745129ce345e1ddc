import { MAX_BATCH_BYTES, firstBatch, jsonBytes } from '../src'
import { aCard, aNote, several } from './sample-records'

describe('a batch', () => {
  it('holds the first 500 small records', () => {
    const cards = several(501, () => aCard())
    expect(firstBatch(cards)).toEqual(cards.slice(0, 500))
  })

  it('holds as many long notes as fit in 4 MB of UTF-8', () => {
    const text = '🌞'.repeat(10_000)
    const notes = several(120, () => aNote(aCard(), { text }))
    const bytes = jsonBytes({ records: firstBatch(notes) })
    expect(bytes).toBeLessThanOrEqual(MAX_BATCH_BYTES)
    expect(bytes + jsonBytes(notes[0])).toBeGreaterThan(MAX_BATCH_BYTES)
  })

  it('holds an oversized item alone, so that it cannot block the rest', () => {
    const sizes = [MAX_BATCH_BYTES, 1]
    expect(firstBatch(sizes, (size) => size)).toEqual([MAX_BATCH_BYTES])
  })
})
