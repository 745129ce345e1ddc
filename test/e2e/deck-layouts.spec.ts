import type { Page } from '@playwright/test'
import {
  SMALL_PHONE,
  TABLET,
  control,
  expect,
  expectAccessible,
  field,
  openSample,
  test,
  tile,
} from './support'

const LONG_NAME = 'The One Who Waits by the Door'

/** Nothing that axe finds, and no control that is small or runs off the side. */
async function expectUsable(page: Page) {
  await expectAccessible(page)
  const misfits = await page
    .locator('button, input, [role=radio], [role=checkbox], [role=link]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((each) => {
          const { left, right, width, height } = each.getBoundingClientRect()
          return (
            left < 0 || right > innerWidth || Math.min(width, height) < 43.9
          )
        })
        .map((each) => each.ariaLabel ?? each.textContent),
    )
  expect(misfits).toEqual([])
}

for (const [device, viewport, colorScheme] of [
  ['a phone 320 px wide', SMALL_PHONE, 'light'],
  ['a tablet in the dark theme', TABLET, 'dark'],
] as const) {
  test.describe(`on ${device}`, () => {
    test.use({ viewport, colorScheme })

    test('the empty Deck is usable', async ({ page }) => {
      await page.goto('/')
      await expect(page.getByText('Add your first card')).toBeVisible()
      await expectUsable(page)
    })

    test('Deck, Search, Card Detail and Zoom are usable', async ({ page }) => {
      await openSample(page, { sample: 12, pictures: 2 })
      await expect(tile(page, 'Night Gardener')).toBeVisible()
      await expectUsable(page)

      await control(page, 'Search').click()
      await field(page, 'Made from').fill('soon')
      await field(page, 'Name contains').fill('waits')
      await expect(page.getByText('1 of 12 cards')).toBeVisible()
      await expectUsable(page)

      await tile(page, LONG_NAME).click()
      await expect(
        page.getByRole('heading', { name: LONG_NAME }),
      ).toBeInViewport({ ratio: 1 })
      await expectUsable(page)

      await control(page, 'Zoom').click()
      await expect(page.getByRole('dialog')).toBeVisible()
      await expectUsable(page)
    })

    test('axe finds nothing in the calendar', async ({ page }) => {
      await page.goto('/search')
      await control(page, 'Calendar for Made from').click()
      await expect(
        page.getByRole('dialog').getByLabel('Choose a day'),
      ).toHaveCSS('opacity', '1')
      await expectAccessible(page)
    })
  })
}
