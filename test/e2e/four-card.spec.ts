import type { Page } from '@playwright/test'
import {
  answer,
  control,
  expect,
  expectAccessible,
  field,
  goToDeck,
  openSample,
  shownText,
  test,
} from './support'
import {
  deal,
  deleteOpenCard,
  entries,
  listedReadings,
  reloadWhenIdle,
  turn,
  watchDatabase,
} from './support/readings'

const QUESTION = 'What needs my attention?'

test.beforeEach(({ page }) => watchDatabase(page))

const openDeck = (page: Page, sample: number) =>
  openSample(page, { sample, readings: 0, pictures: 2 })

async function choose(page: Page, number: number, name: string) {
  await control(page, `Card ${number}`).click()
  await field(page, 'Name contains').fill(name)
  await answer(page, new RegExp(`^${name},`))
}

test('Acceptance check 3: four-card reading needs four cards', async ({
  page,
}) => {
  await openDeck(page, 3)
  await control(page, 'Four-Card').click()
  await expect(page.getByText('Add at least 4 cards')).toBeVisible()
  await expect(control(page, 'New reading')).toBeDisabled()
  await expect(control(page, 'Enter previous reading')).toBeDisabled()
  await expectAccessible(page)
})

test('Acceptance check 4: random reading runs and saves', async ({ page }) => {
  await page.clock.setSystemTime('2031-03-04T12:00')
  await openDeck(page, 10)
  await deal(page, QUESTION)
  await control(page, 'Card 3').click({ force: true })
  await expect(page.getByText('Turn the first card')).toBeVisible()
  await expect(page.getByRole('textbox')).toHaveCount(0)

  const positions = []
  for (const number of [1, 2, 3, 4]) {
    await expect(field(page, 'Overall note')).toBeHidden()
    const name = await turn(page, number, `Thought ${number}`)
    positions.push(`Card ${number}${name}Thought ${number}`)
  }
  await field(page, 'Overall note').fill('Slow down')
  await expectAccessible(page)
  await control(page, 'Save').dblclick()
  await expect(entries(page)).toHaveText(positions)
  await expect(shownText(page, 'Slow down')).toBeVisible()

  await control(page, 'Back').click()
  await expect(control(page, 'New reading')).toBeVisible()
  await expect(control(page, 'Resume')).toBeHidden()
  await goToDeck(page)
  await control(page, 'Readings').click()
  await expect(listedReadings(page)).toHaveAccessibleName(
    `${QUESTION}, Mar 4, 2031 · Four-card reading`,
  )
})

test('Acceptance check 5: manual reading blocks duplicates', async ({
  page,
}) => {
  await page.clock.setSystemTime('2031-03-04T12:00')
  await openDeck(page, 10)
  await control(page, 'Four-Card').click()
  await control(page, 'Enter previous reading').click()
  await field(page, 'Question').fill(QUESTION)
  await expect(field(page, 'Date of the reading')).toHaveValue('March 4, 2031')
  await field(page, 'Date of the reading').fill('2/14/2031')
  await choose(page, 1, 'Night Gardener')

  await control(page, 'Card 2').click()
  await control(page, /^Night Gardener.*Card 1$/).click()
  await expect(page.getByRole('alert')).toContainText(
    'A card cannot be chosen twice',
  )
  await expectAccessible(page)
  await answer(page, 'Close')
  await expect(control(page, 'Card 2')).toHaveText('Choose')

  await choose(page, 2, 'Sun Dog')
  await choose(page, 3, 'Mère Soleil')
  await choose(page, 4, 'Deep Water')
  await field(page, 'Note for card 2').fill('Runs ahead')
  await control(page, 'Save').dblclick()
  await expect(
    shownText(page, 'February 14, 2031 · Manual reading'),
  ).toBeVisible()
  await expect(entries(page)).toContainText([
    'Night Gardener',
    'Sun DogRuns ahead',
    'Mère Soleil',
    'Deep Water',
  ])

  await goToDeck(page)
  await control(page, 'Search').click()
  await expect(field(page, 'Name contains')).toHaveValue('')
})

