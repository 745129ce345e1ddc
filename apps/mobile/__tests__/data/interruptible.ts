const forever = () => new Promise(() => {})

/** Services whose nth step, once armed, fails or stops the app dead. */
export function interruptible(real, how) {
  let stepsLeft = Infinity
  let connection
  let reportStop
  const state = {
    hit: false,
    stopped: new Promise((resolve) => (reportStop = resolve)),
  }
  const underWay = []
  const step =
    (call) =>
    async (...args) => {
      if (stepsLeft-- === 0) {
        state.hit = true
        if (how === 'fails') throw new Error('ENOSPC: no space left on device')
        reportStop()
      }
      if (state.hit && how === 'stops dead') return forever()
      const result = call(...args)
      underWay.push(result)
      return result
    }
  const each = (service, names) => ({
    ...service,
    ...Object.fromEntries(names.map((name) => [name, step(service[name])])),
  })
  const handles = []
  const tracked = (open) => async (file) => {
    const handle = await open(file)
    handles.push(handle)
    return handle
  }
  const files = { ...real.files, openReader: tracked(real.files.openReader) }
  return {
    state,
    arm: (nth) => (stepsLeft = nth),
    async endProcess() {
      await Promise.allSettled(underWay)
      for (const handle of [...handles, connection]) await handle.close()
    },
    services: {
      ...real,
      files: each(files, ['size', 'copy', 'move', 'remove', 'openReader']),
      pictures: each(real.pictures, ['writeScaledCopy']),
      crypto: each(real.crypto, ['sha256']),
      openSqlite: async () =>
        each((connection = await real.openSqlite()), ['query', 'exec']),
    },
  }
}
