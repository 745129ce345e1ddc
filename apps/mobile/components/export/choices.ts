import type { ExportChoice } from '@/export/pdf/contents'
import { titleOfReading } from '@/lib/reading-wording'
import { countOf, formatNumber } from '@/lib/wording'
import type { Exportable } from '@/store/pdf-export'

export interface ChoiceWording {
  value: ExportChoice
  label: string
  holds: string
  /** Why there is nothing to export, and what to do about it. */
  whyEmpty: string | null
}

const NO_CARDS = 'Your deck has no cards yet. Add a card, then come back.'
const NO_READINGS =
  'You have no saved readings yet. Save a reading, then come back.'
const NO_MATCHES = 'No cards match your search. Change or clear it in Search.'
const NOT_CHOSEN = 'Choose the reading that you want to export.'

export function wordChoices({
  cards,
  matches,
  readings,
  reading,
}: Exportable): ChoiceWording[] {
  const allCards = countOf(cards, 'card')
  const allReadings = countOf(readings, 'reading')
  const noCards = cards === 0 ? NO_CARDS : null
  const noReadings = readings === 0 ? NO_READINGS : null
  return [
    {
      value: 'everything',
      label: 'Everything',
      holds: `${allCards} and ${allReadings}`,
      whyEmpty: noReadings && noCards,
    },
    { value: 'cards', label: 'All cards', holds: allCards, whyEmpty: noCards },
    {
      value: 'search',
      label: 'Search results',
      holds: `${formatNumber(matches)} of ${allCards}`,
      whyEmpty: matches > 0 ? null : (noCards ?? NO_MATCHES),
    },
    {
      value: 'readings',
      label: 'All readings',
      holds: allReadings,
      whyEmpty: noReadings,
    },
    {
      value: 'reading',
      label: 'One reading',
      holds: reading ? titleOfReading(reading) : 'None chosen',
      whyEmpty: reading ? null : (noReadings ?? NOT_CHOSEN),
    },
  ]
}