test('An unfinished previous reading says what it lacks, and outlasts a reload', async ({
  page,
}) => {
  await openDeck(page, 4)
  await page.goto('/four-card/manual')
  await field(page, 'Date of the reading').fill('1/1/2099')
  await choose(page, 3, 'Sun Dog')
  await field(page, 'Note for card 3').fill('Runs ahead')
  await control(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([
    /Write your question/,
    /future/,
    /Choose a card/,
    /Choose a card/,
    /Choose a card/,
    /Not saved yet/,
  ])
  await expectAccessible(page)

  await reloadWhenIdle(page)
  await expect(page.getByText('Note for card 3 · Sun Dog')).toBeVisible()
  await expect(field(page, 'Note for card 3')).toHaveValue('Runs ahead')
  await choose(page, 1, 'Deep Water')
  await control(page, 'Discard').click()
  await answer(page, 'Discard')
  await control(page, 'Enter previous reading').click()
  await expect(field(page, 'Note for card 3')).toHaveValue('')
})

test('Resume after a reload finds the reading exactly as it was', async ({
  page,
}) => {
  await openDeck(page, 10)
  await deal(page, QUESTION)
  const first = await turn(page, 1, 'First thought')
  const second = await turn(page, 2)
  await field(page, 'Note for card 2').pressSequentially('Half a thought')
  await reloadWhenIdle(page)
  await page.goto('/four-card')
  await expect(page.getByText('2 of 4 cards turned')).toBeVisible()
  await expectAccessible(page)

  await control(page, 'Resume').click()
  await expect(page.getByText(`Note for card 2 · ${second}`)).toBeVisible()
  await expect(field(page, 'Note for card 2')).toHaveValue('Half a thought')
  await expect(control(page, 'Card 3')).toBeEnabled()
  await expect(control(page, 'Card 4')).toBeDisabled()
  await control(page, 'Card 1').click()
  await expect(page.getByText(`Note for card 1 · ${first}`)).toBeVisible()
  await expect(field(page, 'Note for card 1')).toHaveValue('First thought')
})

test('A new reading and Discard each ask before a reading is dropped', async ({
  page,
}) => {
  await openDeck(page, 4)
  await deal(page, QUESTION)
  await control(page, 'Back').click()
  await control(page, 'New reading').click()
  await answer(page, 'Cancel')
  await expect(control(page, 'Resume')).toBeVisible()

  await control(page, 'New reading').click()
  await answer(page, 'Discard')
  await control(page, 'Deal').click()
  await expect(page.getByRole('alert')).toHaveText('Write your question first.')
  await expectAccessible(page)
  await field(page, 'Question').fill('Another?')
  await reloadWhenIdle(page)
  await expect(field(page, 'Question')).toHaveValue('Another?')

  await control(page, 'Deal').click()
  await control(page, 'Discard').click()
  await answer(page, 'Discard')
  await expect(control(page, 'New reading')).toBeVisible()
  await expect(control(page, 'Resume')).toBeHidden()
})

test('A face-down card gives its name and picture to no one', async ({
  page,
}) => {
  const names = ['Night Gardener', 'The Quiet One', 'Sun Dog', 'Deep Water']
  await openDeck(page, 4)
  await deal(page, QUESTION)
  await expect(page.getByRole('main').locator('img')).toHaveCount(0)
  await expectAccessible(page)

  const first = await turn(page, 1)
  const markup = await page.getByRole('main').innerHTML()
  expect(names.filter((name) => markup.includes(name))).toEqual([first])
})

test('Save shows the card whose note is too long, and keeps the text', async ({
  page,
}) => {
  const tooLong = 'leaf '.repeat(2001)
  await openDeck(page, 4)
  await deal(page, QUESTION)
  for (const number of [1, 2, 3, 4])
    await turn(page, number, number === 2 ? tooLong : '')
  await control(page, 'Save').click()
  await expect(field(page, 'Note for card 2')).toHaveValue(tooLong)
  await expect(page.getByRole('alert').first()).toContainText('up to 10,000')
})

test('A reading can be finished after one of only four cards is deleted', async ({
  page,
}) => {
  await openDeck(page, 4)
  await deal(page, QUESTION)
  await goToDeck(page)
  await control(page, /^Sun Dog/).click()
  await deleteOpenCard(page)

  await control(page, 'Four-Card').click()
  await expect(control(page, 'New reading')).toBeDisabled()
  await control(page, 'Resume').click()
  for (const number of [1, 2, 3, 4]) await turn(page, number, 'Still here')
  await control(page, 'Save').click()
  await expect(
    entries(page).filter({ hasText: 'Deleted card: Sun Dog' }),
  ).toContainText('Still here')
})

for (const [title, reducedMotion] of [
  ['A card shows its face only once it has turned', 'no-preference'],
  ['With reduced motion a card shows its face at once', 'reduce'],
] as const) {
  test(title, async ({ page }) => {
    await page.emulateMedia({ reducedMotion })
    await page.clock.install({ time: '2031-03-04T12:00' })
    await openDeck(page, 4)
    await deal(page, QUESTION)
    await page.clock.pauseAt('2031-03-04T13:00')
    await turn(page, 1)
    const showsFace = () =>
      control(page, 'Card 1')
        .locator('img')
        .evaluate((face) => face.checkVisibility({ opacityProperty: true }))

    await page.clock.runFor(150)
    expect(await showsFace()).toBe(reducedMotion === 'reduce')
    await page.clock.runFor(400)
    expect(await showsFace()).toBe(true)
  })
}
