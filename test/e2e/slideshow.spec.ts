import type { Page } from '@playwright/test'
import {
  TABLET,
  control,
  expect,
  expectAccessible,
  field,
  openSample,
  removeStoredFile,
  test,
} from './support'

const FIVE_CARDS = [
  'Night Gardener',
  'The Quiet One',
  'Sun Dog',
  'Deep Water',
  'Mère Soleil',
]

const shownName = (page: Page) => page.getByRole('heading')
const visibleText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true })

async function openOptions(page: Page, sample: number) {
  await page.clock.install()
  await openSample(page, { sample })
  await control(page, 'Slideshow').click()
  await expect(control(page, 'Start')).toBeEnabled()
}

/** Starts the show on a clock that only the test moves. */
async function start(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000)
  await control(page, 'Start').click()
  await expect(control(page, 'Pause')).toBeVisible()
}

async function swipe(page: Page, fromX: number, toX: number) {
  await page.mouse.move(fromX, 400)
  await page.mouse.down()
  await page.mouse.move(toX, 400, { steps: 10 })
  await page.mouse.up()
  await page.clock.runFor(500)
}

test('Acceptance check 8: slideshow auto-advances', async ({ page }) => {
  await openOptions(page, 5)
  await control(page, 'Shorter').click({ clickCount: 3 })
  await expect(visibleText(page, '3 s')).toBeVisible()
  await start(page)
  await expect(visibleText(page, '1 of 5')).toBeVisible()

  await page.clock.runFor(10_000)

  await expect(visibleText(page, '4 of 5')).toBeVisible()
  await expect(shownName(page)).toHaveText('Deep Water')
})

test('the interval starts at 6 s, and stays between 3 and 30 s', async ({
  page,
}) => {
  await openOptions(page, 2)
  await expect(visibleText(page, '6 s')).toBeVisible()

  for (const [button, limit] of Object.entries({
    Longer: '30 s',
    Shorter: '3 s',
  })) {
    await control(page, button).hover()
    await page.mouse.down()
    await expect(control(page, button)).toBeDisabled()
    await page.mouse.up()
    await expect(visibleText(page, limit)).toBeVisible()
  }

  await control(page, 'Longer').click()
  await page.clock.runFor(1000)
  await expect(visibleText(page, '4 s')).toBeVisible()
})

test('Next and Previous step in the order of the deck, and round its ends', async ({
  page,
}) => {
  await openOptions(page, 5)
  await start(page)
  await control(page, 'Previous').click()
  await expect(visibleText(page, '5 of 5')).toBeVisible()

  for (const name of [...FIVE_CARDS, 'Night Gardener']) {
    await control(page, 'Next').click()
    await expect(shownName(page)).toHaveText(name)
  }
})

test('a card reached by hand gets its whole interval', async ({ page }) => {
  await openOptions(page, 5)
  await start(page)
  await page.clock.runFor(5000)
  await control(page, 'Next').click()

  await page.clock.runFor(5900)
  await expect(visibleText(page, '2 of 5')).toBeVisible()
  await page.clock.runFor(200)
  await expect(visibleText(page, '3 of 5')).toBeVisible()
})

test('a swipe steps either way, and a nudge does not', async ({ page }) => {
  await openOptions(page, 5)
  await start(page)
  await control(page, 'Pause').click()

  await swipe(page, 320, 80)
  await expect(shownName(page)).toHaveText('The Quiet One')
  await swipe(page, 200, 170)
  await swipe(page, 80, 320)
  await expect(shownName(page)).toHaveText('Night Gardener')
})

test('Pause holds the card until Play', async ({ page }) => {
  await openOptions(page, 5)
  await start(page)
  await control(page, 'Pause').click()
  await page.clock.runFor(20_000)

  await control(page, 'Play').click()
  await expect(visibleText(page, '1 of 5')).toBeVisible()
  await page.clock.runFor(6000)
  await expect(visibleText(page, '2 of 5')).toBeVisible()
})

