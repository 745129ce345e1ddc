import { execFileSync } from 'node:child_process'
import type { Page } from '@playwright/test'
import {
  addCard,
  chooseFiles,
  control,
  damageStoredFile,
  expect,
  expectAccessible,
  goToDeck,
  hashesOfOriginals,
  listStoredFiles,
  makePicture,
  openSample,
  openSettings,
  sha256,
  sharedFile,
  test,
  tile,
} from './support'

async function backUp(page: Page) {
  await openSettings(page, 'Create backup')
  await page.waitForURL('/settings/backup')
  return sharedFile(page, () => control(page, 'Create backup').click())
}

function restore(page: Page, buffer: Buffer, button = 'Choose a backup') {
  const file = { name: 'My cards (1).zip', mimeType: 'application/zip', buffer }
  return chooseFiles(page, button, file)
}

const reported = (page: Page, label: string) =>
  page.getByRole('listitem').filter({ hasText: label })

test('A backup gives an empty install the same deck, and restoring it twice changes nothing', async ({
  page,
  secondPage,
}) => {
  await openSample(page, { sample: 12, readings: 3, pictures: 5 })
  const backup = await backUp(page)
  expect(backup.name).toMatch(/^deck-backup-\d{4}-\d\d-\d\d\.zip$/)
  expect(execFileSync('unzip', ['-t', backup.path]).toString()).toContain(
    'No errors detected',
  )
  await expect(control(page, 'Share backup')).toBeEnabled()
  await expectAccessible(page)

  await secondPage.goto('/')
  await control(secondPage, 'Restore from a backup').click()
  await restore(secondPage, backup.buffer)
  await expect(reported(secondPage, 'Added')).toHaveText(
    /12 cards.* 3 readings/,
  )
  await expectAccessible(secondPage)
  const originals = await hashesOfOriginals(page)
  expect(originals).toHaveLength(5)
  expect(await hashesOfOriginals(secondPage)).toEqual(originals)

  await restore(secondPage, backup.buffer, 'Choose another backup')
  await expect(reported(secondPage, 'Left alone')).toContainText('12 cards')
  await expect(reported(secondPage, 'Added')).toContainText('Nothing')
  await expect(reported(secondPage, 'Updated')).toContainText('Nothing')

  await control(secondPage, 'See your deck').click()
  await expect(secondPage.getByText('12 cards', { exact: true })).toBeVisible()
})

test('A file that is no whole backup is refused with its cause, and the deck stays empty', async ({
  page,
  secondPage,
}) => {
  await openSample(page, { sample: 2 })
  const { buffer } = await backUp(page)
  const otherZip = buffer
    .toString('latin1')
    .replaceAll('deck.json', 'menu.json')
  const refused: [Buffer, string][] = [
    [buffer.subarray(0, -100), 'cut off'],
    [(await makePicture()).buffer, 'not a zip file'],
    [Buffer.from(otherZip, 'latin1'), 'This zip is not a Tornleaf backup'],
  ]

  await secondPage.goto('/settings/restore')
  for (const [file, cause] of refused) {
    await restore(secondPage, file)
    await expect(secondPage.getByRole('alert')).toContainText(cause)
  }
  await expectAccessible(secondPage)
  await goToDeck(secondPage)
  await expect(secondPage.getByText('Add your first card')).toBeVisible()
})

test('A card deleted since the backup comes back only on request, even after the purge', async ({
  page,
}) => {
  const picture = await makePicture()
  await addCard(page, { name: 'Moon' })
  await addCard(page, { name: 'Sun', picture })
  const { buffer } = await backUp(page)
  await goToDeck(page)
  await tile(page, 'Sun').click()
  await control(page, 'Edit').click()
  await control(page, 'Delete').click()
  const dialog = page.getByRole('dialog')
  await dialog.getByRole('button', { name: 'Delete' }).click()
  await page.waitForURL('/')
  await page.clock.setSystemTime(Date.now() + 31 * 24 * 60 * 60 * 1000)
  await page.reload()
  await expect
    .poll(() => listStoredFiles(page, 'documents/originals'))
    .toHaveLength(1)

  await openSettings(page, 'Restore from a backup')
  await restore(page, buffer)
  await expect(dialog).toContainText('Bring back 1 deleted item?')
  await expect(dialog).toContainText('“Sun”')
  await control(page, 'Leave deleted').click()
  await expect(dialog).toBeHidden()
  await expectAccessible(page)
  expect(await hashesOfOriginals(page)).toHaveLength(1)

  await control(page, 'Bring back…').click()
  await control(page, 'Bring back').click()
  await expect(reported(page, 'Brought back')).toContainText('1 item')
  expect(await hashesOfOriginals(page)).toContain(sha256(picture.buffer))
  await control(page, 'See your deck').click()
  await expect(tile(page, 'Sun')).toBeVisible()
})

test('A damaged original is named before sharing and after restoring, and an earlier backup mends it', async ({
  page,
  secondPage,
  browserErrors,
}) => {
  browserErrors.allow(/404.*\/originals\//)
  const picture = await makePicture()
  await addCard(page, { name: 'Sun', picture })
  const earlier = await backUp(page)
  await damageStoredFile(
    page,
    `documents/originals/${sha256(picture.buffer)}.jpg`,
  )

  let shared = 0
  page.on('download', () => shared++)
  await page.reload()
  await control(page, 'Create backup').click()
  await expect(page.getByText('lacks 1 picture')).toBeVisible()
  await expect(page.getByText('SunImage damaged')).toBeVisible()
  await expectAccessible(page)
  expect(shared).toBe(0)
  const lacking = await sharedFile(page, () =>
    control(page, 'Share backup').click(),
  )

  await secondPage.goto('/settings/restore')
  await restore(secondPage, lacking.buffer)
  await expect(secondPage.getByText('SunImage missing')).toBeVisible()
  await control(secondPage, 'See your deck').click()
  await expect(tile(secondPage, 'Sun')).toContainText('Image missing')

  await openSettings(secondPage, 'Restore from a backup')
  await restore(secondPage, earlier.buffer)
  await expect(reported(secondPage, 'Filled in')).toContainText('1 picture')
  await control(secondPage, 'See your deck').click()
  await expect(tile(secondPage, 'Sun').locator('img')).toHaveJSProperty(
    'naturalHeight',
    400,
  )
})
