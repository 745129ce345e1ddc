import { control, expect, field, openSample, test } from './support'

test('a list can shrink while its cells are still being measured', async ({
  page,
}) => {
  await page.clock.install()
  await openSample(page, { sample: 10 })
  await control(page, 'Search').click()
  await expect(page.getByRole('link', { name: 'Sunday Table' })).toBeVisible()

  // A browser reports a layout from a timer, which the paused clock holds back.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000)
  await page.addStyleTag({
    content: '[role=link] { padding-top: 9px !important }',
  })
  await page.screenshot()
  await field(page, 'Name contains').fill('sun')
  await expect(page.getByRole('link')).toHaveCount(2)
  await page.clock.runFor(1000)

  await expect(page.getByRole('link')).toHaveText([/Sun Dog/, /Sunday Table/])
})