test('the screen stays awake only while the show plays', async ({ page }) => {
  await openOptions(page, 2)
  // Chromium refuses a wake lock when it has no screen.
  const locks = await page.evaluateHandle(() => {
    const count = { held: 0 }
    Object.assign(navigator.wakeLock, {
      request() {
        count.held++
        return { release: () => count.held-- }
      },
    })
    return count
  })
  const held = expect.poll(() => locks.evaluate((count) => count.held))

  await start(page)
  await held.toBe(1)
  await control(page, 'Pause').click()
  await held.toBe(0)
  await control(page, 'Play').click()
  await held.toBe(1)
  await control(page, 'Close').click()
  await held.toBe(0)
  await expect(control(page, 'Start')).toBeVisible()
})

test('it shows the original, and has loaded the next one out of sight', async ({
  page,
}) => {
  await openOptions(page, 5)
  await start(page)
  const original = (name: string) =>
    page.locator(`img[alt="${name}"][src*="/originals/"]`)

  await expect(original('Night Gardener')).toBeInViewport()
  await expect(original('The Quiet One')).toHaveJSProperty(
    'naturalHeight',
    2000,
  )
  await expect(original('The Quiet One')).not.toBeInViewport()
  await expect(original('Sun Dog')).toHaveCount(0)

  await control(page, 'Pause').click()
  await page.clock.resume()
  await page.setViewportSize(TABLET)
  await expect(original('The Quiet One')).not.toBeInViewport()
})

test('names can be hidden', async ({ page }) => {
  await openOptions(page, 2)
  await page.getByRole('switch', { name: 'Show names' }).click()
  await start(page)

  await expect(
    page.getByRole('img', { name: 'Night Gardener' }).last(),
  ).toBeVisible()
  await expect(visibleText(page, 'Night Gardener')).toHaveCount(0)
})

test('a shuffled show has every card once, in another order', async ({
  page,
}) => {
  const cards = 14
  async function playThrough() {
    await start(page)
    const names = []
    for (let position = 1; position <= cards; position++) {
      await expect(visibleText(page, `${position} of ${cards}`)).toBeVisible()
      names.push(await shownName(page).innerText())
      await control(page, 'Next').click()
    }
    await control(page, 'Close').click()
    return names
  }

  await openOptions(page, cards)
  const inOrder = await playThrough()
  await page.getByRole('radio', { name: 'Shuffled' }).click()
  const shuffled = await playThrough()

  expect(shuffled).not.toEqual(inOrder)
  expect(shuffled.toSorted()).toEqual(inOrder.toSorted())
})

test('from Search it plays the results', async ({ page }) => {
  await page.clock.install()
  await openSample(page, { sample: 10 })
  await control(page, 'Search').click()
  await field(page, 'Name contains').fill('sun')
  await control(page, 'Slideshow').click()
  await expect(
    page.getByRole('radio', { name: 'Search results' }),
  ).toBeChecked()

  await start(page)
  await expect(shownName(page)).toHaveText('Sun Dog')
  await control(page, 'Next').click()
  await expect(shownName(page)).toHaveText('Sunday Table')
  await expect(visibleText(page, '2 of 2')).toBeVisible()
})

test('a search without results cannot be played', async ({ page }) => {
  await openSample(page, { sample: 2 })
  await control(page, 'Search').click()
  await field(page, 'Name contains').fill('zebra')
  await control(page, 'Back').click()
  await control(page, 'Slideshow').click()
  await page.getByRole('radio', { name: 'Search results' }).click()

  await expect(visibleText(page, 'No cards match')).toBeVisible()
  await expect(control(page, 'Start')).toBeDisabled()
})

test('a card whose picture is missing says so, and the show goes on', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/404.*stored-files/)
  await openOptions(page, 2)
  await removeStoredFile(page, 'documents/originals')
  await start(page)

  await expect(visibleText(page, 'Image missing').nth(1)).toBeInViewport()
  await page.clock.runFor(6000)
  await expect(shownName(page)).toHaveText('The Quiet One')
})

test('with no cards there is no slideshow, even by a link to the player', async ({
  page,
}) => {
  await page.goto('/slideshow/play')
  await expect(visibleText(page, 'No cards to show yet')).toBeVisible()
  await expect(control(page, 'Start')).toHaveCount(0)
  await expectAccessible(page)
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the options and the player are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme })
    await openOptions(page, 5)
    await expectAccessible(page)

    await control(page, 'Start').click()
    await control(page, 'Pause').click()
    await expect(shownName(page)).toBeVisible()
    await expectAccessible(page)
    await page.setViewportSize(TABLET)
    await expectAccessible(page)
  })
}
