import { DAY_MS, jsonBytes, toBareTombstone } from '@tornleaf/schemas'
import {
  type Subject,
  aCard,
  aNote,
  aReading,
  anImage,
  deleted,
  edited,
  moveClock,
  pullAll,
  several,
  start,
} from './subject'

export function sweepContract(subject: () => Subject) {
  async function sweepAfter(days: number) {
    moveClock(days * DAY_MS)
    await subject().sweep()
  }

  async function startWithCard() {
    const a = await start(subject().server)
    const card = aCard({ statement: 'I am one who is private.' })
    const picture = await subject().disk.picture()
    const image = anImage(card, picture.bytes)
    await a.push([card, image])
    await a.uploadImage(picture.sha256, picture.file)
    return { a, card, image, sha256: picture.sha256 }
  }

  it('keeps a deleted card whole on day 29, and only its tombstone on day 30', async () => {
    const { a, card, image, sha256 } = await startWithCard()
    const note = aNote(card)
    await sweepAfter(100)
    await a.push([note, deleted(card)])

    await sweepAfter(29)
    const before = await a.pull(null)
    expect(before.records).toEqual([image, note, deleted(card)])
    expect(await a.hasImage(sha256)).toBe(true)

    await sweepAfter(1)
    expect(await a.hasImage(sha256)).toBe(false)
    expect(await a.pull(before.lastPulledAt)).toEqual({
      ...before,
      records: [],
    })
    expect(await pullAll(a)).toEqual([toBareTombstone(deleted(card))])
  })

  it('keeps a note that a reading still shows, and one written after the deletion', async () => {
    const { a, card } = await startWithCard()
    const reading = aReading(card)
    const shown = aNote(card, { source: 'fourCard', readingId: reading.id })
    const stray = edited(edited(aNote(card)))
    const bareCard = toBareTombstone(deleted(card))
    await a.push([reading, shown, stray, deleted(card)])
    await sweepAfter(30)
    expect(await pullAll(a)).toEqual([reading, shown, stray, bareCard])

    await a.push([deleted(reading)])
    await sweepAfter(29)
    expect(await pullAll(a)).toContainEqual(shown)
    await sweepAfter(1)
    expect(await pullAll(a)).toEqual([
      stray,
      bareCard,
      toBareTombstone(deleted(reading)),
    ])
  })

  it('purges more than a page of records at once', async () => {
    const a = await start(subject().server)
    const cards = several(600, () => deleted(aCard()))
    for (const half of [cards.slice(0, 300), cards.slice(300)]) {
      await a.push(half)
      await a.push(half.map((card) => aNote(card)))
    }
    await sweepAfter(30)
    expect(await pullAll(a)).toEqual(cards.map(toBareTombstone))
  })

  it('gives a full space its room back', async () => {
    const { a, card } = await startWithCard()
    const [fits, extra] = [aCard(), aCard()]
    await a.push([deleted(card)])
    await sweepAfter(30)
    Object.assign(subject().limits, {
      spaceRecords: 2,
      spaceBytes: jsonBytes(toBareTombstone(card)) + jsonBytes(fits),
    })
    expect((await a.push([fits, extra])).accepted).toEqual([fits.id])
  })

  it('does not let a device left in a drawer bring a purged card back', async () => {
    const { a, card } = await startWithCard()
    await a.push([deleted(card)])
    await sweepAfter(400)

    const deletedAgain = deleted(deleted(card))
    const { generation } = await a.push([card, deletedAgain])
    expect(generation).toBe(a.generation)
    expect(await pullAll(a)).toEqual([toBareTombstone(deletedAgain)])
  })

  it('renews the generation when a purged card comes alive, and not for a deleted one', async () => {
    const { a, card } = await startWithCard()
    const restored = edited(deleted(card), { deleted: false })
    await a.push([deleted(card)])
    expect((await a.push([restored])).generation).toBe(a.generation)

    await a.push([deleted(restored)])
    await sweepAfter(30)
    const revived = edited(edited(restored))
    const { generation } = await a.push([revived])
    expect(generation).not.toBe(a.generation)
    expect(await a.pull(null)).toMatchObject({ records: [revived], generation })
  })

  it('keeps a replaced original until it holds the latest successor', async () => {
    const { disk } = subject()
    const { a, card, image, sha256 } = await startWithCard()
    const neverSent = edited(image, anImage(card).payload)
    const latest = await disk.picture()
    await a.push([neverSent])
    await a.push([edited(neverSent, anImage(card, latest.bytes).payload)])
    await sweepAfter(100)
    expect(await disk.download(a, sha256)).toBe(sha256)

    await a.uploadImage(latest.sha256, latest.file)
    await sweepAfter(1)
    expect(await a.hasImage(sha256)).toBe(false)
    expect(await a.hasImage(latest.sha256)).toBe(true)
  })

  it('removes bytes only when no record names them', async () => {
    const { a, card, image, sha256 } = await startWithCard()
    const unnamed = await subject().disk.picture()
    await a.uploadImage(unnamed.sha256, unnamed.file)
    await a.push([{ ...image, id: aCard().id }, deleted(card)])
    await sweepAfter(30)
    expect(await a.hasImage(sha256)).toBe(true)
    expect(await a.hasImage(unnamed.sha256)).toBe(false)
  })
}
