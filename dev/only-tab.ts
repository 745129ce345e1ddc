import { showNotice } from './notice'

const LOCK = 'tornleaf-database'

/** Resolves once no other tab has the app open: SQLite's files in a browser admit one tab. */
export function becomeOnlyTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise<void>(() => resolve())

    navigator.locks
      .request(LOCK, { ifAvailable: true }, async (lock) => {
        if (lock) return holdUntilClosed()
        showNotice('Tornleaf is open in another tab. Waiting for it to close…')
        await navigator.locks.request(LOCK, holdUntilClosed)
      })
      .catch(reject)
  })
}
