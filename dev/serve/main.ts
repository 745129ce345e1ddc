import './end-with-parent.js'
import { parseArgs } from 'node:util'
import { addressesFor } from './addresses'
import { runCommand } from './command'
import { startApp } from './start-app'

const DEFAULT_PORT = 8080

// Playwright's own handlers would close its browser and leave the rest running.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit())
}

runCommand(async () => {
  const { optimised } = parseArgs({
    options: { optimised: { type: 'boolean', default: false } },
  }).values
  const { PORT, DATABASE_URL: databaseUrl } = process.env
  const port = Number(PORT || DEFAULT_PORT)
  if (!Number.isInteger(port) || port < 1) {
    throw new Error(`PORT must be a port number, not "${PORT}".`)
  }

  const addresses = addressesFor(port)
  console.log(optimised ? 'Building Tornleaf…' : 'Starting Tornleaf…')
  await startApp(addresses, { optimised, databaseUrl })

  console.log(`
Tornleaf:     ${addresses.app.url}
Sample deck:  ${addresses.app.url}/?sample=60
Sync server:  ${databaseUrl ? addresses.syncServer.url : 'not started, since DATABASE_URL is not set. Everything but sync works.'}
`)
})
