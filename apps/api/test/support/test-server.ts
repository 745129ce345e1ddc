import { readSettings } from '../../src/settings'
import { startServer } from '../../src/start-server'
import { SweepService } from '../../src/sync/sweep.service'

/** The real server, in this process, on a free port. */
export async function startTestServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
) {
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ...environment,
  })
  const app = await startServer(settings)
  const sweep = () => app.get(SweepService).sweep()
  // Waits out the sweep at start, which would otherwise race the first test.
  await sweep()
  return {
    app,
    url: await app.getUrl(),
    /** A test may change these at any time. */
    limits: settings.limits,
    sweep,
    close: () => app.close(),
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
