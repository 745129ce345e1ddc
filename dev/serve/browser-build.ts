import { mkdirSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import sirv from 'sirv'
import type { Addresses } from './addresses'
import { listen, type Stop } from './listen'
import { runScript, startServerScript, type Script } from './processes'

const PROJECT = path.resolve(__dirname, '..')

type PublicEnv = Record<`EXPO_PUBLIC_${string}`, string>

function expo(title: string, args: string[], publicEnv: PublicEnv): Script {
  // Metro fails on a cache that another user has left in the shared folder.
  const TMPDIR = path.join(
    os.tmpdir(),
    `tornleaf-${process.getuid?.() ?? 'user'}`,
  )
  mkdirSync(TMPDIR, { recursive: true, mode: 0o700 })
  return {
    title,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: PROJECT,
    env: {
      ...publicEnv,
      TMPDIR,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
    },
  }
}

/** Serves the app from Metro, which follows changes to the source. */
export function serveLiveBuild(
  { app }: Addresses,
  publicEnv: PublicEnv,
): Promise<Stop> {
  const args = ['start', '--web', '--localhost', '--port', String(app.port)]
  return startServerScript(expo('Metro', args, publicEnv), `${app.url}/status`)
}

export async function serveOptimisedBuild(
  { app }: Addresses,
  publicEnv: PublicEnv,
): Promise<Stop> {
  // A build holds its helpers' addresses, so each port has its own.
  const folder = path.join(PROJECT, 'dist', String(app.port))
  const args = ['export', '--platform', 'web', '--output-dir', folder]
  await runScript(expo('Building the app', args, publicEnv))
  return listen(app.port, sirv(folder, { single: true, etag: true }))
}
