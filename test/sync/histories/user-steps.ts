import { createHash } from 'node:crypto'
import { editCard } from '@/data/card-writes'
import { bringBack, deleteRecord } from '@/data/deletion'
import { saveDraw } from '@/data/draws'
import { editRecord } from '@/data/edits'
import { saveManualReading } from '@/data/reading-writes'
import { takeIn } from '@/export/backup/take-in'
import type { TestDevice } from '../../stand-ins/test-device'
import { isLive, keyOf } from './oracle'

const TEXT_OF = { card: 'name', note: 'text', reading: 'question' }
// Few, so that cards often share a picture or return to an earlier one.
const PICTURES = Array.from({ length: 8 }, (_, n) => {
  const bytes = Buffer.from(`picture ${n}`)
  return { bytes, sha256: createHash('sha256').update(bytes).digest('hex') }
})

export const choose = (items, which) => items[which % items.length]

function picked(device: TestDevice, which) {
  const { bytes, sha256 } = choose(PICTURES, which)
  const file = device.pickedFile(bytes)
  return {
    file,
    sha256,
    format: 'png',
    width: 5,
    height: 8,
    byteSize: bytes.length,
  }
}

const isLiveCard = (record) => record.entity === 'card' && isLive(record)

/** A step on one of the device's records of a kind. It does nothing if there is none. */
const onOne = (isWanted, act) => async (device: TestDevice, step) => {
  const record = choose((await device.records()).filter(isWanted), step.which)
  if (record) await act(device, record, step)
}

/** What a user does, through the same calls that the screens make. */
export function createUserSteps() {
  const backups = []
  let textsWritten = 0
  const newText = () => `Text ${++textsWritten}`

  return {
    addCard: (device, { picture }) =>
      device.addCard({ name: newText() }, picked(device, picture)),
    replacePicture: onOne(isLiveCard, (device, { id }, { picture }) =>
      editCard(device.storage, {
        id,
        changes: {},
        picture: picked(device, picture),
      }),
    ),
    addNote: onOne(isLiveCard, (device, { id }) =>
      device.addNote(id, newText()),
    ),
    draw: onOne(isLiveCard, ({ storage }, card) =>
      saveDraw(storage, {
        id: storage.crypto.uuid(),
        cardId: card.id,
        drawnAt: card.updatedAt,
        drawnOn: '2020-05-01',
        note: newText(),
      }),
    ),
    async reading({ storage, records }) {
      const four = (await records()).filter(isLiveCard).slice(-4)
      if (four.length < 4) return
      await saveManualReading(storage, {
        id: storage.crypto.uuid(),
        question: newText(),
        readingDate: '2020-05-01',
        positions: four.map(({ id }, at) => ({
          cardId: id,
          note: at % 2 ? '' : newText(),
        })),
        overallNote: '',
      })
    },
    edit: onOne(
      (record) => isLive(record) && record.entity in TEXT_OF,
      async (device, before) => {
        const changes = { [TEXT_OF[before.entity]]: newText() }
        await device.storage.write((tx) => editRecord(tx, before, changes))
        const after = await device.record(before.entity, before.id)
        expect(after.payload).toEqual({ ...before.payload, ...changes })
      },
    ),
    delete: onOne(
      (record) => isLive(record) && !record.entity.startsWith('card'),
      ({ storage }, record) => deleteRecord(storage, record),
    ),
    deleteCard: onOne(isLiveCard, ({ storage }, card) =>
      deleteRecord(storage, card),
    ),
    bringBack: onOne(
      ({ payload }) => payload.deleted && !payload.purged,
      ({ storage }, record) => bringBack(storage, record),
    ),

    async backUp(device: TestDevice) {
      backups.push({
        records: await device.records(),
        paths: device.storedPaths(),
      })
    },
    /** The real restore, on any device, of a backup that skips only the zip. */
    async restore({ storage }: TestDevice, { which, revive }) {
      const { records, paths } = choose(backups, which)
      const backup = {
        deckBytes: 0,
        holds: ({ sha256 }) => paths.includes(`originals/${sha256}.png`),
        async unpack({ sha256 }, to) {
          const writer = await storage.files.openWriter(to)
          await writer.write(
            PICTURES.find((each) => each.sha256 === sha256).bytes,
          )
          await writer.close()
        },
      }
      const revivals = new Set(revive ? records.filter(isLive).map(keyOf) : [])
      const control = { signal: new AbortController().signal, report() {} }
      await takeIn(storage, backup, { records, revivals }, control)
    },
  }
}
