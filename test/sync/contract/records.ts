import {
  type ChangeRecord,
  DAY_MS,
  MAX_BATCH_BYTES,
  jsonBytes,
  toBareTombstone,
} from '@tornleaf/schemas'
import {
  DEVICE_B,
  type Subject,
  aCard,
  aNote,
  aReading,
  anImage,
  deleted,
  edited,
  moveClock,
  pullAll,
  pullPages,
  several,
  start,
} from './subject'

export function recordsContract(subject: () => Subject) {
  it('gives an empty page for a new space', async () => {
    const a = await start(subject().server)
    expect(await a.push([])).toMatchObject({ accepted: [], refused: [] })
    expect(await a.pull(null)).toEqual({
      records: [],
      lastPulledAt: null,
      more: false,
      generation: a.generation,
    })
  })

  it('carries records in any order, with a card and its image under one id', async () => {
    const a = await start(subject().server)
    const card = aCard()
    const [note, reading] = [aNote(card), aReading(card)]
    const bare = toBareTombstone(deleted(aCard()))
    const records = [note, anImage(card), reading, card, bare]

    expect(await a.push(records)).toEqual({
      accepted: [note.id, card.id, reading.id, bare.id],
      refused: [],
      generation: a.generation,
    })
    expect(await pullAll(a)).toEqual(records)
  })

  it('keeps a NUL, half an emoji and SQL punctuation exactly', async () => {
    const a = await start(subject().server)
    const notes = ['a\0b', '\ud83c', '\\u0000 "{NULL},\' $1 \\', '🌞\r\n'].map(
      (text) => aNote(aCard(), { text }),
    )
    await a.push(notes)
    expect(await pullAll(a)).toEqual(notes)
  })

  it('accepts repeats and losers, and passes neither on', async () => {
    const a = await start(subject().server)
    const older = aCard()
    const newer = edited(older, { name: 'Moon' })
    await a.push([newer])
    const { lastPulledAt } = await a.pull(null)

    expect((await a.push([older, newer])).accepted).toEqual([older.id])
    expect(await a.pull(lastPulledAt)).toMatchObject({
      records: [],
      lastPulledAt,
    })
    expect(await pullAll(a)).toEqual([newer])
  })

  it('keeps the latest of several versions in one batch', async () => {
    const a = await start(subject().server)
    const first = aCard()
    const third = edited(edited(first), { name: 'Moon' })
    await a.push([first, third, edited(first)])
    expect(await pullAll(a)).toEqual([third])
  })

  it('gives a tie to the greater device id, in either order', async () => {
    const fromA = aCard()
    const fromB = { ...fromA, deviceId: DEVICE_B }
    for (const order of [
      [fromA, fromB],
      [fromB, fromA],
    ]) {
      const a = await start(subject().server)
      for (const record of order) await a.push([record])
      expect(await pullAll(a)).toEqual([fromB])
    }
  })

  it('passes on a late push of an old edit, even after its own clock went back', async () => {
    const a = await start(subject().server)
    await a.push([{ ...aCard(), updatedAt: '2999-01-01T00:00:00.000Z' }])
    const { lastPulledAt } = await a.pull(null)
    expect(lastPulledAt).toBe(new Date().toISOString())

    moveClock(-DAY_MS)
    const old = { ...aCard(), updatedAt: '2001-01-01T00:00:00.000Z' }
    await a.push([old])
    expect((await a.pull(lastPulledAt)).records).toEqual([old])
  })

  it('refuses an invalid record alone, and does not accept the id that it shares', async () => {
    const a = await start(subject().server)
    const [card, other] = [aCard(), aCard()]
    const badImage = edited(anImage(card), { width: 0 })
    const nonsense = null as unknown as ChangeRecord

    expect(await a.push([card, badImage, nonsense, other])).toMatchObject({
      accepted: [other.id],
      refused: [
        { index: 1, reason: 'invalidRecord', field: 'payload.width' },
        { index: 2, reason: 'invalidRecord' },
      ],
    })
    expect(await pullAll(a)).toEqual([card, other])
  })

  it('pages by 500 records, though all were stored in one millisecond', async () => {
    const a = await start(subject().server)
    const cards = several(1000, () => aCard())
    for (const from of [0, 400, 800])
      await a.push(cards.slice(from, from + 400))
    expect(await pullPages(a)).toEqual([cards.slice(0, 500), cards.slice(500)])
  })

  it('pages long notes by 4 MB', async () => {
    const a = await start(subject().server)
    const text = '🌞'.repeat(10_000)
    const notes = several(120, () => aNote(aCard(), { text }))
    await a.push(notes.slice(0, 60))
    await a.push(notes.slice(60))

    const pages = await pullPages(a)
    expect(pages).toHaveLength(2)
    expect(pages.flat()).toEqual(notes)
    expect(jsonBytes(await a.pull(null))).toBeLessThanOrEqual(MAX_BATCH_BYTES)
  })
}
