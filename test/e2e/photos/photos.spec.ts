import path from 'node:path'
import type { Page } from '@playwright/test'
import { groupBy } from 'es-toolkit'
import sharp from 'sharp'
import {
  chooseFiles,
  control,
  expect,
  field,
  goToDeck,
  listStoredFiles,
  readStoredFile,
  sha256,
  sharedFile,
  test,
} from '../support'
import { cornerOpacity, likeness } from './likeness'
import { PHOTOS, type Photo } from './photo-set'

const ALIKE = 0.97

async function expectRefusal(page: Page, name: string, storedBefore: string[]) {
  await expect(page.getByRole('alert')).toContainText(`“${name}”`)
  await expect(page.getByRole('alert')).toContainText(
    /empty file|not a picture|cannot show/,
  )
  await expect(control(page, 'Replace image')).toBeHidden()
  expect(await listStoredFiles(page)).toEqual(storedBefore)
}

async function expectSaved(
  page: Page,
  name: string,
  { width, height, warns }: Photo,
) {
  await expect(page.getByText(`${width} × ${height} · `)).toBeVisible()
  await expect(page.getByText('under 1000 px')).toBeVisible({ visible: warns })
  await field(page, 'Name').fill(name)
  await control(page, 'Save').click()
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

async function expectThumbnail(page: Page, address: string, source: Buffer) {
  const thumbnail = await readStoredFile(
    page,
    address.replace(/^.*\/stored-files\//, ''),
  )
  const small = await sharp(thumbnail).metadata()
  const { width, height } = (await sharp(source).metadata()).autoOrient
  const scale = Math.min(1, 400 / Math.max(width, height))
  expect([small.width, small.height]).toEqual([
    Math.round(width * scale),
    Math.round(height * scale),
  ])
  expect(await likeness(thumbnail, source)).toBeGreaterThan(ALIKE)
  expect(await cornerOpacity(thumbnail)).toBe(await cornerOpacity(source))
  return thumbnail
}

/** Gives the thumbnail that the card's tile shows. */
async function expectFoundWhole(
  page: Page,
  name: string,
  photo: Photo,
  source: Buffer,
) {
  const hash = photo.sha256 ?? sha256(source)
  await goToDeck(page)
  await control(page, 'Search').click()
  await field(page, 'Name contains').fill(name)
  const tile = page.getByRole('link', { name: `${name}, Unknown` })
  const tilePicture = tile.locator(`img[src*="thumbnails/${hash}"]`)
  await expect(tilePicture).toHaveCSS('object-fit', 'contain')
  const thumbnail = await expectThumbnail(
    page,
    String(await tilePicture.getAttribute('src')),
    source,
  )

  await tile.click()
  const shown = page
    .getByRole('img', { name })
    .and(page.locator('[src*="originals/"]'))
  await expect(shown).toHaveJSProperty('naturalWidth', photo.width)
  await expect
    .poll(async () => likeness(await shown.screenshot(), source))
    .toBeGreaterThan(ALIKE)
  const shared = await sharedFile(page, () =>
    control(page, 'Share original').click(),
  )
  expect(shared.sha256).toBe(hash)
  return thumbnail
}

const FOLDERS = groupBy(PHOTOS, ({ file }) => path.dirname(file))

for (const [folder, photos] of Object.entries(FOLDERS)) {
  test(`each file in ${folder}/ is kept whole and upright, or refused by name`, async ({
    page,
  }, { timeout }) => {
    test.setTimeout(timeout * photos.length)
    const thumbnails: Buffer[] = []

    for (const photo of photos) {
      await test.step(photo.file, async () => {
        const name = path.basename(photo.file)
        const buffer = await photo.read()
        await goToDeck(page)
        await control(page, 'Add Card').click()
        const storedBefore = await listStoredFiles(page)
        await chooseFiles(page, 'Choose from library', {
          name,
          buffer,
          mimeType: 'image/jpeg',
        })
        if (photo.refused || photo.phoneOnly)
          return expectRefusal(page, name, storedBefore)
        await expectSaved(page, name, photo)
        thumbnails.push(await expectFoundWhole(page, name, photo, buffer))
      })
    }

    await page.goto('/')
    await expect(
      page.getByText(new RegExp(`^${thumbnails.length} cards?$`)),
    ).toBeVisible()

    // This folder holds one photo, stored in each of the eight ways.
    const [upright, ...others] = folder === 'orientation' ? thumbnails : []
    for (const other of others) {
      expect(upright && (await likeness(upright, other))).toBeGreaterThan(ALIKE)
    }
  })
}
