import { randomBytes, randomUUID } from 'node:crypto'
import { readFileSync, readdirSync } from 'node:fs'
import { setTimeout as delay } from 'node:timers/promises'
import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'
import { addNote } from '@/data/notes'
import { updateSyncState } from '@/data/sync-state'
import { originals } from '@/data/tables'
import { createPdf } from '@/export/pdf/create-pdf'
import { MAX_PART_BYTES } from '@/export/pdf/parts'
import { PART_TIME_LIMIT_MS } from '@/export/pdf/print-part'
import { WHOLE_DECK } from '@/lib/card-filter'
import { JobCancelled } from '@/lib/long-job'
import { printingContext } from '../../../../test/stand-ins/node-printing'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

// How the printer is driven. The pages themselves are tested on Chromium, in test/e2e.

afterEach(() => {
  jest.useRealTimers()
  return removeTestDecks()
})

async function pageForEachSection(html) {
  const pdf = await PDFDocument.create()
  html.match(/<section/g).forEach(() => pdf.addPage().drawText('A page'))
  return pdf.save()
}

function exportCards(deck, render, signal = new AbortController().signal) {
  const request = { choice: 'cards', search: WHOLE_DECK, readingId: null }
  return createPdf(printingContext(deck, render), request, {
    signal,
    report() {},
  })
}

async function deckOfOne() {
  const deck = await openTestDeck()
  await deck.addCard()
  return deck
}

const pdfsOf = ({ services }) =>
  readdirSync(services.root, { recursive: true }).filter((file) =>
    file.endsWith('.pdf'),
  )

test('Heavy pictures and writing print one small part at a time, into one sound file', async () => {
  const deck = await openTestDeck()
  const raw = { width: 1000, height: 1600, channels: 4 }
  const noise = await deck.pick(
    await sharp(randomBytes(6_400_000), { raw }).png().toBuffer(),
  )
  await deck.addCard({}, noise)
  const cardId = await deck.addCard({}, noise)
  await deck.storage.write(async (tx) => {
    const note = {
      cardId,
      text: '葉'.repeat(10_000),
      source: 'free',
      readingId: null,
    }
    for (let n = 0; n < 100; n++) await addNote(tx, randomUUID(), note)
  })
  const parts = []
  const events = []

  const { file, pages } = await exportCards(deck, async (html) => {
    parts.push(html)
    events.push('start')
    await delay(20)
    events.push('end')
    return pageForEachSection(html)
  })

  expect(parts.length).toBeGreaterThan(1)
  for (const html of parts)
    expect(Buffer.byteLength(html)).toBeLessThanOrEqual(MAX_PART_BYTES)
  expect(events).toEqual(parts.flatMap(() => ['start', 'end']))
  expect(parts.join('').match(/class="note"/g)).toHaveLength(100)
  expect(pages).toBe(parts.join('').match(/<section/g).length)
  expect(pdfsOf(deck)).toHaveLength(1)

  // Readers forgive a wrong index by rebuilding it, so it is checked here.
  const text = readFileSync(deck.services.pathOf(file), 'latin1')
  const index = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]))
  expect(index).toMatch(/^xref\n0 /)
  index.match(/\d{10}(?= 00000 n)/g).forEach((offset, n) => {
    expect(text.startsWith(`${n + 1} 0 obj`, Number(offset))).toBe(true)
  })
})

test('A printer that never answers is given up on, and the next export works', async () => {
  const deck = await deckOfOne()
  jest.useFakeTimers({ advanceTimers: true })
  const hang = async () => {
    await Promise.resolve()
    jest.advanceTimersByTime(PART_TIME_LIMIT_MS)
    return new Promise(() => {})
  }

  await expect(exportCards(deck, hang)).rejects.toThrow('try again')
  expect(pdfsOf(deck)).toEqual([])
  jest.useRealTimers()
  expect((await exportCards(deck, pageForEachSection)).pages).toBe(1)
})

test('Cancelling does not wait for the printer, but the next export does', async () => {
  const deck = await deckOfOne()
  const controller = new AbortController()
  let finishPrinting
  const slow = (html) =>
    new Promise((resolve) => {
      finishPrinting = () => resolve(pageForEachSection(html))
      controller.abort()
    })
  await expect(exportCards(deck, slow, controller.signal)).rejects.toThrow(
    JobCancelled,
  )

  const render = jest.fn(pageForEachSection)
  const next = exportCards(deck, render)
  await delay(300)
  expect(render).not.toHaveBeenCalled()
  finishPrinting()
  await next
  expect(pdfsOf(deck)).toHaveLength(1)
})

test('A full disk fails the export, and does not pass for an undrawable picture', async () => {
  const deck = await deckOfOne()
  deck.storage.pictures.writeScaledCopy = () =>
    Promise.reject(new Error('ENOSPC'))

  await expect(exportCards(deck, pageForEachSection)).rejects.toThrow('ENOSPC')
  expect(pdfsOf(deck)).toEqual([])
})

test('A choice that holds nothing is refused', async () => {
  await expect(
    exportCards(await openTestDeck(), pageForEachSection),
  ).rejects.toThrow('nothing to export')
})

test.each([
  ['Image syncing', 'on'],
  ['Image missing', 'off'],
])(
  'A picture that has not arrived prints as “%s” with sync %s',
  async (words, sync) => {
    const deck = await deckOfOne()
    await deck.storage.write(async ({ db }) => {
      await db.delete(originals)
      await updateSyncState(db, {
        enabled: sync === 'on',
        spaceId: randomUUID(),
      })
    })
    const render = jest.fn(pageForEachSection)
    await exportCards(deck, render)
    expect(render.mock.calls[0][0]).toContain(words)
  },
)
