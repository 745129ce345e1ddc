import type { LongJobState } from '@/hooks/use-long-job'
import { outOf } from '@/lib/wording'
import { Button } from './button'
import { Notice } from './notice'
import { Panel } from './panel'
import { ProgressBar } from './progress-bar'

interface Props {
  /** What is under way: "Checking images". */
  doing: string
  state: LongJobState<unknown>
  onCancel: () => void
  /** What a cancelled job has left behind. */
  cancelledMessage?: string
}

/** A long job while it runs, and when it fails or is cancelled. The screen shows its result. */
export function JobProgress({
  doing,
  state,
  onCancel,
  cancelledMessage = 'Cancelled.',
}: Props) {
  if (state.status === 'failed')
    return <Notice tone="error" message={state.message} />
  if (state.status === 'cancelled') return <Notice message={cancelledMessage} />
  if (state.status !== 'running') return null

  const { done, total } = state.progress ?? { done: 0, total: 0 }
  const label = total > 0 ? `${doing}: ${outOf(done, total)}` : `${doing}…`
  return (
    <Panel>
      <ProgressBar label={label} done={done} total={total} />
      <Button
        variant="text"
        label="Cancel"
        onPress={onCancel}
        className="self-end"
      />
    </Panel>
  )
}
