import { localDay } from '@/lib/calendar'
import type { CardDetails } from '@/lib/card-form'
import { UserError } from '@/lib/errors'
import type { Transaction } from './database'
import { editRecord, saveRecord } from './edits'
import { keepOriginal } from './originals'
import type { PickedPicture } from './picked-picture'
import type { Storage } from './storage'

function refuseFutureDate(
  { clock }: Storage,
  { dateMade }: Partial<CardDetails>,
) {
  if (dateMade !== undefined && dateMade > localDay(clock.now())) {
    throw new UserError('The date made cannot be in the future.')
  }
}

function commitWithPicture(
  storage: Storage,
  cardId: string,
  { file, ...picture }: PickedPicture,
  writeCard: (tx: Transaction) => Promise<void>,
): Promise<void> {
  return keepOriginal(storage, {
    picture,
    async deliver(to) {
      // Picked files lie in the cache, which the system may empty while the form is open.
      if ((await storage.files.size(file)) === null) {
        throw new UserError(
          `“${file.name}” is no longer there. Choose the picture again.`,
        )
      }
      await storage.files.copy(file, to)
    },
    async commit(tx) {
      await writeCard(tx)
      await saveRecord(
        tx,
        { entity: 'cardImage', id: cardId },
        { ...picture, imageId: storage.crypto.uuid() },
      )
    },
  })
}

/** Gives the new card's id. */
export async function addCard(
  storage: Storage,
  { details, picture }: { details: CardDetails; picture: PickedPicture },
): Promise<string> {
  refuseFutureDate(storage, details)
  const id = storage.crypto.uuid()
  await commitWithPicture(storage, id, picture, (tx) =>
    saveRecord(
      tx,
      { entity: 'card', id },
      { ...details, createdAt: new Date(tx.now).toISOString(), deleted: false },
    ),
  )
  return id
}

interface CardEdit {
  id: string
  /** Only the fields that the user changed. */
  changes: Partial<CardDetails>
  /** A replacement. Without one, the image is not touched. */
  picture?: PickedPicture
}

export async function editCard(
  storage: Storage,
  { id, changes, picture }: CardEdit,
): Promise<void> {
  refuseFutureDate(storage, changes)
  const card = { entity: 'card', id } as const
  await (picture
    ? commitWithPicture(storage, id, picture, (tx) =>
        editRecord(tx, card, { ...changes, deleted: false }),
      )
    : storage.write((tx) => editRecord(tx, card, changes)))
}
