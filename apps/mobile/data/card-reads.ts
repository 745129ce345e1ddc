import type { DatePrecision, Suit } from '@tornleaf/schemas'
import { and, eq, ne } from 'drizzle-orm'
import type { Db } from './database'
import type { PictureFacts } from './originals'
import { isAmong, isLive } from './sql'
import type { Storage } from './storage'
import { cardImages, cards, originals } from './tables'

export interface PictureFiles {
  originalPath: string
  thumbPath: string | null
  damaged: boolean
}

export interface Card {
  id: string
  name: string
  suit: Suit
  dateMade: string
  datePrecision: DatePrecision
  statement: string
  createdAt: string
  /** Null until the card's image record has arrived. */
  image: PictureFacts | null
  /** Null until the original itself is on this device. */
  files: PictureFiles | null
}

/** Cards with their pictures, as every screen shows them. The caller adds the conditions. */
export function selectCards(db: Db) {
  const { id, name, suit, dateMade, datePrecision, statement, createdAt } =
    cards
  const { sha256, format, width, height, byteSize } = cardImages
  const { originalPath, thumbPath, damaged } = originals
  return db
    .select({
      id,
      name,
      suit,
      dateMade,
      datePrecision,
      statement,
      createdAt,
      image: { sha256, format, width, height, byteSize },
      files: { originalPath, thumbPath, damaged },
    })
    .from(cards)
    .leftJoin(cardImages, eq(cardImages.id, cards.id))
    .leftJoin(originals, eq(originals.sha256, cardImages.sha256))
}

/** Null when the card is deleted or unknown. */
export async function getCard(
  storage: Storage,
  id: string,
): Promise<Card | null> {
  const [card] = await getCards(storage, [id])
  return card ?? null
}

/** The live cards among these ids, in their order. */
export async function getCards(
  storage: Storage,
  ids: string[],
): Promise<Card[]> {
  const found = await storage.read((db) =>
    selectCards(db).where(and(isAmong(cards.id, ids), isLive(cards))),
  )
  const byId = new Map(found.map((card) => [card.id, card]))
  return ids.flatMap((id) => byId.get(id) ?? [])
}

/** A card in the deck that has this very picture already. */
export async function findRepeat(
  storage: Storage,
  { sha256, exceptCardId = '' }: { sha256: string; exceptCardId?: string },
): Promise<Card | null> {
  const [card] = await storage.read((db) =>
    selectCards(db)
      .where(
        and(
          eq(cardImages.sha256, sha256),
          ne(cards.id, exceptCardId),
          isLive(cards),
        ),
      )
      .limit(1),
  )
  return card ?? null
}
