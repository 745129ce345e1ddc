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
  browserErrors: [
    async ({ context }, provide) => {
      const errors: string[] = []
      const allowed: RegExp[] = []
      function watch(profile: BrowserContext) {
        profile.on('weberror', (event) =>
          errors.push(event.error().stack || String(event.error())),
        )
        profile.on('console', (message) => {
          if (message.type() !== 'error') return
          errors.push(`${message.text()} (${message.location().url})`)
        })
      }

      watch(context)
      await provide({
        watch,
        allow: (...patterns) => allowed.push(...patterns),
      })
      expect(
        errors.filter(
          (error) => !allowed.some((pattern) => pattern.test(error)),
        ),
        'errors in the browser',
      ).toEqual([])
    },
    { auto: true },
  ],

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
