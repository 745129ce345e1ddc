import type { Page } from '@playwright/test'
import {
  addCard,
  control,
  expect,
  makePicture,
  openSample,
  sha256,
  sharedFile,
  test,
  tile,
  tileNames,
} from './support'

const heading = (page: Page, name?: string) =>
  page.getByRole('heading', { level: 1, name })
const zoomed = (page: Page) => page.getByRole('dialog').locator('img').last()
const zoomedBox = async (page: Page) => {
  const { x = NaN, width = NaN } = (await zoomed(page).boundingBox()) ?? {}
  return { x: Math.round(x) + 0, width: Math.round(width) }
}

/** Drags each finger along the line y = 300, from its first x to its second. */
async function touch(page: Page, ...fingers: [number, number][]) {
  const screen = await page.context().newCDPSession(page)
  const steps = 12
  for (let step = 0; step <= steps; step++) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / steps,
        y: 300,
      })),
    })
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  })
}

test('cards of Suit: Unknown are finished one after another', async ({
  page,
}) => {
  await addCard(page, { name: 'Third', date: '2018' })
  await addCard(page, { name: 'Second', date: '2019' })
  await addCard(page, { name: 'Done', date: '2020', suit: 'Council' })
  await addCard(page, { name: 'First', date: '2021' })
  await control(page, 'Back').click()
  await page.getByRole('radio', { name: 'Suit: Unknown · 3' }).click()
  await expect.poll(() => tileNames(page)).toEqual(['First', 'Second', 'Third'])
  await tile(page, 'First').click()
  await expect(control(page, 'Previous card')).toBeDisabled()

  for (const name of ['First', 'Second', 'Third']) {
    await expect(heading(page, name)).toBeVisible()
    await control(page, 'Edit').click()
    await page.getByRole('radio', { name: 'Community' }).click()
    await control(page, 'Save').click()
    await expect(page.getByText(/^Community · /)).toBeVisible()
    if (name !== 'Third') await control(page, 'Next card').click()
  }

  await expect(control(page, 'Next card')).toBeDisabled()
  await control(page, 'Previous card').click()
  await expect(heading(page, 'Second')).toBeVisible()
  await control(page, 'Back').click()
  await expect(page.getByText('Every card has its suit')).toBeVisible()
})

test('Share original hands over the picked bytes under the card’s name', async ({
  page,
}) => {
  const picture = await makePicture()
  await addCard(page, { name: 'Sun/Moon', picture })
  expect(
    await sharedFile(page, () => control(page, 'Share original').click()),
  ).toMatchObject({
    name: 'Sun Moon.jpg',
    sha256: sha256(picture.buffer),
  })
})

test('Zoom shows the original’s own pixels, and works by buttons alone', async ({
  page,
}) => {
  await addCard(page, {
    name: 'Sun',
    picture: await makePicture({ width: 2000, height: 3200 }),
  })
  await control(page, 'Zoom').click()
  await expect(zoomed(page)).toHaveJSProperty('naturalWidth', 2000)
  await expect.poll(() => zoomedBox(page)).toEqual({ x: 0, width: 390 })

  await control(page, 'Zoom in').click()
  await expect.poll(() => zoomedBox(page)).toEqual({ x: -195, width: 780 })
  await control(page, 'Look right').click()
  await expect.poll(() => zoomedBox(page)).toEqual({ x: -390, width: 780 })
  await control(page, 'Zoom out').click()
  await expect.poll(() => zoomedBox(page)).toEqual({ x: 0, width: 390 })
  await control(page, 'Close').click()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test.describe('under fingers', () => {
  test.use({ hasTouch: true })

  test.beforeEach(async ({ page }) => {
    await openSample(page, { sample: 3 })
    await tile(page, 'Night Gardener').click()
    await expect(control(page, 'Next card')).toBeVisible()
  })

  test('a swipe turns to the next card and back', async ({ page }) => {
    await touch(page, [300, 100])
    await expect(heading(page, 'The Quiet One')).toBeVisible()
    await touch(page, [100, 300])
    await expect(heading(page, 'Night Gardener')).toBeVisible()
  })

  test('a pinch zooms in, and another zooms out', async ({ page }) => {
    await touch(page, [160, 60], [230, 330])
    await expect
      .poll(async () => (await zoomedBox(page)).width)
      .toBeGreaterThan(600)
    await touch(page, [20, 180], [370, 210])
    await expect.poll(() => zoomedBox(page)).toEqual({ x: 0, width: 390 })
  })

  test('a double tap zooms in, and another zooms out', async ({ page }) => {
    for (const width of [975, 390]) {
      await page.mouse.dblclick(195, 300)
      await expect.poll(() => zoomedBox(page)).toMatchObject({ width })
    }
  })
})
