import { createApp } from './create-app'
import { exitWith } from './failures'
import { readSettings } from './settings'

async function serve() {
  const settings = readSettings(process.env)
  const app = await createApp(settings)
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true })
  await app.listen(settings.port, settings.host)
  console.log(`The sync server is listening at ${await app.getUrl()}`)
}

serve().catch(exitWith('The sync server cannot start'))
