import { addressesFor } from '@tornleaf/dev/serve/addresses'
import { findBusyPort, type Stop } from '@tornleaf/dev/serve/listen'
import { startApp } from '@tornleaf/dev/serve/start-app'

// Not a random port: Metro's cache holds for one set of addresses.
const FIRST_PORT = 8700

/** Serves the optimised build on free ports, and leaves its address in APP_URL. */
export async function startPreview(databaseUrl?: string): Promise<Stop> {
  let port = FIRST_PORT
  while (await findBusyPort(addressesFor(port))) port++

  const addresses = addressesFor(port)
  const stop = await startApp(addresses, { optimised: true, databaseUrl })
  process.env.APP_URL = addresses.app.url
  return stop
}
