import SearchX from 'lucide-react-native/icons/search-x'
import { EmptyState } from '@/components/ui/empty-state'
import { ErrorState } from '@/components/ui/error-state'
import { Loading } from '@/components/ui/loading'
import { ScrollScreen } from '@/components/ui/screen'
import type { Card } from '@/data/card-reads'
import { useCardDraft } from '@/hooks/use-card-draft'
import { useCardForm } from '@/hooks/use-card-form'
import { useFirstRead } from '@/hooks/use-first-read'
import { useGoBack } from '@/hooks/use-go-back'
import { changedDetails } from '@/lib/card-form'
import { IF_DELETED_LATELY } from '@/lib/wording'
import type { CardDraft } from '@/store/card-drafts'
import { useCardQuery, useEditCardMutation } from '@/store/cards'
import { SingleCardForm } from './single-card-form'

const TITLE = 'Edit Card'

interface FormProps {
  opened: Card
  /** As it is now. Its picture may have arrived since. */
  card: Card
  draft: CardDraft
}

function EditCardForm({ opened, card, draft }: FormProps) {
  const { id } = card
  const form = useCardForm(id, opened, draft)
  const [editCard] = useEditCardMutation()
  const detail = `/cards/${id}` as const
  return (
    <SingleCardForm
      title={TITLE}
      backTo={detail}
      card={card}
      form={form}
      draftFiles={draft.files}
      store={(details, picture) =>
        editCard({
          id,
          changes: changedDetails(opened, details),
          picture,
        }).unwrap()
      }
      onSaved={useGoBack(detail)}
    />
  )
}

export function EditCardScreen({ id }: { id: string }) {
  const draft = useCardDraft(id)
  const { data: card, error, isFetching, refetch } = useCardQuery(id)
  const opened = useFirstRead({ data: card, isFetching })

  if (opened && draft)
    return <EditCardForm opened={opened} card={card ?? opened} draft={draft} />
  return (
    <ScrollScreen title={TITLE}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : card === null ? (
        <EmptyState
          icon={SearchX}
          title="This card is not in your deck"
          message={IF_DELETED_LATELY}
        />
      ) : (
        <Loading />
      )}
    </ScrollScreen>
  )
}
