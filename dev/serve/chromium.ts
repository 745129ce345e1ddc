import { existsSync } from 'node:fs'
import path from 'node:path'
import type { LaunchOptions } from 'playwright-core'

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH
    throw new Error(
      `CHROMIUM_PATH names ${CHROMIUM_PATH}, which does not exist.`,
    )
  }

  const found = PATH.split(path.delimiter)
    .flatMap((folder) => COMMANDS.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file))
  if (found) return found
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.')
}

/** Launches the installed Chromium, with no traffic of its own. */
export function chromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--no-pings',
    ],
  } satisfies LaunchOptions
}
