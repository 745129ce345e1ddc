import { useCallback, useMemo, useState } from 'react'
import { View } from 'react-native'
import { CardGrid } from '@/components/deck/card-grid'
import { NoMatches } from '@/components/search/no-matches'
import { SearchFilters } from '@/components/search/search-filters'
import { Dialog } from '@/components/ui/dialog'
import { Notice } from '@/components/ui/notice'
import type { Card } from '@/data/card-reads'
import { useCardResults } from '@/hooks/use-card-results'
import { EMPTY_SEARCH, filterOf } from '@/lib/search-form'

interface Choice {
  /** The position being filled. */
  index: number
  /** The card in each position so far. */
  chosenIds: string[]
  onPick: (card: Card) => void
}

export function CardPicker({
  visible,
  onClose,
  ...choice
}: Choice & { visible: boolean; onClose: () => void }) {
  return (
    <Dialog
      fill
      title={`Choose card ${choice.index + 1}`}
      visible={visible}
      onClose={onClose}
    >
      <Choices {...choice} />
    </Dialog>
  )
}

/** Mounted with the dialog, so each opening starts from the whole deck. */
function Choices({ index, chosenIds, onPick }: Choice) {
  const [form, setForm] = useState(EMPTY_SEARCH)
  const [refusal, setRefusal] = useState<string | null>(null)
  const results = useCardResults(useMemo(() => filterOf(form), [form]))

  const badgeOf = useCallback(
    ({ id }: Card) =>
      chosenIds.includes(id) ? `Card ${chosenIds.indexOf(id) + 1}` : undefined,
    [chosenIds],
  )
  const pick = useCallback(
    (card: Card) => {
      const held = chosenIds.indexOf(card.id)
      if (held < 0 || held === index) return onPick(card)
      setRefusal(
        `A card cannot be chosen twice. “${card.name}” is already card ${held + 1}.`,
      )
    },
    [chosenIds, index, onPick],
  )

  return (
    <>
      <CardGrid
        results={results}
        tileRole="button"
        badgeOf={badgeOf}
        onPressCard={pick}
        header={
          <View className="pb-4 pt-1">
            <SearchFilters value={form} onChange={setForm} />
          </View>
        }
        empty={<NoMatches onClear={() => setForm(EMPTY_SEARCH)} />}
      />
      <Notice tone="error" message={refusal} className="m-3" />
    </>
  )
}
