import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test'
import { addressesFor, type Addresses } from '@tornleaf/dev/serve/addresses'

interface BrowserErrors {
  /** Lets this test log errors whose text or address matches, such as a request made offline. */
  allow: (...patterns: RegExp[]) => void
  watch: (context: BrowserContext) => void
}

interface Fixtures {
  browserErrors: BrowserErrors
  /** Another device: a browser profile that shares nothing with `page`. */
  secondPage: Page
  /** Where the app, the real sync server and the print helper listen. */
  addresses: Addresses
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's needs from this pattern, even an empty one.
  browserErrors: async ({}, provide) => {
    const errors: string[] = []
    const allowed: RegExp[] = []
    await provide({
      allow: (...patterns) => allowed.push(...patterns),
      watch(context) {
        context.on('weberror', (event) =>
          errors.push(event.error().stack || String(event.error())),
        )
        context.on('console', (message) => {
          if (message.type() !== 'error') return
          errors.push(`${message.text()} (${message.location().url})`)
        })
      },
    })
    expect(
      errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
      'errors in the browser',
    ).toEqual([])
  },

  context: async ({ context, browserErrors }, provide) => {
    browserErrors.watch(context)
    await provide(context)
  },

  secondPage: async ({ browser, browserErrors }, provide) => {
    const context = await browser.newContext()
    browserErrors.watch(context)
    await provide(await context.newPage())
    await context.close()
  },

  addresses: async ({ baseURL }, provide) => {
    await provide(addressesFor(Number(new URL(String(baseURL)).port)))
  },
})
