import type { Page } from '@playwright/test'

/** Makes each new file fail as on a full disk, until the returned function is called. */
export async function fillDisk(page: Page) {
  const restore = await page.evaluateHandle(() => {
    const { prototype } = FileSystemFileHandle
    const original = Object.getOwnPropertyDescriptors(prototype)
    prototype.createWritable = () =>
      Promise.reject(new DOMException('', 'QuotaExceededError'))
    return () => void Object.defineProperties(prototype, original)
  })
  return () => restore.evaluate((run) => run())
}
