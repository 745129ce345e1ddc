import { useRouter } from 'expo-router'
import { useEffect, useState } from 'react'
import { ScrollScreen } from '@/components/ui/screen'
import { Loading } from '@/components/ui/loading'
import { useCardDraft } from '@/hooks/use-card-draft'
import { useCardForm } from '@/hooks/use-card-form'
import { useDates } from '@/hooks/use-dates'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { blankCard } from '@/lib/card-form'
import { UserError } from '@/lib/errors'
import { dismissBatch } from '@/store/batch'
import { openBatch } from '@/store/batch-thunks'
import type { CardDraft } from '@/store/card-drafts'
import { useAddCardMutation } from '@/store/cards'
import { BatchForm } from './batch-form'
import { BatchSummary } from './batch-summary'
import { SingleCardForm } from './single-card-form'

const TITLE = 'Add Card'

function AddCardForm({ draft }: { draft: CardDraft }) {
  const router = useRouter()
  const dispatch = useAppDispatch()
  const dates = useDates()
  const [blank] = useState(() => blankCard(dates.today()))
  const [draftFiles, setDraftFiles] = useState(draft.files)
  // One form for both, so that text typed before picking goes to a batch's first card.
  const form = useCardForm(null, blank, draft)
  const inBatch = useAppSelector(({ batch }) => batch.stage === 'open')
  const [addCard] = useAddCardMutation()

  if (inBatch) return <BatchForm title={TITLE} form={form} />
  return (
    <SingleCardForm
      title={TITLE}
      form={form}
      draftFiles={draftFiles}
      onMany={(files) => {
        setDraftFiles([])
        void dispatch(openBatch(files))
      }}
      store={async (details, picture) => {
        if (!picture)
          throw new UserError('Choose a picture for this card first.')
        return addCard({ details, picture }).unwrap()
      }}
      onSaved={(id) => router.replace(`/cards/${id}`)}
    >
      <BatchSummary />
    </SingleCardForm>
  )
}

export function AddCardScreen() {
  const dispatch = useAppDispatch()
  const draft = useCardDraft(null)

  useEffect(() => void dispatch(dismissBatch()), [dispatch])

  if (draft) return <AddCardForm draft={draft} />
  return (
    <ScrollScreen title={TITLE}>
      <Loading />
    </ScrollScreen>
  )
}
