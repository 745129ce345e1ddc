import {
  control,
  expect,
  listStoredFiles,
  openSample,
  removeStoredFile,
  scrollThroughGrid,
  test,
  tile,
  tileNames,
} from './support'

test('an empty deck asks for its first card', async ({ page }) => {
  await page.goto('/')
  await expect(page.getByText('0 cards')).toBeVisible()
  await expect(page.getByText('Add your first card')).toBeVisible()
  await control(page, 'Add Card').click()
  await expect(page).toHaveURL('/cards/new')
})

test('the last card of a large deck is reached with none missed or doubled', async ({
  page,
}) => {
  await openSample(page, { sample: 1000, pictures: 2 })
  await expect(page.getByText('1,000 cards')).toBeVisible()

  expect(await scrollThroughGrid(page, 1000)).toEqual({
    seen: 1000,
    doubled: [],
  })
  const drawn = await tileNames(page)
  await expect(tile(page, String(drawn.at(-1)))).toBeInViewport()
  expect(drawn.length).toBeLessThan(60)
})

test('a missing thumbnail is rebuilt from the original', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/thumbnails/)
  await openSample(page, { sample: 1 })
  const thumbnails = await listStoredFiles(page, 'documents/thumbnails')
  await removeStoredFile(page, 'documents/thumbnails')
  await page.reload()

  await expect
    .poll(() => listStoredFiles(page, 'documents/thumbnails'))
    .toEqual(thumbnails)
  await expect(page.getByRole('link').locator('img').last()).toHaveJSProperty(
    'naturalHeight',
    400,
  )
})

test('a card whose original is gone says "Image missing"', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/originals/)
  await openSample(page, { sample: 1 })
  await removeStoredFile(page, 'documents/originals')
  await tile(page, 'Night Gardener').click()

  await expect(page.getByText('Image missing')).toBeVisible()
  await control(page, 'Share original').click()
  await expect(page.getByRole('alert')).toContainText('not on this device')
})

for (const [path, words] of [
  ['/cards/no-such-card', 'This card is not in your deck'],
  ['/nowhere', 'There is nothing here'],
] as const) {
  test(`a link to ${path} explains itself and leads back to the deck`, async ({
    page,
  }) => {
    await page.goto(path)
    await expect(page.getByText(words)).toBeVisible()
    await control(page, 'Back').click()
    await expect(page.getByText('Add your first card')).toBeVisible()
  })
}
