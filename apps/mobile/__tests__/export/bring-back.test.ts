import { supersedes } from '@tornleaf/schemas'
import { editCard } from '@/data/card-writes'
import { deleteRecord } from '@/data/deletion'
import { findRecord } from '@/data/record-reads'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { NOTES, NOTHING, openFilledDeck } from './backup-decks'

afterEach(removeTestDecks)

/** A card and the reading that it is in, both deleted after the backup. */
async function deletedSinceBackup(meanwhile?) {
  const deck = await openFilledDeck()
  const pictures = await deck.pictures()
  const { zip } = await deck.backUp()
  await meanwhile?.(deck)
  const items = [
    { entity: 'card', id: deck.sun },
    { entity: 'reading', id: deck.reading },
  ]
  for (const item of items) await deleteRecord(deck.storage, item)
  return { deck, zip, pictures, items }
}

describe.each(['before', 'after'])('%s the purge', (when) => {
  it('offers what was deleted since, and changes nothing until the answer is yes', async () => {
    const { deck, zip, items } = await deletedSinceBackup()
    if (when === 'after') await deck.purge()
    const before = [await deck.records(), deck.storedPaths()]

    expect(await deck.restore(zip)).toMatchObject({
      deletedSince: items,
      added: NOTHING,
      problems: [],
    })
    expect([await deck.records(), deck.storedPaths()]).toEqual(before)
  })

  it('brings items back as new edits, with their notes and picture', async () => {
    const { deck, zip, pictures, items } = await deletedSinceBackup()
    if (when === 'after') await deck.purge()
    const sun = () => deck.storage.read((db) => findRecord(db, items[0]))
    const tombstone = await sun()

    await deck.bringBack(zip, (await deck.restore(zip)).deletedSince)
    await deck.purge()
    expect(supersedes(await sun(), tombstone)).toBe(true)
    expect(await deck.pictures()).toEqual(pictures)
    expect(await deck.notes()).toEqual(NOTES)
    expect((await deck.restore(zip)).deletedSince).toEqual([])
  })

  it('brings back a note that was deleted by itself', async () => {
    const deck = await openFilledDeck()
    const { zip } = await deck.backUp()
    await deleteRecord(deck.storage, { entity: 'note', id: deck.note })
    if (when === 'after') await deck.purge()
    await deck.bringBack(zip, (await deck.restore(zip)).deletedSince)
    expect(await deck.notes()).toEqual(NOTES)
  })
})

it('keeps an edit made between the backup and the deletion', async () => {
  const { deck, zip, items } = await deletedSinceBackup(({ storage, sun }) =>
    editCard(storage, { id: sun, changes: { name: 'Renamed' } }),
  )
  await deck.bringBack(zip, items)
  expect(Object.keys(await deck.pictures())).toContain('Renamed')
})

it('brings everything back whichever two of its transactions a purge falls between', async () => {
  let moments = 0
  for (let purging = true; purging; moments++) {
    const { deck, zip, pictures, items } = await deletedSinceBackup()
    let turnsLeft = moments
    purging = null
    for (const kind of ['read', 'write']) {
      const turn = deck.storage[kind]
      deck.storage[kind] = (...args) => {
        if (turnsLeft-- === 0) purging = deck.purge()
        return turn(...args)
      }
    }
    const { problems } = await deck.bringBack(zip, items)
    turnsLeft = -1
    await purging

    expect(problems).toEqual([])
    expect(await deck.pictures()).toEqual(pictures)
    expect(await deck.notes()).toEqual(NOTES)
  }
  expect(moments).toBeGreaterThan(5)
}, 120_000)
