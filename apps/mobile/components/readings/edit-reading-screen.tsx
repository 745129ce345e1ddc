import { TEXT_LIMITS } from '@tornleaf/schemas'
import { isEqual } from 'es-toolkit/predicate'
import { useCallback, useMemo, useState } from 'react'
import { FormTextField } from '@/components/ui/form-fields'
import { useLeaveGuard } from '@/components/ui/leave-guard'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import type { SavedReading } from '@/data/reading-reads'
import { editDraftOf } from '@/data/reading-writes'
import { type Draft, useDraft } from '@/hooks/use-draft'
import { useFirstRead } from '@/hooks/use-first-read'
import { useGoBack } from '@/hooks/use-go-back'
import { useKeptForm } from '@/hooks/use-kept-form'
import { useOnLeave } from '@/hooks/use-on-leave'
import { useServices } from '@/hooks/use-services'
import {
  EDIT_RULES,
  type EditValues,
  type ReadingEditDraft,
  changesIn,
  editValuesOf,
  resumeEdit,
} from '@/lib/reading-forms'
import { useEditReadingMutation, useReadingQuery } from '@/store/readings'
import { GoneReading } from './gone-reading'
import { noteLabels } from './note-labels'
import { SaveFooter } from './save-footer'

const TITLE = 'Edit Reading'

export function EditReadingScreen({ id }: { id: string }) {
  const { data, error, isFetching, refetch } = useReadingQuery(id)
  const draft = useDraft(useMemo(() => editDraftOf(id), [id]))
  const reading = useFirstRead({ data, isFetching })

  if (reading && draft.value !== undefined) {
    return <EditForm reading={reading} draft={draft} />
  }
  if (data === null) return <GoneReading />
  return (
    <PendingScreen
      title={TITLE}
      backTo={`/readings/${id}`}
      error={error ?? draft.readError}
      onRetry={error ? refetch : draft.retry}
    />
  )
}

interface Props {
  reading: SavedReading
  draft: Draft<ReadingEditDraft>
}

function EditForm({ reading, draft }: Props) {
  const { entity, id, cards, cardIds } = reading
  const { crypto } = useServices()
  const goBack = useGoBack(`/readings/${id}`)
  const guard = useLeaveGuard(Boolean(draft.value))
  const [editReading] = useEditReadingMutation()
  const [{ opened, values: defaultValues }] = useState(() =>
    resumeEdit(editValuesOf(reading, crypto.uuid), draft.value),
  )

  // Leaving asks first, so the draft outlives only an app that was ended.
  const { change } = draft
  useOnLeave(useCallback(() => change(() => null), [change]))

  const { control, ...saving } = useKeptForm<EditValues>({
    defaultValues,
    rules: EDIT_RULES[entity],
    keep: (values) =>
      change(() => (isEqual(values, opened) ? null : { opened, values })),
    async onSave(values) {
      await editReading({
        entity,
        id,
        ...changesIn({ opened, values }),
      }).unwrap()
      guard.leave(goBack)
    },
  })
  const note = {
    control,
    multiline: true,
    placeholder: 'Optional',
    limit: TEXT_LIMITS.note,
  }

  return (
    <ScrollScreen
      title={TITLE}
      backTo={`/readings/${id}`}
      footer={<SaveFooter {...saving} />}
    >
      {entity === 'reading' && (
        <FormTextField
          control={control}
          name="question"
          label="Question"
          multiline
          limit={TEXT_LIMITS.question}
        />
      )}
      {opened.notes.map(({ id: noteId, cardId }, index) => {
        const place = cardIds.indexOf(cardId)
        return (
          <FormTextField
            key={noteId}
            name={`notes.${index}.text`}
            {...note}
            {...(entity === 'draw'
              ? { label: 'Note' }
              : noteLabels(place, cards[place]))}
          />
        )
      })}
      {entity === 'reading' && (
        <FormTextField name="overallNote" label="Overall note" {...note} />
      )}
      {guard.dialog}
    </ScrollScreen>
  )
}
