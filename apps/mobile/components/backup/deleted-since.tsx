import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Notice } from '@/components/ui/notice'
import { type Item, countItems } from '@/export/backup/contents'
import { countOf, formatNumber } from '@/lib/wording'
import { describeCounts, listOf } from './wording'

const CARDS_NAMED = 5

interface Props {
  items: Item[]
  disabled: boolean
  onBringBack: () => unknown
}

function nameCards(items: Item[]): string {
  const cards = items.filter((item) => item.entity === 'card')
  if (cards.length === 0) return ''
  const names = cards
    .slice(0, CARDS_NAMED)
    .map(({ payload }) => `“${payload.name}”`)
  if (cards.length > CARDS_NAMED)
    names.push(`${formatNumber(cards.length - CARDS_NAMED)} more`)
  return ` The ${cards.length === 1 ? 'card is' : 'cards are'} ${listOf(names)}.`
}

/** Asks at once, and leaves a way to change the answer. */
export function DeletedSince({ items, disabled, onBringBack }: Props) {
  const [asking, setAsking] = useState(true)
  const message = `This backup has ${describeCounts(countItems(items))} that you have deleted since.`
  return (
    <>
      <Notice message={message}>
        <Button
          variant="outline"
          label="Bring back…"
          disabled={disabled}
          onPress={() => setAsking(true)}
        />
      </Notice>
      <ConfirmDialog
        visible={asking}
        title={`Bring back ${countOf(items.length, 'deleted item')}?`}
        message={message + nameCards(items)}
        confirmLabel="Bring back"
        cancelLabel="Leave deleted"
        onClose={() => setAsking(false)}
        onClosed={(confirmed) => confirmed && onBringBack()}
      />
    </>
  )
}
