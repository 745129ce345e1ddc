import { eq } from 'drizzle-orm'
import { type JobControl, stopIfCancelled } from '@/lib/long-job'
import { type Card, selectCards } from './card-reads'
import { isLive } from './sql'
import type { Storage } from './storage'
import { type FileCondition, conditionOf, storedFile } from './stored-files'
import { absenceOfPicture } from './sync-state'
import { cards, originals } from './tables'

export interface ImageFault {
  card: Card
  fault: 'missing' | 'changed' | 'syncing'
}

export interface ImageCheck {
  cardsChecked: number
  faults: ImageFault[]
}

/** Rehashes one original and records what it found. Null when this device never had it. */
export function checkOriginal(
  storage: Storage,
  sha256: string,
): Promise<FileCondition | null> {
  const thisOne = eq(originals.sha256, sha256)
  return storage.changeFiles(async () => {
    const held = await storage.read((db) =>
      db.select().from(originals).where(thisOne).get(),
    )
    if (!held) return null
    // One file that cannot be read must not end the check of the rest.
    const condition = await conditionOf(
      storage,
      storedFile(held.originalPath),
      held,
    ).catch(() => 'changed' as const)
    const damaged = condition !== 'whole'
    if (damaged !== held.damaged)
      await storage.write(({ db }) =>
        db.update(originals).set({ damaged }).where(thisOne),
      )
    return condition
  })
}

export async function checkImages(
  storage: Storage,
  control: JobControl,
): Promise<ImageCheck> {
  const absence = await storage.read(absenceOfPicture)
  const deck = await storage.read((db) =>
    selectCards(db).where(isLive(cards)).orderBy(cards.nameFolded),
  )
  const conditions = new Map<string, FileCondition | null>()
  const faults: ImageFault[] = []
  for (const [done, card] of deck.entries()) {
    stopIfCancelled(control)
    const sha256 = card.image?.sha256 ?? ''
    if (!conditions.has(sha256)) {
      control.report({ done, total: deck.length })
      conditions.set(sha256, await checkOriginal(storage, sha256))
    }
    const condition = conditions.get(sha256) ?? absence
    if (condition !== 'whole') faults.push({ card, fault: condition })
  }
  return { cardsChecked: deck.length, faults }
}
