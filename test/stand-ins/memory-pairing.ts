import { randomBytes, randomInt, randomUUID } from 'node:crypto'
import {
  type Credentials,
  type NewDevice,
  PAIRING_CODE_LIFETIME_MS,
  RATES,
  type Rate,
  type ServerLimits,
  makePairingCode,
  newDeviceSchema,
  readPairingCode,
} from '@tornleaf/schemas'
import { SyncRefused } from '@/sync/sync-server'
import { type MemorySpace, emptySpace } from './memory-space'

function checked(device: NewDevice): NewDevice {
  const parsed = newDeviceSchema.safeParse(device)
  if (!parsed.success) throw new SyncRefused('badRequest')
  return parsed.data
}

/** Every device of the stand-in counts as calling from one address. */
export function createMemoryPairing(
  spaces: Map<string, MemorySpace>,
  limits: ServerLimits,
  now: () => number,
) {
  const windows = new Map<string, { used: number; endsAt: number }>()

  function spend(rate: Rate, who = '') {
    const { seconds, reason } = RATES[rate]
    let window = windows.get(rate + who)
    if (!window || window.endsAt <= now()) {
      window = { used: 0, endsAt: now() + seconds * 1000 }
      windows.set(rate + who, window)
    }
    if (window.used >= limits[rate]) {
      throw new SyncRefused(reason, window.endsAt - now())
    }
    window.used += 1
    return window
  }

  function admit(spaceId: string, space: MemorySpace, device: NewDevice) {
    const secret = randomBytes(32).toString('hex')
    const pairedAt = new Date(now()).toISOString()
    dismiss(space, device.deviceId)
    space.devices.set(device.deviceId, {
      ...device,
      secret,
      pairedAt,
      lastSeenAt: pairedAt,
    })
    return { spaceId, secret, generation: space.generation }
  }

  function dismiss(space: MemorySpace, deviceId: string): boolean {
    for (const [code, issued] of space.codes) {
      if (issued.deviceId === deviceId) space.codes.delete(code)
    }
    return space.devices.delete(deviceId)
  }

  function invite(space: MemorySpace, deviceId: string) {
    const code = makePairingCode((limit) => randomInt(limit))
    const expiresAt = now() + PAIRING_CODE_LIFETIME_MS
    space.codes.set(code, { deviceId, expiresAt })
    return { code }
  }

  function start(unchecked: NewDevice) {
    const device = checked(unchecked)
    if (spaces.size >= limits.spaces) throw new SyncRefused('serverFull')
    spend('newSpacesPerAddress')
    const spaceId = randomUUID()
    const space = emptySpace()
    spaces.set(spaceId, space)
    return {
      ...admit(spaceId, space, device),
      ...invite(space, device.deviceId),
    }
  }

  function join(typedCode: string, unchecked: NewDevice) {
    const device = checked(unchecked)
    const tries = spend('wrongCodesPerAddress')
    const code = readPairingCode(typedCode) ?? ''
    for (const [spaceId, space] of spaces) {
      const issued = space.codes.get(code)
      if (!issued || issued.expiresAt <= now()) continue
      tries.used -= 1
      const isNew = !space.devices.has(device.deviceId)
      if (isNew && space.devices.size >= limits.spaceDevices) {
        throw new SyncRefused('tooManyDevices')
      }
      space.codes.delete(code)
      return admit(spaceId, space, device)
    }
    throw new SyncRefused('wrongCode')
  }

  function authenticate({ spaceId, secret }: Credentials) {
    const space = spaces.get(spaceId)
    const device = [...(space?.devices.values() ?? [])].find(
      (candidate) => candidate.secret === secret,
    )
    if (!space || !device) throw new SyncRefused('notPaired')
    spend('requestsPerDevice', spaceId + device.deviceId)
    const lastSeenAt = new Date(now()).toISOString()
    space.devices.set(device.deviceId, { ...device, lastSeenAt })
    return { space, deviceId: device.deviceId }
  }

  return { start, join, invite, dismiss, authenticate }
}
