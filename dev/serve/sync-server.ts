import path from 'node:path'
import { HOST, type Addresses } from './addresses'
import type { Stop } from './listen'
import { runScript, startServerScript } from './processes'

const ROOT = path.resolve(__dirname, '../..')

export async function buildSyncServer(): Promise<void> {
  await runScript({
    title: 'Building the sync server',
    args: [require.resolve('turbo'), 'run', 'build', '--filter=@tornleaf/api'],
    cwd: ROOT,
    env: { TURBO_TELEMETRY_DISABLED: '1', TURBO_NO_UPDATE_NOTIFIER: '1' },
  })
}

export async function startSyncServer(
  { syncServer, appOrigins }: Addresses,
  databaseUrl: string,
): Promise<Stop> {
  await buildSyncServer()
  return startServerScript(
    {
      title: 'The sync server',
      args: ['apps/api/dist/main.js'],
      cwd: ROOT,
      env: {
        DATABASE_URL: databaseUrl,
        HOST,
        PORT: String(syncServer.port),
        CORS_ORIGINS: appOrigins.join(','),
      },
    },
    `${syncServer.url}/health`,
  )
}
