import { createHash, randomUUID } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { DAY_MS, recordKey } from '@tornleaf/schemas'
import { getCard, selectCards } from '@/data/card-reads'
import { saveRecord } from '@/data/edits'
import { purge } from '@/data/purge'
import { allRecords } from '@/data/record-reads'
import { isLive } from '@/data/sql'
import { storedFile } from '@/data/stored-files'
import { cards } from '@/data/tables'
import { createBackup } from '@/export/backup/create-backup'
import {
  bringBackFromBackup,
  restoreBackup,
} from '@/export/backup/restore-backup'
import { openTestDeck } from '../../../../test/stand-ins/test-deck'
import { withOneByteChanged } from './zips'

export const UNWATCHED = { signal: new AbortController().signal, report() {} }
export const NOTHING = { card: 0, note: 0, reading: 0 }
const createdAt = '2024-03-01T10:00:00.000Z'

/** A control that cancels its job once `done` pictures are. */
export function cancellingAt(done) {
  const controller = new AbortController()
  return {
    signal: controller.signal,
    report: (progress) => progress.done >= done && controller.abort(),
  }
}

export function readingInProgress(cardIds, question = 'What is unfinished?') {
  return {
    id: randomUUID(),
    question,
    readingDate: '2024-03-01',
    positions: cardIds.map((cardId, index) => ({
      cardId,
      revealed: index === 0,
      note: index === 0 ? 'Half a thou' : '',
    })),
    overallNote: '',
    createdAt,
  }
}

export async function openDeck(services?) {
  const deck = await openTestDeck(services)
  const { storage } = deck
  const { pathOf, clock } = deck.services

  async function add(entity, payload) {
    const id = randomUUID()
    await storage.write((tx) =>
      saveRecord(tx, { entity, id }, { createdAt, deleted: false, ...payload }),
    )
    return id
  }
  const records = async () =>
    (await storage.read(allRecords)).sort((a, b) =>
      recordKey(a).localeCompare(recordKey(b)),
    )
  const originalOf = async (id) =>
    pathOf(storedFile((await getCard(storage, id)).files.originalPath))

  return {
    ...deck,
    add,
    records,
    originalOf,
    addNote: (cardId, text, source = 'free', readingId = null) =>
      add('note', { cardId, text, source, readingId }),
    async damage(id) {
      const path = await originalOf(id)
      writeFileSync(path, withOneByteChanged(readFileSync(path)))
    },
    async purge() {
      clock.advance(31 * DAY_MS)
      await purge(storage)
    },
    notes: async () =>
      (await records())
        .filter(({ entity, payload }) => entity === 'note' && !payload.deleted)
        .map(({ payload }) => payload.text)
        .sort(),
    /** By card name, the sha256 of the bytes that are really on disk. */
    async pictures() {
      const live = await storage.read((db) =>
        selectCards(db).where(isLive(cards)),
      )
      return Object.fromEntries(
        live.map(({ name, files }) => {
          const path = files && pathOf(storedFile(files.originalPath))
          if (!path || !existsSync(path)) return [name, null]
          const hash = createHash('sha256').update(readFileSync(path))
          return [name, hash.digest('hex')]
        }),
      )
    },
    async backUp(partBytes?) {
      const backup = await createBackup(storage, UNWATCHED, partBytes)
      const paths = backup.parts.map(({ file }) => pathOf(file))
      const zips = paths.map((path) => readFileSync(path))
      return { ...backup, paths, zips, zip: zips[0] }
    },
    restore: (zip, control = UNWATCHED) =>
      restoreBackup(storage, deck.pickedFile(zip, 'My cards (1)'), control),
    bringBack: (zip, items) =>
      bringBackFromBackup(
        storage,
        { file: deck.pickedFile(zip), items },
        UNWATCHED,
      ),
  }
}

export const NOTES = [
  'Drawn at dawn',
  'First of four',
  'Warm 🌞\r\n“again” – naïve',
]

/** Four cards, a free note, and a reading of each kind with a note. */
export async function openFilledDeck() {
  const deck = await openDeck()
  const ids = []
  for (const name of ['Sun', 'Moon', 'Mère', '../<b>Me</b>'])
    ids.push(await deck.addCard({ name }))
  const [sun, moon] = ids
  const draw = await deck.add('draw', {
    cardId: moon,
    drawnAt: createdAt,
    drawnOn: '2024-03-01',
  })
  const reading = await deck.add('reading', {
    question: 'What now?',
    readingDate: '2024-03-01',
    mode: 'random',
    cardIds: ids,
    overallNote: 'Slowly.',
  })
  await deck.addNote(moon, NOTES[0], 'oneCard', draw)
  await deck.addNote(sun, NOTES[1], 'fourCard', reading)
  const note = await deck.addNote(sun, NOTES[2])
  return { ...deck, ids, sun, moon, note, reading }
}
