import sharp from 'sharp'
import {
  addCard,
  chooseFiles,
  control,
  expect,
  expectAccessible,
  field,
  goToDeck,
  listStoredFiles,
  makePicture,
  readStoredFile,
  removeStoredFile,
  sha256,
  sharedFile,
  storedPathOf,
  test,
} from './support'

const ORIGINALS = 'documents/originals'

test('Acceptance check 2: re-saving keeps image quality', async ({ page }) => {
  const picture = await makePicture({ width: 3000, height: 4000 })
  await addCard(page, { name: 'Sun', picture })

  for (const name of ['Dawn', 'Morning', 'Noon', 'Dusk', 'Night']) {
    await control(page, 'Edit').click()
    await field(page, 'Name').fill(name)
    await control(page, 'Save').click()
    await expect(page.getByRole('heading', { name })).toBeVisible()
  }
  await page.reload()

  const shared = await sharedFile(page, () =>
    control(page, 'Share original').click(),
  )
  expect(shared.sha256).toBe(sha256(picture.buffer))
  expect(await listStoredFiles(page, ORIGINALS)).toEqual([
    storedPathOf(picture),
  ])
  const stored = await readStoredFile(page, storedPathOf(picture))
  expect(sha256(stored)).toBe(sha256(picture.buffer))
  expect(await sharp(stored).metadata()).toMatchObject({
    width: 3000,
    height: 4000,
  })
})

test('Replace image swaps the original on Save, and not before', async ({
  page,
}) => {
  const [old, fresh] = [await makePicture(), await makePicture({ width: 1200 })]
  await addCard(page, {
    name: 'Sun',
    picture: old,
    date: '2016',
    suit: 'Council',
  })
  await control(page, 'Edit').click()
  await chooseFiles(page, 'Replace image', {
    ...fresh,
    buffer: Buffer.from('<html>'),
  })
  await expect(page.getByRole('alert')).toContainText('is not a picture')
  await expect(page.getByText('1000 × 1600').last()).toBeVisible()

  await chooseFiles(page, 'Replace image', fresh)
  await expect(page.getByText('1200 × 1600')).toBeVisible()
  await expectAccessible(page)
  expect(await listStoredFiles(page, ORIGINALS)).toEqual([storedPathOf(old)])
  await control(page, 'Save').click()

  await expect(page.getByText('Council · 2016')).toBeVisible()
  expect(await listStoredFiles(page, ORIGINALS)).toEqual([storedPathOf(fresh)])
  const shared = await sharedFile(page, () =>
    control(page, 'Share original').click(),
  )
  expect(shared.sha256).toBe(sha256(fresh.buffer))
  await control(page, 'Back').click()
  await expect(page).toHaveURL('/')
})

test('Replace image mends a missing picture with the very same file', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/stored-files/)
  const picture = await makePicture()
  await addCard(page, { name: 'Sun', picture })
  await removeStoredFile(page, ORIGINALS)
  await page.goto(`${page.url()}/edit`)
  await expect(page.getByText('Image missing')).toBeVisible()

  await chooseFiles(page, 'Replace image', picture)
  await control(page, 'Save').click()
  const shared = await sharedFile(page, () =>
    control(page, 'Share original').click(),
  )
  expect(shared.sha256).toBe(sha256(picture.buffer))
})

test('Delete asks first, returns to the search, and spares a repeat of the picture', async ({
  page,
}) => {
  const picture = await makePicture()
  await addCard(page, { name: 'Sun', picture })
  await addCard(page, { name: 'Sun Dog', picture })
  await goToDeck(page)
  await control(page, 'Search').click()
  await field(page, 'Name contains').fill('sun')
  await control(page, /^Sun, /).click()
  await control(page, 'Edit').click()
  await field(page, 'Name').fill('A change that is dropped')

  const dialog = page.getByRole('dialog')
  await control(page, 'Delete').click()
  await expect(dialog).toContainText('Recently deleted')
  await control(page, 'Cancel').click()
  await expect(dialog).toBeHidden()
  await control(page, 'Delete').click()
  await dialog.getByRole('button', { name: 'Delete' }).click()

  await expect(field(page, 'Name contains')).toHaveValue('sun')
  await expect(control(page, /^Sun, /)).toBeHidden()
  await control(page, /^Sun Dog, /).click()
  const shared = await sharedFile(page, () =>
    control(page, 'Share original').click(),
  )
  expect(shared.sha256).toBe(sha256(picture.buffer))
})

test('a link to edit an unknown card says so, and leads back', async ({
  page,
}) => {
  await page.goto('/cards/nothing/edit')
  await expect(page.getByText('This card is not in your deck')).toBeVisible()
  await control(page, 'Back').click()
  await expect(page).toHaveURL('/')
})
