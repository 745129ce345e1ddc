import { noop } from 'es-toolkit/function'
import { type Markup, bytesOf, markup } from './markup'

/** Android's web view drops a document of more than about 14.8 MiB without a word. */
export const MAX_PART_BYTES = 6_000_000
// So that a part of short, plain pages also prints well within its time limit.
const MAX_SECTIONS = 40

/** A card or a reading. It starts a page, and its blocks flow on from there. */
export interface Section {
  kind: 'card' | 'reading'
  blocks: Markup[]
}

const documentOf = (styles: Markup, sections: Markup[]) =>
  markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><style>${styles}</style></head><body>${sections}</body></html>`

const sectionOf = ({ kind, blocks }: Section) =>
  markup`<section class="${kind}">${blocks}</section>`

/** A card with more writing than fits a part goes on in the next one. */
function splitToFit(section: Section, room: number): Markup[] {
  const whole = sectionOf(section)
  const { kind, blocks } = section
  if (whole.bytes <= room || blocks.length < 2) return [whole]
  const half = Math.ceil(blocks.length / 2)
  return [blocks.slice(0, half), blocks.slice(half)].flatMap((some) =>
    splitToFit({ kind, blocks: some }, room),
  )
}

/** Gathers sections into documents that a phone can print. The next fills while one prints. */
export function startParts(
  styles: Markup,
  print: (html: string) => Promise<void>,
) {
  const room = MAX_PART_BYTES - documentOf(styles, []).bytes
  const gathered: Markup[] = []
  let printing = Promise.resolve()

  async function printGathered() {
    await printing
    printing = print(documentOf(styles, gathered.splice(0)).source)
    // Its failure surfaces at the next wait.
    printing.catch(noop)
  }

  return {
    async add(section: Section): Promise<void> {
      for (const piece of splitToFit(section, room)) {
        const full =
          gathered.length === MAX_SECTIONS ||
          bytesOf(gathered) + piece.bytes > room
        if (full && gathered.length > 0) await printGathered()
        gathered.push(piece)
      }
    },
    async finish(): Promise<void> {
      if (gathered.length > 0) await printGathered()
      await printing
    },
    /** Resolves once no part is being printed, whatever became of it. */
    settled: () => printing.catch(noop),
  }
}
