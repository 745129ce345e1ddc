import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'

/** Adds the settings of the workspace's .env. The environment's own come first. */
export function loadRootEnv(): void {
  const file = path.resolve(__dirname, '../../.env')
  if (!existsSync(file)) return
  // Not process.loadEnvFile, which misses the copy of the environment that Jest gives a test.
  const settings = parseEnv(readFileSync(file, 'utf8'))
  for (const [name, value] of Object.entries(settings))
    process.env[name] ??= value
}

/** Runs a command with the workspace's settings. A failure ends it with its message alone. */
export function runCommand(main: () => Promise<void>): void {
  loadRootEnv()
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error)
    process.exit(1)
  })
}
