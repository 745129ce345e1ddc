import {
  addCard,
  chooseFiles,
  control,
  damageStoredFile,
  expect,
  expectAccessible,
  goToDeck,
  listStoredFiles,
  makePicture,
  openSettings,
  readStoredFile,
  removeStoredFile,
  sha256,
  storedPathOf,
  test,
} from './support'
import { deleteOpenCard } from './support/readings'

const DAY = 24 * 60 * 60 * 1000

test('a deleted card comes back whole on day 29, and is purged on day 30', async ({
  page,
}) => {
  const [early, late] = [await makePicture(), await makePicture()]
  await addCard(page, { name: 'Early', picture: early })
  await deleteOpenCard(page)
  await expect(page).toHaveURL('/')
  await page.clock.setSystemTime(Date.now() + DAY)
  await addCard(page, {
    name: 'Late',
    picture: late,
    suit: 'Council',
    statement: 'I am one who returns.',
  })
  await deleteOpenCard(page)
  await expect(page).toHaveURL('/')

  await page.clock.setSystemTime(Date.now() + 30 * DAY)
  await page.goto('/settings/recently-deleted')
  await expect(page.getByText('1 day left')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Early' })).toBeHidden()
  await expect
    .poll(() => listStoredFiles(page, 'documents/originals'))
    .toEqual([storedPathOf(late)])
  await expectAccessible(page)

  await control(page, 'Bring back: Late').click()
  await expect(page.getByText('Nothing deleted lately')).toBeVisible()
  await expectAccessible(page)
  await goToDeck(page)
  await control(page, /^Late, Council/).click()
  await expect(page.getByText('I am one who returns.')).toBeVisible()
  expect(sha256(await readStoredFile(page, storedPathOf(late)))).toBe(
    sha256(late.buffer),
  )
})

test('Check images names a damaged and a missing original, and offers Replace image', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/404/)
  const [damaged, gone] = [await makePicture(), await makePicture()]
  await addCard(page, { name: 'Damaged', picture: damaged })
  await addCard(page, { name: 'Fine' })
  await addCard(page, { name: 'Gone', picture: gone })
  await openSettings(page, 'Check images')
  await page.getByRole('button', { name: 'Check images' }).click()
  await expect(page.getByText('3 cards checked')).toBeVisible()

  await damageStoredFile(page, storedPathOf(damaged))
  await removeStoredFile(page, storedPathOf(gone))
  await control(page, 'Check again').click()
  await expect(
    page.getByText('Found a problem with 2 of 3 cards'),
  ).toBeVisible()
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Damaged',
    'Gone',
  ])
  await expectAccessible(page)

  await control(page, 'Replace image').click()
  await expect(page.getByRole('heading', { name: 'Edit Card' })).toBeVisible()
  await chooseFiles(page, 'Replace image', damaged)
  await control(page, 'Save').click()
  await expect(page.getByText('Its picture is whole again.')).toBeVisible()
  expect(sha256(await readStoredFile(page, storedPathOf(damaged)))).toBe(
    sha256(damaged.buffer),
  )
})

test('Settings shows the storage used', async ({ page }) => {
  await addCard(page, { name: 'Sun' })
  await goToDeck(page)
  await control(page, 'Settings').click()

  await expect(
    page.getByRole('heading', { name: 'Storage used' }),
  ).toBeVisible()
  await expect(page.getByText('1 original picture')).toBeVisible()
  await expectAccessible(page)
})
