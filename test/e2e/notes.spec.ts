import type { Page } from '@playwright/test'
import {
  answer,
  control,
  expect,
  expectAccessible,
  field,
  openSample,
  test,
} from './support'
import { entries, reloadWhenIdle, watchDatabase } from './support/readings'

// The first sample card comes with one free note.
test.beforeEach(async ({ page }) => {
  await watchDatabase(page)
  await openSample(page, { sample: 2, readings: 0 })
  await control(page, /^Night Gardener/).click()
  await expect(entries(page)).toHaveCount(1)
})

async function startNote(page: Page, text: string) {
  await control(page, 'Add note').click()
  await field(page, 'New note').fill(text)
}

test('A note is added once, edited, and deleted after a question', async ({
  page,
}) => {
  await startNote(page, 'It is <b>rooting</b>')
  await expectAccessible(page)
  await control(page, 'Save').dblclick()
  await expect(entries(page)).toHaveText([
    /Free noteIt is <b>rooting<\/b>/,
    /Free note/,
  ])

  await control(page, 'Edit note').click()
  await field(page, 'Note').fill('It has rooted')
  await control(page, 'Save').click()
  await expect(entries(page)).toHaveText([/It has rooted/, /Free note/])

  await control(page, 'Delete note').click()
  await answer(page, 'Cancel')
  await expect(entries(page)).toHaveCount(2)
  await control(page, 'Delete note').click()
  await answer(page, 'Delete')
  await expect(entries(page)).toHaveCount(1)
  await expect(entries(page)).not.toContainText('It has rooted')
})

test('Half-written notes stay with their own card, and outlast a reload', async ({
  page,
}) => {
  await startNote(page, 'Half a')
  await control(page, 'Edit note').click()
  await field(page, 'Note').fill('Half rewritten')

  await control(page, 'Next card').click()
  await expect(
    page.getByRole('heading', { name: 'The Quiet One' }),
  ).toBeVisible()
  await expect(control(page, 'Add note')).toBeVisible()
  await expect(page.getByRole('textbox')).toHaveCount(0)

  await control(page, 'Previous card').click()
  await expect(field(page, 'New note')).toHaveValue('Half a')
  await field(page, 'New note').fill('Half a thought')
  await reloadWhenIdle(page)
  await expect(field(page, 'New note')).toHaveValue('Half a thought')
  await expect(field(page, 'Note')).toHaveValue('Half rewritten')
})

test('Cancel asks before it drops what was typed', async ({ page }) => {
  await startNote(page, 'Maybe')
  await control(page, 'Cancel').click()
  await answer(page, 'Keep writing')
  await expect(field(page, 'New note')).toHaveValue('Maybe')
  await control(page, 'Cancel').click()
  await answer(page, 'Discard')
  await reloadWhenIdle(page)
  await expect(control(page, 'Add note')).toBeVisible()
})

test('An empty or overlong note is refused, and its text stays in the field', async ({
  page,
}) => {
  await startNote(page, ' ')
  await control(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText('Write a note first.')

  const longest = 'leaf '.repeat(1999) + 'fall.'
  await field(page, 'New note').fill(`${longest}!`)
  await control(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('up to 10,000 characters')
  await expect(field(page, 'New note')).toHaveValue(`${longest}!`)

  await field(page, 'New note').fill(longest)
  await control(page, 'Save').click()
  await expect(entries(page)).toContainText([longest, 'Free note'])
})

test('A card with hundreds of notes shows the newest, and older ones when asked', async ({
  secondPage: page,
}) => {
  await openSample(page, { sample: 1, readings: 299 })
  await control(page, /^Night Gardener/).click()
  await expect(entries(page)).toHaveCount(10)
  await control(page, 'Show older notes (290)').click()
  await expect(entries(page)).toHaveCount(60)
})
