import type { PairedDevice } from '@tornleaf/schemas'
import { noop } from 'es-toolkit/function'
import { attempt } from 'es-toolkit/util'
import { readSyncState, updateSyncState } from '@/data/sync-state'
import { UserError } from '@/lib/errors'
import { type LinkOptions, type Setup, createLink } from './link'
import { type Pairing, dropPairing, keepPairing } from './pairing'
import { readServerAddress } from './server-address'
import type { Session } from './session'
import { isRefusal } from './status'

export interface EngineOptions extends LinkOptions {
  /** What this device is called in the list on the others. */
  deviceLabel: string
  /** For a development build, whose server is on the local network. */
  allowHttp: boolean
}

export interface ListedDevice extends PairedDevice {
  isThisDevice: boolean
}

export type SyncEngine = ReturnType<typeof createSyncEngine>

function required(session: Session | null): Session {
  if (session) return session
  throw new UserError('Turn sync on and pair this device first.')
}

/** All that sync can do. It starts nothing by itself: `scheduleSync` decides when. */
export function createSyncEngine(options: EngineOptions) {
  const { storage, connect } = options
  const [, defaultAddress] = attempt(() =>
    readServerAddress(options.defaultAddress ?? '', options),
  )
  const link = createLink({ ...options, defaultAddress })
  // For the requests that are made outside a session.
  let untilOff = new AbortController()

  function newcomer({ state, pairing, address }: Setup) {
    if (!state.enabled) throw new UserError('Turn sync on first.')
    if (!address) throw new UserError('Enter the server address first.')
    if (pairing === undefined) throw new Error('The secure store is locked')
    const device = { deviceId: state.deviceId, label: options.deviceLabel }
    return { address, device }
  }

  /** A courtesy to the space's other devices, which would go on listing this one. */
  function sayGoodbye(left: Pairing, deviceId: string) {
    connect(left.address)
      .space(left)
      .removeDevice(deviceId, untilOff.signal)
      .catch(noop)
  }

  return {
    onSessionChange: link.onSessionChange,
    onStatus: link.onStatus,

    /** False while sync is off or the device holds no secret. */
    canSync: async () => (await link.session()) !== null,

    /** Gives its failure, or null. Pictures follow in the background. */
    syncRecords: async (): Promise<unknown> =>
      (await link.session())?.syncRecords() ?? null,

    /** Also tries again whatever was set aside, and waits for the pictures. */
    async syncNow(): Promise<void> {
      await (await link.session())?.syncEverything()
    },

    /** Brings the count in the status up to date, and tells whether a sync has anything to send. */
    async lookForChanges(): Promise<boolean> {
      const session = await link.session()
      if (!session) return false
      await link.report()
      return session.hasRecordsToSend()
    },

    setEnabled(enabled: boolean): Promise<void> {
      if (!enabled) {
        link.stopNow()
        untilOff.abort()
        untilOff = new AbortController()
      }
      return link.change(() =>
        storage.write(({ db }) => updateSyncState(db, { enabled })),
      )
    },

    /** Throws a UserError that says what is wrong with it. */
    readAddress: (typed: string) => readServerAddress(typed, options),

    changeAddress: (typed: string) =>
      link.change(async ({ state, pairing, address }) => {
        const chosen = readServerAddress(typed, options)
        if (chosen === address) return
        await dropPairing(options, {
          serverUrl: chosen === defaultAddress ? null : chosen,
        })
        if (pairing && state.enabled) sayGoodbye(pairing, state.deviceId)
      }),

    /** A code for another device. An unpaired device first starts a space. */
    invite: () =>
      link.change(async (setup, session) => {
        if (session && !session.standing().shutOut) {
          return (await session.call((space, signal) => space.invite(signal)))
            .code
        }
        const { address, device } = newcomer(setup)
        const { code, ...membership } = await connect(address).startSpace(
          device,
          untilOff.signal,
        )
        await session?.stop()
        await keepPairing(options, { ...membership, address })
        return code
      }),

    /** A wrong code leaves the present pairing as it is. */
    join: (code: string) =>
      link.change(async (setup, session) => {
        const { address, device } = newcomer(setup)
        const membership = await connect(address).joinSpace(
          code,
          device,
          untilOff.signal,
        )
        await session?.stop()
        await keepPairing(options, { ...membership, address })
        if (setup.pairing && setup.pairing.spaceId !== membership.spaceId)
          sayGoodbye(setup.pairing, device.deviceId)
      }),

    async listDevices(): Promise<ListedDevice[]> {
      const devices = await required(await link.session()).call(
        (space, signal) => space.listDevices(signal),
      )
      const { deviceId } = await storage.read(readSyncState)
      return devices.map((device) => ({
        ...device,
        isThisDevice: device.deviceId === deviceId,
      }))
    },

    /** Unpairing this device also turns sync off. */
    unpair: (deviceId: string) =>
      link.change(async ({ state }, session) => {
        await required(session)
          .call((space, signal) => space.removeDevice(deviceId, signal))
          .catch((error: unknown) => {
            if (!isRefusal(error, 'noSuchDevice')) throw error
          })
        if (deviceId === state.deviceId)
          await dropPairing(options, { enabled: false })
      }),

    eraseServerCopy: () =>
      link.change(async (_setup, session) => {
        await required(session).call((space, signal) => space.erase(signal))
        await dropPairing(options, { enabled: false })
      }),
  }
}
