import type { Addresses } from './addresses'
import { serveLiveBuild, serveOptimisedBuild } from './browser-build'
import { findBusyPort, type Stop } from './listen'
import { startPrintHelper } from './print-helper'
import { startSyncServer } from './sync-server'

interface Options {
  optimised: boolean
  /** Without one, no sync server is started. */
  databaseUrl?: string
}

/** Serves the app with its helpers, and resolves once all of them answer. */
export async function startApp(
  addresses: Addresses,
  { optimised, databaseUrl }: Options,
): Promise<Stop> {
  const busyPort = await findBusyPort(addresses)
  if (busyPort !== null) {
    throw new Error(`Port ${busyPort} is not free. Choose another PORT.`)
  }

  const running: Stop[] = []
  const stop = async () => {
    await Promise.all(running.map((stopOne) => stopOne()))
  }
  const serveBuild = optimised ? serveOptimisedBuild : serveLiveBuild

  try {
    running.push(await startPrintHelper(addresses))
    if (databaseUrl) running.push(await startSyncServer(addresses, databaseUrl))
    running.push(
      await serveBuild(addresses, {
        EXPO_PUBLIC_PRINT_HELPER_URL: addresses.printHelper.url,
        ...(databaseUrl && { EXPO_PUBLIC_API_URL: addresses.syncServer.url }),
      }),
    )
    return stop
  } catch (error) {
    await stop()
    throw error
  }
}
