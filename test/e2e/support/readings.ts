import { expect, type Page } from '@playwright/test'
import { answer, control, field } from './app'

/** The notes of a card, or the positions of a reading, on the screen in front. */
export const entries = (page: Page) => page.getByRole('article')

export const listedReadings = (page: Page) =>
  page.getByRole('link', { name: /-card reading$/ })

/**
 * Reloads as if the system had ended the app a moment after the last keystroke.
 * A draft shows no sign of being stored, so this watches the database's worker.
 */
export async function reloadWhenIdle(page: Page) {
  await page.waitForFunction('unansweredMessages === 0')
  await page.reload()
}

/** For `reloadWhenIdle`, before the app is opened. */
export function watchDatabase(page: Page) {
  return page.addInitScript(`
    globalThis.unansweredMessages = 0
    globalThis.Worker = class extends Worker {
      constructor(...args) {
        super(...args)
        this.addEventListener('message', () => unansweredMessages--)
      }
      postMessage(...args) {
        unansweredMessages++
        super.postMessage(...args)
      }
    }`)
}

/** From the Deck. */
export async function deal(page: Page, question: string) {
  await control(page, 'Four-Card').click()
  await control(page, 'New reading').click()
  await field(page, 'Question').fill(question)
  await control(page, 'Deal').click()
  await expect(control(page, 'Card 1')).toBeEnabled()
}

/** Turns a card, writes on it, and gives its name. */
export async function turn(page: Page, number: number, note = '') {
  await control(page, `Card ${number}`).click()
  await field(page, `Note for card ${number}`).fill(note)
  const prefix = `Note for card ${number} · `
  return (await page.getByText(prefix).innerText()).slice(prefix.length)
}

/** From the Deck to Reading Detail. Gives the four names. */
export async function saveRandomReading(page: Page, question: string) {
  await deal(page, question)
  const names = [
    await turn(page, 1, 'First thought'),
    await turn(page, 2, 'Second thought'),
    await turn(page, 3),
    await turn(page, 4),
  ] as const
  await control(page, 'Save').click()
  await expect(entries(page)).toHaveCount(4)
  return names
}

/** From Card Detail. */
export async function deleteOpenCard(page: Page) {
  await expect(control(page, 'Zoom')).toBeVisible()
  await control(page, 'Edit').click()
  await control(page, 'Delete').click()
  await answer(page, 'Delete')
}
