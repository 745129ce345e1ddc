import { randomUUID } from 'node:crypto'
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { printHtml } from '@tornleaf/dev/serve/print-helper'
import sharp from 'sharp'
import { getCard } from '@/data/card-reads'
import { deleteRecord } from '@/data/deletion'
import { addNote } from '@/data/notes'
import { saveManualReading } from '@/data/reading-writes'
import { storedFile } from '@/data/stored-files'
import type { ExportChoice } from '@/export/pdf/contents'
import { createPdf } from '@/export/pdf/create-pdf'
import { WHOLE_DECK } from '@/lib/card-filter'
import { printingContext } from '../stand-ins/node-printing'
import {
  type TestDeck,
  openTestDeck,
  removeTestDecks,
} from '../stand-ins/test-deck'
import { expect, makePicture, test } from './support'
import { type PdfPage, pictureSizesOf, readPdf, textsOf } from './support/pdf'

// The export runs under Node here, and Chromium only prints.

let deck: TestDeck
let exported: (choice?: ExportChoice) => Promise<PdfPage[]>
let bytes: Buffer

test.beforeEach(async ({ browser }) => {
  deck = await openTestDeck()
  const context = printingContext(deck, (html, paper) =>
    printHtml(browser, html, paper),
  )
  exported = async (choice = 'cards') => {
    const { file } = await createPdf(
      context,
      { choice, search: WHOLE_DECK, readingId: null },
      { signal: new AbortController().signal, report() {} },
    )
    bytes = readFileSync(deck.services.pathOf(file))
    writeFileSync(test.info().outputPath('export.pdf'), bytes)
    return readPdf(bytes)
  }
})
test.afterEach(removeTestDecks)

const writeNote = (cardId: string, text: string) =>
  deck.storage.write((tx) =>
    addNote(tx, randomUUID(), {
      cardId,
      text,
      source: 'free',
      readingId: null,
    }),
  )

const cardWith = async (picture: Buffer, details = {}) =>
  deck.addCard(details, await deck.pick(picture))

test('Markup in anything typed prints as typed, in the app’s fonts on A4', async () => {
  const statement = '</p></style><img src=x> &amp; <!--'
  await writeNote(
    await deck.addCard({ name: 'Fée <i>', statement }),
    '<script>a</script> ${b} $&',
  )

  const [page] = await exported()

  expect(page?.text).toContain(`Fée <i> Unknown · 1 May 2020 ${statement}`)
  expect(page?.text).toContain('<script>a</script> ${b} $&')
  expect(page?.size).toEqual([
    expect.closeTo(595, -0.5),
    expect.closeTo(842, -0.5),
  ])
  const fonts = bytes
    .toString('latin1')
    .match(/(?<=\/FontName \/\w+\+)[a-z]+/gi)
  expect(new Set(fonts)).toEqual(new Set(['Fraunces', 'Inter']))
})

test('Long notes flow on over full pages, and the next card starts its own', async () => {
  const words = Array.from({ length: 2000 }, (_, n) => `word${n}`)
  const wordy = await cardWith((await makePicture()).buffer, {
    dateMade: '2021-01-01',
  })
  await writeNote(wordy, words.slice(0, 1000).join(' '))
  await writeNote(wordy, words.slice(1000).join(' '))
  await writeNote(wordy, `Before a gap${'\n'.repeat(200)}after it`)
  await deck.addCard({ name: 'Moon' })

  const texts = textsOf(await exported())

  expect(texts.length).toBeGreaterThan(4)
  expect(texts).not.toContain('')
  expect(new Set(texts.join(' ').match(/word\d+/g))).toEqual(new Set(words))
  expect(texts.at(-1)).toBe('Moon Unknown · 1 May 2020')
})

test('Transparent corners show the paper, and only such pictures are kept as PNG', async () => {
  const rounded =
    '<svg width="500" height="800"><rect width="500" height="800" rx="20" fill="gold"/></svg>'
  await cardWith(await sharp(Buffer.from(rounded)).png().toBuffer(), {
    dateMade: '2021-01-01',
  })
  await cardWith((await makePicture({ format: 'png' })).buffer)

  const [page] = await exported()

  const { channels, data } = page?.pictures[0] ?? {}
  expect({ channels, cornerAlpha: data?.[3] }).toEqual({
    channels: 4,
    cornerAlpha: 0,
  })
  expect(bytes.toString('latin1').match(/DCTDecode/g)).toHaveLength(1)
})

test('A photo that is stored on its side prints upright', async () => {
  const { buffer } = await makePicture({ width: 800, height: 500 })
  await cardWith(
    await sharp(buffer).withMetadata({ orientation: 6 }).toBuffer(),
  )

  expect(pictureSizesOf(await exported())).toEqual([['500×800']])
})

test('A missing or undrawable picture gets a label, and the rest still print', async () => {
  async function filesOfNewCard(dateMade: string) {
    const card = await getCard(deck.storage, await deck.addCard({ dateMade }))
    const onDisk = (path?: string | null) =>
      deck.services.pathOf(storedFile(String(path)))
    return {
      original: onDisk(card?.files?.originalPath),
      thumbnail: onDisk(card?.files?.thumbPath),
    }
  }
  rmSync((await filesOfNewCard('2023-01-01')).original)
  writeFileSync((await filesOfNewCard('2022-01-01')).original, 'not a picture')
  rmSync((await filesOfNewCard('2021-01-01')).thumbnail)

  const pages = await exported()

  expect(textsOf(pages)).toEqual([
    'Image missing Sun Unknown · 1 January 2023',
    'This device cannot show this image Sun Unknown · 1 January 2022',
    'Sun Unknown · 1 January 2021',
  ])
  expect(pictureSizesOf(pages)).toEqual([[], [], ['50×80']])
})

test('A reading prints its question, date, four cards, notes and overall note', async () => {
  const positions = []
  for (const name of ['Sun', 'Moon', 'Star', 'Tide'])
    positions.push({
      cardId: await cardWith((await makePicture()).buffer, { name }),
      note: `On ${name}.`,
    })
  await saveManualReading(deck.storage, {
    id: randomUUID(),
    question: 'What needs me?',
    readingDate: '2021-02-03',
    positions,
    overallNote: 'Rest.',
  })
  await deleteRecord(deck.storage, {
    entity: 'card',
    id: String(positions[1]?.cardId),
  })

  const pages = await exported('readings')

  expect(pages.map(({ pictures }) => pictures.length)).toEqual([3])
  expect(pages[0]?.text).toMatch(
    /^What needs me\? 3 February 2021 · Four-card reading · Manual/,
  )
  expect(pages[0]?.text).toContain(
    '1 · Sun On Sun. 2 · Deleted card: Moon On Moon. 3 · Star On Star. 4 · Tide On Tide. Overall note Rest.',
  )
})

test('A deck that is printed in several parts has every page, in order', async () => {
  const years = Array.from({ length: 45 }, (_, n) => String(2020 - n))
  const picture = await deck.pick()
  for (const year of years)
    await deck.addCard(
      { dateMade: `${year}-01-01`, datePrecision: 'year' },
      picture,
    )

  expect(textsOf(await exported())).toEqual(
    years.map((year) => `Sun Unknown · ${year}`),
  )
})
