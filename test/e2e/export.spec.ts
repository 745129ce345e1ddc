import type { Page } from '@playwright/test'
import {
  addCard,
  control,
  expect,
  expectAccessible,
  field,
  goToDeck,
  listStoredFiles,
  makePicture,
  openSample,
  openSettings,
  readStoredFile,
  sha256,
  sharedFile,
  test,
} from './support'
import { pictureSizesOf, readPdf, textsOf } from './support/pdf'

const choice = (page: Page, name: string) => page.getByRole('radio', { name })

async function createPdf(page: Page) {
  const { name, buffer } = await sharedFile(page, () =>
    control(page, 'Create PDF').click(),
  )
  return { name, pages: await readPdf(buffer) }
}

test('Acceptance check 10: PDF export', async ({ page }) => {
  const upright = await makePicture({ width: 2000, height: 3200 })
  const lying = await makePicture({ width: 1600, height: 1000, format: 'png' })
  await addCard(page, {
    name: 'Sun',
    picture: upright,
    date: 'March 2020',
    suit: 'Council',
    statement: 'I am one who warms.',
  })
  await goToDeck(page)
  await control(page, 'One-Card').click()
  await control(page, 'Draw').click()
  await field(page, 'New note').fill('Go outside first.')
  await control(page, 'Save').click()
  await expect(page.getByText('Saved to your readings.')).toBeVisible()
  await addCard(page, {
    name: '<b>Me</b> & "You"',
    picture: lying,
    date: '2019',
  })

  await openSettings(page, 'Export')
  await expect(choice(page, 'Everything')).toBeChecked()
  await expect(page.getByText('2 cards and 1 reading')).toBeVisible()
  const { name, pages } = await createPdf(page)

  expect(name).toMatch(/^Tornleaf cards and readings \d{4}-\d\d-\d\d\.pdf$/)
  expect(textsOf(pages)).toEqual([
    expect.stringMatching(
      /^Sun Council · March 2020 I am one who warms\. Notes .+ · One-card reading Go outside first\.$/,
    ),
    '<b>Me</b> & "You" Unknown · 2019',
    expect.stringMatching(/^One-card reading .+ Sun Go outside first\.$/),
  ])
  expect(pictureSizesOf(pages)).toEqual([
    ['1000×1600'],
    ['1600×1000'],
    ['1000×1600'],
  ])
  expect(pages[0]?.size).toEqual([612, 792])

  const originals = await listStoredFiles(page, 'documents/originals')
  const stored = await Promise.all(
    originals.map((path) => readStoredFile(page, path)),
  )
  expect(stored.map(sha256).sort()).toEqual(
    [upright.buffer, lying.buffer].map(sha256).sort(),
  )
  await expect(page.getByText('3 pages')).toBeVisible()
  await expectAccessible(page)
})

test('Search hands its results to Export', async ({ page }) => {
  await openSample(page, { sample: 6 })
  await addCard(page, { name: 'Zyzzyva' })
  await goToDeck(page)
  await control(page, 'Search').click()
  await field(page, 'Name contains').fill('zyzz')
  await control(page, 'Export').click()

  await expect(choice(page, 'Search results')).toBeChecked()
  expect(textsOf((await createPdf(page)).pages)).toEqual([
    expect.stringMatching(/^Zyzzyva/),
  ])
})

test('One reading is exported from its own screen, or chosen on Export', async ({
  page,
}) => {
  await openSample(page, { sample: 6, readings: 6 })
  await control(page, 'Readings').click()
  await control(page, /Four-card reading$/).click()
  await control(page, 'Export').click()
  await expect(choice(page, 'One reading')).toBeChecked()
  const direct = await createPdf(page)
  expect(direct.pages[0]?.pictures).toHaveLength(4)

  await openSettings(page, 'Export')
  await choice(page, 'One reading').click()
  await expect(control(page, 'Create PDF')).toBeDisabled()
  await control(page, 'Choose a reading').click()
  await control(page, /Four-card reading$/).click()
  const chosen = await createPdf(page)

  expect(chosen.name).toBe(direct.name)
  expect(textsOf(chosen.pages)).toEqual(textsOf(direct.pages))
})

test('An empty choice says why, and makes no PDF', async ({ page }) => {
  await page.goto('/export')
  for (const [name, why] of Object.entries({
    Everything: 'no cards yet',
    'All readings': 'no saved readings yet',
    'All cards': 'no cards yet',
    'One reading': 'no saved readings yet',
    'Search results': 'no cards yet',
  })) {
    await choice(page, name).click()
    await expect(page.getByText(why)).toBeVisible()
    await expect(control(page, 'Create PDF')).toBeDisabled()
  }
  await expectAccessible(page)
})

test('A long export shows its progress, and cancelling it leaves no file', async ({
  page,
}) => {
  await openSample(page, { sample: 1500 })
  await openSettings(page, 'Export')
  await choice(page, 'All cards').click()
  await control(page, 'Create PDF').click()

  await expect(
    page.getByRole('progressbar', { name: /[1-9]\d* of 1,500/ }),
  ).toBeVisible()
  await control(page, 'Cancel').click()

  await expect(page.getByText('No PDF was made')).toBeVisible()
  await expect(control(page, 'Create PDF')).toBeEnabled()
  expect(await listStoredFiles(page, 'cache')).toEqual([])
})
