import {
  chooseFiles,
  control,
  expect,
  expectAccessible,
  field,
  makePicture,
  test,
} from './support'

test('Acceptance check 11: denied photo permission', async ({ page }) => {
  await page.goto('/?photos=denied')
  await control(page, 'Add Card').click()
  await control(page, 'Choose from library').click()
  const explanation = page.getByText('needs permission to see your photos')
  await expect(explanation).toBeVisible()
  await expectAccessible(page)

  await control(page, 'Open settings').click()
  await page.getByRole('radio', { name: 'All photos' }).check()
  await control(page, 'Back to Tornleaf').click()
  await expect(explanation).toBeHidden()
  await chooseFiles(page, 'Choose from library', await makePicture())
  await expect(control(page, 'Replace image')).toBeVisible()
})

test('a denied camera is explained only when it is chosen, and the library still works', async ({
  page,
}) => {
  await page.goto('/cards/new?camera=denied')
  const explanation = page.getByText('needs permission to use the camera')
  await chooseFiles(page, 'Choose from library', await makePicture())
  await expect(control(page, 'Replace image')).toBeEnabled()
  await expect(explanation).toBeHidden()

  await control(page, 'Take photo').click()
  await expect(explanation).toBeVisible()
  await expect(control(page, 'Open settings')).toBeVisible()
})

test('limited access offers only the allowed photos, and a way to allow more', async ({
  page,
}) => {
  let systemPickers = 0
  page.on('filechooser', () => systemPickers++)
  await page.goto('/cards/new?photos=limited')
  await control(page, 'Choose from library').click()
  const photos = page.getByRole('dialog').getByRole('checkbox')
  await expect(photos).toHaveCount(3)
  await control(page, 'Allow more photos').click()
  await expect(photos).toHaveCount(6)
  await page.getByRole('checkbox', { name: 'IMG_1002.jpg' }).click()
  await page.getByRole('checkbox', { name: 'IMG_1005.jpg' }).click()
  await expectAccessible(page)
  await control(page, 'Use 2 photos').click()

  for (const name of ['IMG_1002.jpg', 'IMG_1005.jpg']) {
    await expect(page.getByRole('img', { name })).toBeVisible()
    await field(page, 'Name').fill(name)
    await control(page, 'Save').click()
  }
  await expect(page.getByText('2 cards added')).toBeVisible()
  expect(systemPickers).toBe(0)
})
