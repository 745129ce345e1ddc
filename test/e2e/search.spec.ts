import {
  addCard,
  control,
  expect,
  field,
  goToDeck,
  gridScroller,
  openSample,
  test,
  tile,
  tileNames,
  tilesInOrder,
} from './support'

test('Acceptance check 6: combined search', async ({ page }) => {
  await addCard(page, { name: 'Sun', suit: 'Council', date: '5/1/2020' })
  await addCard(page, { name: 'Sun Dog', suit: 'Companions', date: '8/9/2020' })
  await addCard(page, { name: 'Moon', suit: 'Council', date: '1/1/2021' })
  await goToDeck(page)
  await control(page, 'Search').click()

  await field(page, 'Made from').fill('2020')
  await field(page, 'Made to').fill('2020')
  await expect(
    page.getByText('January 1, 2020 to December 31, 2020'),
  ).toBeVisible()
  await expect.poll(() => tileNames(page)).toEqual(['Sun Dog', 'Sun'])
  await field(page, 'Name contains').fill('sun')
  await page.getByRole('checkbox', { name: 'Council' }).click()

  await expect(page.getByText('1 of 3 cards')).toBeVisible()
  await expect(page.getByRole('link')).toHaveAccessibleName(
    'Sun, Council, May 1, 2020',
  )
})

test.describe('Search', () => {
  test.beforeEach(async ({ page }) => {
    await openSample(page, { sample: 300, pictures: 2 })
    await control(page, 'Search').click()
    await expect(page.getByText('300 of 300 cards')).toBeVisible()
  })

  test('finds words in any order, without their accents', async ({ page }) => {
    await field(page, 'Name contains').pressSequentially('SOLEIL mere')
    await expect.poll(() => tileNames(page)).toEqual(['Mère Soleil'])
  })

  test('offers to clear the filters when no cards match', async ({ page }) => {
    await field(page, 'Name contains').fill('zebra')
    await field(page, 'Made from').fill('2020')
    await expect(page.getByText('No cards match')).toBeVisible()
    await expect(control(page, 'Slideshow')).toBeDisabled()

    await control(page, 'Clear filters').click()
    await expect(page.getByText('300 of 300 cards')).toBeVisible()
    await expect(field(page, 'Name contains')).toHaveValue('')
    await expect(field(page, 'Made from')).toHaveValue('')
  })

  test('keeps its results for a half-typed date, which is wrong only once left', async ({
    page,
  }) => {
    await field(page, 'Made to').fill('1999')
    await expect(page.getByText('No cards match')).toBeVisible()
    await field(page, 'Made to').press('Backspace')
    await expect(page.getByText('December 31, 1999 or earlier')).toBeVisible()

    await field(page, 'Name contains').click()
    await expect(page.getByRole('alert')).toContainText('not a date')
    await expect(page.getByText('No cards match')).toBeVisible()
  })

  test('explains a reversed range', async ({ page }) => {
    await field(page, 'Made from').fill('2023')
    await field(page, 'Made to').fill('2020')
    await expect(page.getByRole('alert')).toContainText(
      'The first date is after the second',
    )
  })

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test.describe(`in ${timezoneId}`, () => {
      test.use({ timezoneId })

      test('takes the very day that is picked in the calendar', async ({
        page,
      }) => {
        await field(page, 'Made from').fill('March 2020')
        await control(page, 'Calendar for Made from').click()
        await control(page, '4').click()
        await expect(field(page, 'Made from')).toHaveValue('Mar 4, 2020')
        await expect(page.getByText('March 4, 2020 or later')).toBeVisible()

        await control(page, 'Clear').click()
        await expect(field(page, 'Made from')).toHaveValue('')
      })
    })
  }

  test('sorts by newest, oldest or name', async ({ page }) => {
    const newest = ['Sun Dog', 'Sunday Table']
    await field(page, 'Name contains').fill('sun')

    await expect
      .poll(async () => (await tileNames(page)).slice(0, 2))
      .toEqual(newest)
    const found = await tileNames(page)

    for (const [sort, expected] of [
      ['Oldest', found.toReversed()],
      ['Name', found.toSorted()],
    ] as const) {
      await control(page, /^Sort/).click()
      await page.getByRole('radio', { name: sort }).click()
      await expect.poll(() => tileNames(page)).toEqual(expected)
    }
  })

  test('keeps its filters and its place when the user comes back from a card', async ({
    page,
  }) => {
    await field(page, 'Name contains').fill('e')
    await expect(page.getByText('300 of 300 cards')).toBeHidden()
    const scroller = await gridScroller(page)
    await expect
      .poll(() =>
        scroller.evaluate((grid) => {
          grid.scrollTop = 6000
          return grid.scrollTop
        }),
      )
      .toBe(6000)
    const inView = async () =>
      (await tilesInOrder(page)).find(({ top }) => top > 100 && top < 500)
    await expect.poll(inView).toBeDefined()
    const { name } = (await inView()) ?? { name: '' }

    await tile(page, name).click()
    await expect(page.getByRole('heading', { name })).toBeVisible()
    await control(page, 'Back').click()

    await expect(tile(page, name)).toBeInViewport()
    expect(await scroller.evaluate((grid) => grid.scrollTop)).toBe(6000)
    await expect(field(page, 'Name contains')).toHaveValue('e')
  })
})
