import { DAYS_UNTIL_PURGE } from '@tornleaf/schemas'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { View } from 'react-native'
import { CardThumbnail } from '@/components/deck/card-picture'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ErrorState } from '@/components/ui/error-state'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { PanelList } from '@/components/ui/panel-list'
import { Screen, ScrollBody } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { DeletedItem } from '@/data/recently-deleted'
import { useAction } from '@/hooks/use-action'
import { countOf } from '@/lib/wording'
import { useBringBackMutation, useDeleteRecordMutation } from '@/store/cards'
import { useRecentlyDeletedQuery } from '@/store/upkeep'

const PROMISE = `What you delete waits here for ${DAYS_UNTIL_PURGE} days, and is then removed for good.`

export function RecentlyDeletedScreen() {
  const { data: items, error, refetch } = useRecentlyDeletedQuery()
  return (
    <Screen title="Recently deleted" backTo="/settings">
      {items?.length ? (
        <PanelList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DeletedRow key={item.id} item={item} />}
          ListHeaderComponent={
            <Text variant="muted" className="pb-4">
              {PROMISE} A card comes back with its picture and notes.
            </Text>
          }
        />
      ) : (
        <ScrollBody>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : items ? (
            <EmptyState
              icon={Undo2}
              title="Nothing deleted lately"
              message={PROMISE}
            />
          ) : (
            <Loading />
          )}
        </ScrollBody>
      )}
    </Screen>
  )
}

function titleOf({ entity, cardName, daysLeft }: DeletedItem): string {
  const name = cardName ?? 'a card'
  if (daysLeft === null) return `Deleted card: ${name}`
  return {
    card: name,
    note: `Note on ${name}`,
    draw: `One-card reading of ${name}`,
    reading: 'Four-card reading',
  }[entity]
}

function timeLeft({ daysLeft }: DeletedItem): string {
  if (daysLeft === null)
    return 'This note is newer than the deletion of its card, so it is kept.'
  return daysLeft === 0
    ? 'About to be removed'
    : `${countOf(daysLeft, 'day')} left`
}

function DeletedRow({ item }: { item: DeletedItem }) {
  const { entity, id, card, text } = item
  const isStrayNote = item.daysLeft === null
  const [bringBack] = useBringBackMutation()
  const [deleteRecord] = useDeleteRecordMutation()
  const action = useAction(() =>
    (isStrayNote ? deleteRecord : bringBack)({ entity, id }).unwrap(),
  )
  const label = isStrayNote ? 'Delete note' : 'Bring back'
  return (
    <Panel>
      <View className="flex-row items-start gap-3">
        {card && <CardThumbnail card={card} className="w-16" />}
        <View className="flex-1 gap-1">
          <Text variant="heading">{titleOf(item)}</Text>
          {text !== null && (
            <Text
              selectable={isStrayNote}
              numberOfLines={isStrayNote ? undefined : 3}
            >
              {text}
            </Text>
          )}
          <Text variant="caption">{timeLeft(item)}</Text>
          <Button
            variant="outline"
            label={label}
            aria-label={`${label}: ${titleOf(item)}`}
            busy={action.busy}
            onPress={() => action.run()}
            className="mt-1 self-start"
          />
        </View>
      </View>
      <Notice tone="error" message={action.error} />
    </Panel>
  )
}
