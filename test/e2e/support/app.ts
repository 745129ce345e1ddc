import { stringify } from 'node:querystring'
import { expect, type FileChooser, type Page } from '@playwright/test'
import type { Suit } from '@tornleaf/schemas'
import { makePicture, type Picture } from './pictures'

interface NewCard {
  name: string
  /** A picture or a file's path. Without one, a new picture is made. */
  picture?: Picture | string
  /** As a user types it. */
  date?: string
  suit?: Suit
  statement?: string
}

/** The dev entry's switches of the same names. */
export interface Sample {
  /** How many cards. */
  sample: number
  readings?: number
  /** How many distinct pictures the cards share. */
  pictures?: number
  seed?: number
}

/** The first button or link of exactly this name on the screen in front. */
export function control(page: Page, name: string | RegExp) {
  const options = { name, exact: true }
  return page
    .getByRole('button', options)
    .or(page.getByRole('link', options))
    .first()
}

export function field(page: Page, name: string | RegExp) {
  const options = { name, exact: true }
  return page
    .getByRole('textbox', options)
    .or(page.getByRole('searchbox', options))
}

export const shownText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true })

/** Presses a button of the open dialog, and waits for the dialog to go. */
export async function answer(page: Page, name: string | RegExp) {
  const dialog = page.getByRole('dialog')
  await dialog.getByRole('button', { name, exact: true }).click()
  await expect(dialog).toHaveCount(0)
}

/** Presses the control that opens a picker, and picks these files. */
export async function chooseFiles(
  page: Page,
  controlName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    control(page, controlName).click(),
  ])
  await chooser.setFiles(files)
}

/** Fills the empty deck with generated cards, and ends on the Deck. */
export async function openSample(page: Page, sample: Sample) {
  await page.goto(`/?${stringify({ ...sample })}`)
  await control(page, 'Add Card').waitFor()
}

/** Goes to the Deck. An open app is not loaded again, so this works offline too. */
export async function goToDeck(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/')
  while (new URL(page.url()).pathname !== '/') {
    const here = page.url()
    await control(page, 'Back').click()
    await expect(page).not.toHaveURL(here)
  }
}

/** Goes to Settings, and on to one of its rows if one is named. */
export async function openSettings(page: Page, row?: string) {
  await goToDeck(page)
  await control(page, 'Settings').click()
  if (row) await control(page, row).click()
}

/** Adds a card as a user does, and ends on its Card Detail. */
export async function addCard(page: Page, card: NewCard) {
  const { name, picture = await makePicture(), date, suit, statement } = card
  await goToDeck(page)
  await control(page, 'Add Card').click()
  await chooseFiles(page, 'Choose from library', picture)
  await expect(control(page, 'Replace image')).toBeVisible()

  await field(page, 'Name').fill(name)
  if (date) await field(page, 'Date made').fill(date)
  if (suit) await page.getByRole('radio', { name: suit }).click()
  if (statement) await field(page, 'I am one who…').fill(statement)
  await control(page, 'Save').click()
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
}
