import {
  answer,
  control,
  expect,
  expectAccessible,
  field,
  goToDeck,
  openSample,
  test,
} from './support'
import {
  entries,
  listedReadings,
  reloadWhenIdle,
  watchDatabase,
} from './support/readings'

test('An empty deck explains why there is nothing to draw', async ({
  page,
}) => {
  await page.goto('/one-card')
  await expect(page.getByText('No cards to draw yet')).toBeVisible()
  await expect(control(page, 'Draw')).toBeHidden()
  await expectAccessible(page)
})

test.describe('With one card that has one note', () => {
  test.beforeEach(async ({ page }) => {
    await watchDatabase(page)
    await openSample(page, { sample: 1, readings: 0 })
    await control(page, 'One-Card').click()
    await control(page, 'Draw').click()
    await expect(entries(page)).toHaveText([/Free note/])
  })

  test('Acceptance check 7: one-card reading shows history', async ({
    page,
  }) => {
    const both = [/One-card readingKeep going/, /Free note/]
    await field(page, 'New note').fill('Keep going')
    await expectAccessible(page)
    await control(page, 'Save').dblclick()
    await expect(entries(page)).toHaveText(both)

    await control(page, 'Night Gardener').click()
    await expect(control(page, 'Add note')).toBeVisible()
    await expect(entries(page)).toHaveText(both)
  })

  test('A draw saves without a note, and can be given one later', async ({
    page,
  }) => {
    await control(page, 'Save').click()
    await expect(page.getByText('Saved to your readings.')).toBeVisible()
    await control(page, 'Draw again').click()
    await expect(control(page, 'Draw')).toBeVisible()
    await expectAccessible(page)

    await goToDeck(page)
    await control(page, 'Readings').click()
    await listedReadings(page).click()
    await control(page, 'Edit').click()
    await field(page, 'Note').fill('An afterthought')
    await control(page, 'Save').click()
    await expect(entries(page)).toHaveText([/Night GardenerAn afterthought/])
    await expectAccessible(page)
  })

  test('Neither a reload nor Draw again drops a typed note unasked', async ({
    page,
  }) => {
    await field(page, 'New note').fill('Half a thought')
    await reloadWhenIdle(page)
    await control(page, 'Draw again').click()
    await answer(page, 'Keep writing')
    await expect(field(page, 'New note')).toHaveValue('Half a thought')

    await control(page, 'Draw again').click()
    await answer(page, 'Discard')
    await control(page, 'Draw').click()
    await expect(field(page, 'New note')).toHaveValue('')
  })
})
