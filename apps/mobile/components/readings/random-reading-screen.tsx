import { TEXT_LIMITS } from '@tornleaf/schemas'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import { READING_IN_PROGRESS } from '@/data/drafts'
import { UNDEALT_QUESTION } from '@/data/reading-in-progress'
import { useAction } from '@/hooks/use-action'
import { useDraft } from '@/hooks/use-draft'
import { useDealReadingMutation } from '@/store/readings'
import { DealtReading, HEADER } from './dealt-reading'

/** The reading in progress, or else the question that starts one. */
export function RandomReadingScreen() {
  const reading = useDraft(READING_IN_PROGRESS)
  const question = useDraft(UNDEALT_QUESTION)
  const [dealReading] = useDealReadingMutation()
  const deal = useAction(async () => {
    const dealt = await dealReading(question.value ?? '').unwrap()
    reading.change(() => dealt)
    question.close()
  })

  const unread = [reading, question].find(({ value }) => value === undefined)
  if (unread) {
    return (
      <PendingScreen
        {...HEADER}
        error={unread.readError}
        onRetry={unread.retry}
      />
    )
  }
  if (reading.value)
    return <DealtReading reading={reading.value} draft={reading} />
  return (
    <ScrollScreen
      {...HEADER}
      footer={
        <Button label="Deal" busy={deal.busy} onPress={() => deal.run()} />
      }
    >
      <Notice tone="warning" message={question.warning} />
      <TextField
        label="Question"
        placeholder="What would you like to ask your cards?"
        hint="Four cards are dealt face down, to turn one by one."
        multiline
        autoFocus
        limit={TEXT_LIMITS.question}
        value={question.value ?? ''}
        error={deal.error}
        onChangeText={(text) => {
          deal.clearError()
          question.change(() => text || null)
        }}
      />
    </ScrollScreen>
  )
}
