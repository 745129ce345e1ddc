import { PDFDocument } from 'pdf-lib'
import {
  expect,
  listStoredFiles,
  openSample,
  readStoredFile,
  sha256,
  test,
} from './support'

const WAITING = /open in another tab/

test('a second tab waits until the first has closed', async ({
  page,
  context,
}) => {
  await page.goto('/')
  await expect(page.getByText('Tornleaf', { exact: true })).toBeVisible()

  const secondTab = await context.newPage()
  await secondTab.goto('/')
  await expect(secondTab.getByText(WAITING)).toBeVisible()

  await page.close()
  await expect(secondTab.getByText('Tornleaf', { exact: true })).toBeVisible()
})

test('a switch with a wrong value says what it takes', async ({ page }) => {
  await page.goto('/?photos=maybe')
  await expect(page.getByRole('status')).toContainText(
    '?photos takes granted, limited, denied.',
  )
})

test('stored pictures still load after a hard reload', async ({
  page,
  context,
}) => {
  await openSample(page, { sample: 1 })
  const devTools = await context.newCDPSession(page)
  await Promise.all([
    page.waitForEvent('load'),
    devTools.send('Page.reload', { ignoreCache: true }),
  ])
  await expect(page.locator('img[src*="/thumbnails/"]')).toHaveJSProperty(
    'naturalHeight',
    400,
  )
})

test.describe('the sample deck', () => {
  test('shares a few distinct pictures among its cards', async ({ page }) => {
    await openSample(page, { sample: 40, pictures: 3 })
    await expect(page.getByText('40 cards')).toBeVisible()

    const originals = await listStoredFiles(page, 'documents/originals')
    expect(originals).toHaveLength(3)
    for (const path of originals) {
      expect(path).toContain(sha256(await readStoredFile(page, path)))
    }
  })

  test('leaves a deck that has cards as it is', async ({ page }) => {
    await openSample(page, { sample: 2 })
    await openSample(page, { sample: 9 })
    await expect(page.getByText('2 cards')).toBeVisible()
  })
})

test.describe('the print helper', () => {
  const letter = { width: 612, height: 792, margin: 36 }

  test('prints on the given paper, and runs no script', async ({
    request,
    addresses,
  }) => {
    const response = await request.post(addresses.printHelper.url, {
      params: letter,
      headers: { Origin: addresses.app.url },
      data: `<p>One</p><p style="break-before: page">Two</p>
        <script>document.write('<p style="break-before: page">Three</p>')</script>`,
    })
    const pdf = await PDFDocument.load(await response.body())
    expect(pdf.getPages().map((page) => page.getSize())).toEqual([
      { width: 612, height: 792 },
      { width: 612, height: 792 },
    ])
  })

  test('refuses any origin but that of the app', async ({
    request,
    addresses,
  }) => {
    const response = await request.post(addresses.printHelper.url, {
      params: letter,
      headers: { Origin: 'https://elsewhere.example' },
      data: '<p>One</p>',
    })
    expect(response.status()).toBe(403)
  })
})
