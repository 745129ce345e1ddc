import { existsSync } from 'node:fs'
import path from 'node:path'

/** Adds the settings of the workspace's .env. The environment's own come first. */
export function loadRootEnv(): void {
  const file = path.resolve(__dirname, '../../.env')
  if (existsSync(file)) process.loadEnvFile(file)
}

/** Runs a command with the workspace's settings. A failure ends it with its message alone. */
export function runCommand(main: () => Promise<void>): void {
  loadRootEnv()
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error)
    process.exit(1)
  })
}
