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
import { pairDevices } from './support/pairing'
import {
  deleteOpenCard,
  entries,
  listedReadings,
  reloadWhenIdle,
  saveRandomReading,
  watchDatabase,
} from './support/readings'

const QUESTION = 'What does Mère need?'
const DECK = { sample: 4, pictures: 2, readings: 0 }

test('Readings are found by words from the question and notes, and by date', async ({
  page,
}) => {
  await page.clock.setSystemTime('2031-03-04T12:00')
  await openSample(page, { ...DECK, readings: 2 })
  await saveRandomReading(page, QUESTION)
  await goToDeck(page)
  await control(page, 'Readings').click()
  await expect(listedReadings(page)).toHaveCount(3)
  await expectAccessible(page)

  await field(page, 'Search readings').pressSequentially('SECOND mere')
  await expect(listedReadings(page)).toHaveText([/What does Mère need/])
  await field(page, 'To').fill('3/3/2031')
  await expect(page.getByText('No readings match')).toBeVisible()
  await control(page, 'Clear filters').click()
  await expect(listedReadings(page)).toHaveCount(3)
  await field(page, 'From').fill('March 4, 2031')
  await expect(listedReadings(page)).toHaveText([/What does Mère need/])
})

test('Scrolling reaches every reading', async ({ page }) => {
  await openSample(page, { ...DECK, readings: 20 })
  await control(page, 'Readings').click()
  await listedReadings(page).first().hover()
  const seen = new Set<string>()
  const scrollOn = async () => {
    for (const text of await listedReadings(page).allTextContents())
      seen.add(text)
    await page.mouse.wheel(0, 150)
    return seen.size
  }
  await expect.poll(scrollOn, { intervals: [200] }).toBe(20)
})

test('An edit to a reading outlasts a reload, and changes the note that its card lists', async ({
  page,
}) => {
  await watchDatabase(page)
  await openSample(page, DECK)
  const [first] = await saveRandomReading(page, QUESTION)
  await expectAccessible(page)
  await control(page, 'Edit').click()
  await field(page, 'Question').fill('What do I need?')
  await field(page, 'Note for card 1').fill('A better thought')
  await field(page, 'Note for card 2').fill('')
  await field(page, 'Note for card 3').fill('A late thought')
  await expectAccessible(page)
  await control(page, 'Back').click()
  await answer(page, 'Keep editing')
  await reloadWhenIdle(page)
  await field(page, 'Overall note').fill('Slow down')
  await control(page, 'Save').click()

  await expect(entries(page)).toContainText([
    'A better thought',
    'No note',
    'A late thought',
    'No note',
  ])
  await expect(shownText(page, 'What do I need?')).toBeVisible()
  await expect(shownText(page, 'Slow down')).toBeVisible()
  await control(page, first).click()
  await expect(entries(page).first()).toContainText(
    'Four-card readingA better thought',
  )
})

test('An edit that is left on purpose does not come back', async ({ page }) => {
  await openSample(page, DECK)
  await saveRandomReading(page, QUESTION)
  await control(page, 'Edit').click()
  await field(page, 'Question').fill('Never mind')
  await control(page, 'Back').click()
  await answer(page, 'Leave')
  await control(page, 'Edit').click()
  await expect(field(page, 'Question')).toHaveValue(QUESTION)
})

test('Deleting a reading leaves its notes on their cards, and says so', async ({
  page,
}) => {
  await openSample(page, DECK)
  const [first] = await saveRandomReading(page, QUESTION)
  await control(page, 'Delete').click()
  await expect(page.getByRole('dialog')).toContainText('stay on those cards')
  await answer(page, 'Delete')
  await expect(control(page, 'New reading')).toBeVisible()

  await page.goto('/readings')
  await expect(page.getByText('No readings yet')).toBeVisible()
  await expectAccessible(page)
  await goToDeck(page)
  await control(page, new RegExp(`^${first},`)).click()
  await expect(entries(page).first()).toContainText('First thought')
})

test('A saved reading keeps the name and note of a card after its purge', async ({
  page,
}) => {
  await page.clock.setSystemTime('2031-03-04T12:00')
  await openSample(page, DECK)
  const [first] = await saveRandomReading(page, QUESTION)
  const reading = page.url()
  const kept = `Deleted card: ${first}First thought`
  await control(page, first).click()
  await deleteOpenCard(page)
  await expect(entries(page).first()).toContainText(kept)

  await page.clock.setSystemTime('2031-04-05T12:00')
  await page.goto('/settings/recently-deleted')
  await expect(page.getByText('Nothing deleted lately')).toBeVisible()
  await page.goto(reading)
  await expect(entries(page).first()).toContainText(kept)
  await expectAccessible(page)
})

test('An edit that syncs in neither disturbs the typing nor is undone by Save', async ({
  page: here,
  secondPage: there,
  browserErrors,
}) => {
  // A picture can be asked for before its upload has ended.
  browserErrors.allow(/404.*\/images\//)
  await openSample(here, DECK)
  await saveRandomReading(here, QUESTION)
  await pairDevices(here, there)
  for (const page of [here, there]) {
    await goToDeck(page)
    await control(page, 'Readings').click()
    await listedReadings(page).click()
    await control(page, 'Edit').click()
  }

  await field(here, 'Overall note').pressSequentially('Slow ')
  await field(there, 'Question').fill('What do I need?')
  await field(there, 'Note for card 1').fill('A better thought')
  await control(there, 'Save').click()
  // Reading Detail lies under the form.
  await expect(here.locator('h2', { hasText: 'What do I need?' })).toBeAttached(
    {
      timeout: 60_000,
    },
  )
  await here.keyboard.type('down')
  await control(here, 'Save').click()

  await expect(entries(here).first()).toContainText('A better thought')
  await expect(shownText(here, 'What do I need?')).toBeVisible()
  await expect(shownText(here, 'Slow down')).toBeVisible()
})
