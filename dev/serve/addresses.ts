export const HOST = '127.0.0.1'

const at = (port: number) => ({ port, url: `http://${HOST}:${port}` })

export type Addresses = ReturnType<typeof addressesFor>

/**
 * The helpers' ports follow from the app's, so several copies can run at once,
 * and a paired browser finds the sync server again after a restart.
 */
export function addressesFor(port: number) {
  return {
    app: at(port),
    syncServer: at(port + 1000),
    printHelper: at(port + 2000),
    appOrigins: [at(port).url, `http://localhost:${port}`],
  }
}
