import { credentialsSchema } from '@tornleaf/schemas'
import { attempt } from 'es-toolkit/util'
import { z } from 'zod'
import type { Storage } from '@/data/storage'
import {
  readSyncState,
  requestFullResync,
  updateSyncState,
} from '@/data/sync-state'
import type { SecureStore } from '@/lib/services'

const DEVICE_ID_KEY = 'sync-device-id'
const PAIRING_KEY = 'sync-pairing'

// The address is kept with the secret, so that the secret can go nowhere else.
const pairingSchema = credentialsSchema.extend({ address: z.string() })
export type Pairing = z.infer<typeof pairingSchema>

export interface Keeping {
  storage: Storage
  secureStore: SecureStore
}

/**
 * A phone restored from another's backup has its database but not its secure
 * store. Under the same id, their edits would tie and each would unpair the other.
 */
async function claimDeviceId({ storage, secureStore }: Keeping): Promise<void> {
  const state = await storage.read(readSyncState)
  if ((await secureStore.get(DEVICE_ID_KEY)) === state.deviceId) return
  const deviceId = storage.crypto.uuid()
  await secureStore.remove(PAIRING_KEY)
  await storage.write(({ db }) => updateSyncState(db, { deviceId }), {
    quiet: true,
  })
  await secureStore.set(DEVICE_ID_KEY, deviceId)
}

export async function loadPairing(keeping: Keeping): Promise<Pairing | null> {
  await claimDeviceId(keeping)
  const { spaceId } = await keeping.storage.read(readSyncState)
  const kept = (await keeping.secureStore.get(PAIRING_KEY)) ?? ''
  const [, pairing] = attempt(() => pairingSchema.parse(JSON.parse(kept)))
  return pairing?.spaceId === spaceId ? pairing : null
}

/** The full resync merges this deck with the space's. */
export async function keepPairing(
  { storage, secureStore }: Keeping,
  { generation, ...pairing }: Pairing & { generation: string },
): Promise<void> {
  await secureStore.set(PAIRING_KEY, JSON.stringify(pairing))
  await storage.write(async ({ db }) => {
    await updateSyncState(db, { spaceId: pairing.spaceId, generation })
    await requestFullResync(db)
  })
}

export async function dropPairing(
  { storage, secureStore }: Keeping,
  along: { enabled: false } | { serverUrl: string | null },
): Promise<void> {
  await storage.write(({ db }) =>
    updateSyncState(db, {
      ...along,
      spaceId: null,
      generation: null,
      lastPulledAt: null,
    }),
  )
  await secureStore.remove(PAIRING_KEY)
}
