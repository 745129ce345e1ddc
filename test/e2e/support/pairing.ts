import { expect, type Page } from '@playwright/test'
import { control, field, openSettings } from './app'

export const syncSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Sync', exact: true })

export function expectSyncStatus(page: Page, text: string) {
  return expect(
    page.getByRole('status').getByText(text, { exact: true }),
  ).toBeVisible()
}

/** With an address, in place of the one that the app was built with. */
export async function turnSyncOn(page: Page, address?: string) {
  await openSettings(page)
  await syncSwitch(page).click()
  if (!address) return
  await field(page, 'Server address').fill(address)
  await control(page, 'Save address').click()
}

export async function getPairingCode(page: Page) {
  await control(page, 'Pair another device').click()
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText()
  await control(page, 'Done').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  return code
}

export async function join(page: Page, code: string) {
  await field(page, 'Pairing code').fill(code)
  await control(page, 'Join').click()
}

/** Ends with both on Settings, and in step. */
export async function pairDevices(first: Page, second: Page, address?: string) {
  await Promise.all([turnSyncOn(first, address), turnSyncOn(second, address)])
  const code = await getPairingCode(first)
  await expectSyncStatus(first, 'Up to date')
  await join(second, code)
  await expectSyncStatus(second, 'Up to date')
}
