import type { IncomingMessage } from 'node:http'
import { text } from 'node:stream/consumers'
import { mapValues } from 'es-toolkit'
import { chromium, type Browser } from 'playwright-core'
import { z } from 'zod'
import type { Paper } from '@/lib/services'
import type { Addresses } from './addresses'
import { chromiumOptions } from './chromium'
import { listen, type Stop } from './listen'

const points = z.coerce.number().nonnegative()
const paperSchema = z.object({ width: points, height: points, margin: points })

export async function printHtml(browser: Browser, html: string, paper: Paper) {
  const { width, height, margin } = mapValues(
    paper,
    (length) => `${length / 72}in`,
  )
  // As on a phone, the page can load nothing.
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  })
  try {
    await page.route('**', (route) => route.abort())
    await page.setContent(html)
    return await page.pdf({
      width,
      height,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    })
  } finally {
    await page.close()
  }
}

/** Turns posted HTML into a PDF, which a phone does by itself and a web page cannot. */
export async function startPrintHelper({
  printHelper,
  appOrigins,
}: Addresses): Promise<Stop> {
  let browser: Promise<Browser> | undefined

  async function answer(request: IncomingMessage) {
    const { searchParams } = new URL(request.url ?? '/', printHelper.url)
    const paper = paperSchema.parse(Object.fromEntries(searchParams))
    const html = await text(request)
    browser ??= chromium.launch(chromiumOptions())
    return printHtml(await browser, html, paper)
  }

  const stopListening = await listen(printHelper.port, (request, response) => {
    const { origin = '' } = request.headers
    if (request.method !== 'POST' || !appOrigins.includes(origin)) {
      response.writeHead(403).end('Only the app may print.')
      return
    }
    response.setHeader('Access-Control-Allow-Origin', origin)
    answer(request).then(
      (pdf) =>
        response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
      (error: unknown) => {
        console.error(`Printing failed. ${String(error)}`)
        response.writeHead(500).end(String(error))
      },
    )
  })

  return async () => {
    await stopListening()
    await (await browser)?.close()
  }
}
