import type { Card } from '@/data/card-reads'
import type { Note } from '@/data/notes'
import type { SavedReading } from '@/data/reading-reads'
import { localDay, periodMade } from '@/lib/calendar'
import { formatDay, formatPeriod } from '@/lib/date-wording'
import { MODE_NAMES, SOURCE_NAMES, nameInReading } from '@/lib/reading-wording'
import type { Locale } from '@/lib/services'
import { SUIT_COLORS } from '@/lib/theme'
import { type Markup, markup, trustedAscii } from './markup'
import type { Section } from './parts'
import type { PrintCopy } from './print-copies'

const ABSENCES = {
  missing: 'Image missing',
  syncing: 'Image syncing',
  undrawable: 'This device cannot show this image',
  deleted: 'Deleted card',
}

function pictureOf(copy: PrintCopy): Markup {
  return 'absent' in copy
    ? markup`<div class="placeholder caption">${ABSENCES[copy.absent]}</div>`
    : markup`<img alt="" class="${copy.lying && 'lying'}" src="${trustedAscii(copy.dataUri)}">`
}

// A long run of empty lines could fill a page.
const EMPTY_LINES = /\n(?:[^\S\n]*\n){3,}/g

const typed = (text: string, className = '') =>
  markup`<p dir="auto" class="typed ${className}">${text.replace(EMPTY_LINES, '\n\n\n')}</p>`

export function cardSection(
  { card, notes, copy }: { card: Card; notes: Note[]; copy: PrintCopy },
  locale: Locale,
): Section {
  const made = formatPeriod(periodMade(card), locale)
  const opening = markup`
    <header>
      <figure>${pictureOf(copy)}</figure>
      <h1 dir="auto">${card.name}</h1>
      <p class="facts"><span class="dot" style="background: ${SUIT_COLORS[card.suit]}"></span>${`${card.suit} · ${made}`}</p>
    </header>
    ${card.statement !== '' && typed(card.statement, 'statement voice')}
    ${notes.length > 0 && markup`<h2>Notes</h2>`}`

  const written = notes.map(({ createdAt, source, text }) => {
    const caption = `${formatDay(localDay(createdAt), locale)} · ${SOURCE_NAMES[source]}`
    return markup`<div class="note"><p class="caption">${caption}</p>${typed(text)}</div>`
  })
  return { kind: 'card', blocks: [opening, ...written] }
}

export type PrintedPosition = SavedReading['cards'][number] & {
  copy: PrintCopy
}

export function readingSection(
  { mode, question, day, overallNote }: SavedReading,
  positions: PrintedPosition[],
  locale: Locale,
): Section {
  const several = positions.length > 1
  const numbered = (text: string, index: number) =>
    several ? `${index + 1} · ${text}` : text
  const facts = [
    formatDay(day, locale),
    ...(mode ? [SOURCE_NAMES.fourCard, MODE_NAMES[mode]] : []),
  ]
  const spread = positions.map(
    ({ copy, card, lastName }, index) => markup`
      <figure>
        ${pictureOf(copy)}
        <figcaption class="caption">${several && numbered(card?.name ?? lastName ?? '', index)}</figcaption>
      </figure>`,
  )
  const opening = markup`
    <header>
      <h1 dir="auto" class="${question !== '' && 'voice'}">${question || SOURCE_NAMES.oneCard}</h1>
      <p class="facts">${facts.join(' · ')}</p>
    </header>
    <div class="spread">${spread}</div>`

  const written = positions.flatMap((position, index) => [
    markup`<h2>${numbered(nameInReading(position), index)}</h2>`,
    ...position.notes.map(({ text }) => typed(text, 'note')),
  ])
  const overall = overallNote
    ? [markup`<h2>Overall note</h2>${typed(overallNote, 'note')}`]
    : []
  return { kind: 'reading', blocks: [opening, ...written, ...overall] }
}
