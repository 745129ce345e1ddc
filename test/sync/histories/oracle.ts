// What may and may not be lost, stated without any of the app's own rules.

const THIRTY_DAYS = 30 * 24 * 60 * 60 * 1000

export const keyOf = ({ entity, id }) => `${entity}/${id}`
export const isLive = (record) => !record.payload.deleted
const isPurged = (record) => record?.payload.purged === true
const rankOf = ({ updatedAt, deviceId }) => `${updatedAt} ${deviceId}`

function ownersOf({ entity, id, payload }, deck) {
  if (entity === 'cardImage') return [deck.get(`card/${id}`)]
  const { cardId, readingId } = payload
  const card = deck.get(`card/${cardId}`)
  return readingId
    ? [card, deck.get(`reading/${readingId}`) ?? deck.get(`draw/${readingId}`)]
    : [card]
}

/** A picture goes with its card. A note goes with all that showed it, unless it was written later. */
function wentWithOwners(record, deck, isGone) {
  if (!isLive(record) || !['note', 'cardImage'].includes(record.entity))
    return false
  const owners = ownersOf(record, deck)
  return (
    owners.every((owner) => owner && isGone(owner)) &&
    (record.entity === 'cardImage' ||
      owners.some((owner) => owner.updatedAt >= record.updatedAt))
  )
}

/** Each copy purges at its own time, so a deletion counts by its version alone. */
function asTheUserSeesIt(deck) {
  return Object.fromEntries(
    [...deck]
      .filter(
        ([, record]) =>
          !wentWithOwners(record, deck, (owner) => !isLive(owner)),
      )
      .map(([key, record]) => [key, isLive(record) ? record : rankOf(record)]),
  )
}

function demand(holds, rule, record) {
  if (!holds) throw new Error(`${rule}: ${JSON.stringify(record)}`)
}

export function createOracle() {
  const lastWritten = new Map()
  const everWritten = new Map()
  const givenUp = new Set()
  const everPurged = new Set()
  const decks = new Map()
  const deletionSeenAt = new Map()
  const seen = { purges: 0, revivals: 0, conflicts: 0 }

  function checkChange(device, before, after, deck, now) {
    const key = keyOf(before)
    if (!after) {
      // One sync can pull a later version and purge that.
      const dropped = [...everWritten.values()].filter(
        (version) =>
          keyOf(version) === key &&
          rankOf(version) >= rankOf(before) &&
          wentWithOwners(version, deck, isPurged),
      )
      demand(dropped.length > 0, 'Vanished', before)
      givenUp.add(key + rankOf(before))
      return
    }
    demand(rankOf(after) >= rankOf(before), 'Went back', after)
    if (isPurged(before) && isLive(after)) seen.revivals++
    if (isPurged(after) && !isPurged(before)) {
      const waited = now - deletionSeenAt.get(device + key)
      demand(waited >= THIRTY_DAYS, 'Purged early', before)
      everPurged.add(key)
      seen.purges++
    }
  }

  return {
    seen,
    wasEverPurged: (record) => everPurged.has(keyOf(record)),

    /** Is shown all that a device holds, whenever that may have changed. */
    observe(device: number, records, now: number) {
      const deck = new Map(records.map((record) => [keyOf(record), record]))
      demand(deck.size === records.length, 'Held twice', records)
      const earlier = decks.get(device) ?? new Map()
      for (const [key, before] of earlier)
        checkChange(device, before, deck.get(key), deck, now)

      for (const [key, record] of deck) {
        if (isLive(record)) deletionSeenAt.delete(device + key)
        else {
          const first = deletionSeenAt.get(device + key) ?? now
          deletionSeenAt.set(device + key, Math.min(first, now))
        }
        everWritten.set(key + rankOf(record), record)
        const last = lastWritten.get(key)
        if (last && rankOf(record) <= rankOf(last)) continue
        const edited = earlier.get(key)
        if (last && edited && rankOf(edited) < rankOf(last)) seen.conflicts++
        lastWritten.set(key, record)
      }
      decks.set(device, deck)
    },

    expectAllEqual() {
      const [first, ...others] = [...decks.values()].map(asTheUserSeesIt)
      for (const other of others) expect(other).toEqual(first)
    },

    /** For when every copy has purged. One may keep the tombstone of a note that was edited elsewhere and purged there. */
    expectEvenHiddenEqual() {
      const [first, ...others] = [...decks.values()].map((deck) =>
        Object.fromEntries(
          [...deck].filter(
            ([key, record]) =>
              !isPurged(record) ||
              !wentWithOwners(lastWritten.get(key), deck, isPurged),
          ),
        ),
      )
      for (const other of others) expect(other).toEqual(first)
    },

    /** The last version ever written of each record is everywhere, unless a rightful purge dropped it. */
    expectNothingLost() {
      for (const [key, last] of lastWritten) {
        if (givenUp.has(key + rankOf(last))) continue
        for (const deck of decks.values()) {
          if (isLive(last)) {
            if (!wentWithOwners(last, deck, (owner) => !isLive(owner)))
              expect(deck.get(key)).toEqual(last)
          } else
            expect(deck.get(key) && rankOf(deck.get(key))).toBe(rankOf(last))
        }
      }
    },
  }
}
