import type { Page } from '@playwright/test'
import { control, expect, expectAccessible, openSample, test } from './support'

// Places in a SQLite file's header.
const PAGE_SIZE = 17
const USER_VERSION = 62

/** Flips bits of the database's header while the app is closed. Twice puts them back. */
async function flipHeaderByte(page: Page, offset: number) {
  await page.route('/closed', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  )
  await page.goto('/closed')
  // The closed page's worker takes a moment to let go of the file.
  await expect(() =>
    page.evaluate(async (place) => {
      const root = await navigator.storage.getDirectory()
      for await (const file of (
        await root.getDirectoryHandle('expo-sqlite')
      ).values()) {
        if (!(file instanceof FileSystemFileHandle)) continue
        const bytes = new DataView(await (await file.getFile()).arrayBuffer())
        const header = new TextDecoder('latin1')
          .decode(bytes)
          .indexOf('SQLite format 3')
        if (header < 0) continue
        bytes.setUint8(header + place, bytes.getUint8(header + place) ^ 0x7f)
        const stream = await file.createWritable()
        await stream.write(bytes)
        return stream.close()
      }
      throw new Error('There is no database')
    }, offset),
  ).toPass()
}

for (const [what, offset, explanation] of [
  [
    'from a newer version',
    USER_VERSION,
    'saved by a newer version of Tornleaf',
  ],
  ['that will not open', PAGE_SIZE, 'Nothing has been erased'],
] as const) {
  test(`a database ${what} gets an explanation and Retry, and is never reset`, async ({
    page,
  }) => {
    await openSample(page, { sample: 3 })
    await flipHeaderByte(page, offset)

    await page.goto('/')
    await expect(page.getByText(explanation)).toBeVisible()
    await control(page, 'Retry').click()
    await expectAccessible(page)
    await expect(page.getByText(explanation)).toBeVisible()

    await flipHeaderByte(page, offset)
    await page.goto('/')
    await expect(page.getByText('3 cards')).toBeVisible()
  })
}
