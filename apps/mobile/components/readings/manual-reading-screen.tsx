import { TEXT_LIMITS } from '@tornleaf/schemas'
import { useRouter } from 'expo-router'
import { useMemo } from 'react'
import { FormDateField, FormTextField } from '@/components/ui/form-fields'
import { Notice } from '@/components/ui/notice'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import { MANUAL_READING } from '@/data/reading-writes'
import { useDates } from '@/hooks/use-dates'
import { type Draft, useDraft } from '@/hooks/use-draft'
import { useKeptForm } from '@/hooks/use-kept-form'
import { useServices } from '@/hooks/use-services'
import { type ManualValues, manualRules } from '@/lib/reading-forms'
import { PLACES } from '@/lib/turning'
import { useSaveManualReadingMutation } from '@/store/readings'
import { CardSlot } from './card-slot'
import { DiscardReading } from './discard-reading'
import { SaveFooter } from './save-footer'

const HEADER = { title: 'Previous Reading', backTo: '/four-card' } as const

export function ManualReadingScreen() {
  const draft = useDraft(MANUAL_READING)
  if (draft.value !== undefined) return <ManualForm draft={draft} />
  return (
    <PendingScreen {...HEADER} error={draft.readError} onRetry={draft.retry} />
  )
}

function ManualForm({ draft }: { draft: Draft<ManualValues> }) {
  const router = useRouter()
  const dates = useDates()
  const { crypto } = useServices()
  const [saveReading] = useSaveManualReadingMutation()
  const { control, ...saving } = useKeptForm<ManualValues>({
    defaultValues: draft.value ?? {
      id: crypto.uuid(),
      question: '',
      readingDate: dates.formatDay(dates.today()),
      positions: PLACES.map(() => ({ cardId: '', note: '' })),
      overallNote: '',
    },
    rules: useMemo(() => manualRules(dates), [dates]),
    keep: (values) => draft.change(() => values),
    async onSave(reading) {
      await saveReading(reading).unwrap()
      draft.close()
      router.replace(`/readings/${reading.id}`)
    },
  })

  return (
    <ScrollScreen
      {...HEADER}
      action={draft.value && <DiscardReading onDiscard={draft.close} />}
      footer={<SaveFooter {...saving} />}
    >
      <Notice tone="warning" message={draft.warning} />
      <FormTextField
        control={control}
        name="question"
        label="Question"
        placeholder="What did you ask your cards?"
        multiline
        limit={TEXT_LIMITS.question}
      />
      <FormDateField
        control={control}
        name="readingDate"
        label="Date of the reading"
        wholeDays
      />
      {PLACES.map((index) => (
        <CardSlot key={index} control={control} index={index} />
      ))}
      <FormTextField
        control={control}
        name="overallNote"
        label="Overall note"
        placeholder="Optional"
        multiline
        limit={TEXT_LIMITS.note}
      />
    </ScrollScreen>
  )
}
