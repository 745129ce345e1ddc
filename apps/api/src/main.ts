import { exitWith } from './failures'
import { readSettings } from './settings'
import { startServer } from './start-server'

async function serve() {
  const app = await startServer(readSettings(process.env))
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true })
  console.log(`The sync server is listening at ${await app.getUrl()}`)
}

serve().catch(exitWith('The sync server cannot start'))
