import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { RadioChips } from '@/components/ui/chip'
import { Dialog } from '@/components/ui/dialog'
import { CARD_SORTS, type CardSort } from '@/lib/card-filter'

const LABELS: Record<CardSort, string> = {
  newest: 'Newest',
  oldest: 'Oldest',
  name: 'Name',
}
const OPTIONS = CARD_SORTS.map((value) => ({ value, label: LABELS[value] }))

interface Props {
  value: CardSort
  onChange: (sort: CardSort) => void
}

export function SortButton({ value, onChange }: Props) {
  const [choosing, setChoosing] = useState(false)
  return (
    <>
      <Button
        variant="text"
        icon={ArrowUpDown}
        label={LABELS[value]}
        aria-label={`Sort: ${LABELS[value]}`}
        onPress={() => setChoosing(true)}
      />
      <Dialog
        visible={choosing}
        title="Sort by"
        onClose={() => setChoosing(false)}
      >
        <RadioChips
          label="Sort"
          hideLabel
          options={OPTIONS}
          value={value}
          onChange={(sort) => {
            onChange(sort)
            setChoosing(false)
          }}
        />
      </Dialog>
    </>
  )
}
