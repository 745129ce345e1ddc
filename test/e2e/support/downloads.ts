import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { sha256 } from './pictures'

/** The file that an action hands to the share sheet, which in a browser is a download. */
export async function sharedFile(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    action(),
  ])
  const path = await download.path()
  const buffer = await readFile(path)
  return {
    name: download.suggestedFilename(),
    path,
    buffer,
    sha256: sha256(buffer),
  }
}
