import { useRouter } from 'expo-router'
import { Button } from '@/components/ui/button'
import { JobProgress } from '@/components/ui/job-progress'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useRestore } from '@/hooks/use-restore'
import { countOf } from '@/lib/wording'
import { DeletedSince } from './deleted-since'
import { PictureProblems } from './picture-problems'
import { RestoreReport } from './restore-report'
import { listOf } from './wording'

export function RestoreScreen() {
  const router = useRouter()
  const { state, choose, bringBack, cancel } = useRestore()
  const restored = state.status === 'done' ? state.result : null
  const { problems = [], partsToCome = [] } = restored ?? {}
  const complete = restored !== null && partsToCome.length === 0
  const next = restored ? `Choose part ${partsToCome[0]}` : 'Choose a backup'

  return (
    <Screen title="Restore from a backup" backTo="/settings">
      <PictureProblems problems={restored?.problems}>
        {restored ? (
          <RestoreReport {...restored} />
        ) : (
          <Text variant="muted">
            Restoring adds a backup’s cards, notes and readings to this deck.
            Where both have the same one, the later change is kept, so your
            newer work is safe.
          </Text>
        )}
        {restored && restored.deletedSince.length > 0 && (
          <DeletedSince
            items={restored.deletedSince}
            disabled={choose.busy}
            onBringBack={() => bringBack(restored)}
          />
        )}
        {partsToCome.length > 0 && (
          <Notice
            tone="warning"
            title={`Still to come: ${listOf(partsToCome.map((part) => `part ${part}`))}`}
            message="Restore every part, in any order, to get all your pictures. Part 1 is the file without “part” in its name."
          />
        )}
        {complete && (
          <Button label="See your deck" onPress={() => router.dismissTo('/')} />
        )}
        {state.status !== 'running' && (
          <Button
            variant={complete ? 'outline' : 'primary'}
            label={complete ? 'Choose another backup' : next}
            busy={choose.busy}
            onPress={() => choose.run()}
          />
        )}
        <Notice tone="error" message={choose.error} />
        <JobProgress
          doing="Restoring"
          state={state}
          onCancel={cancel}
          cancelledMessage="Cancelled. Any cards restored so far are in your deck. Choose the same backup again to finish."
        />
        {problems.length > 0 && (
          <Notice
            tone="warning"
            title={`${countOf(problems.length, 'picture')} could not be restored`}
            message="Everything else was, and a card that had a picture here has kept it. For the cards below, try another backup or use Replace image."
          />
        )}
      </PictureProblems>
    </Screen>
  )
}
