import Share from 'lucide-react-native/icons/share'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { JobProgress } from '@/components/ui/job-progress'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { Backup } from '@/export/backup/create-backup'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useBackup } from '@/hooks/use-backup'
import { countOf, formatBytes } from '@/lib/wording'
import { PictureProblems } from './picture-problems'
import { describeCounts } from './wording'

export function BackupScreen() {
  const { state, create, cancel, share } = useBackup()
  const backup = state.status === 'done' ? state.result : null
  return (
    <Screen title="Create backup" backTo="/settings">
      <PictureProblems problems={backup?.problems}>
        {backup ? (
          <ReadyBackup {...backup} share={share} />
        ) : (
          <>
            <Text variant="muted">
              A backup is one dated file with all your cards, notes and
              readings, and every picture at full quality.
            </Text>
            <Text variant="muted">
              Keep it somewhere other than this device. It has no password, so
              anyone who has the file can read it.
            </Text>
            {state.status !== 'running' && (
              <Button label="Create backup" onPress={create} />
            )}
            <JobProgress
              doing="Backing up"
              state={state}
              onCancel={cancel}
              cancelledMessage="Cancelled. No backup was made."
            />
          </>
        )}
      </PictureProblems>
    </Screen>
  )
}

function ReadyBackup({
  parts,
  counts,
  problems,
  share,
}: Backup & Pick<ReturnType<typeof useBackup>, 'share'>) {
  const title =
    problems.length > 0
      ? `Your backup is ready, but lacks ${countOf(problems.length, 'picture')}`
      : 'Your backup is ready'
  useAnnouncement(title)
  const inParts = parts.length > 1
  return (
    <>
      <Panel className="gap-3">
        <View className="gap-1">
          <Text variant="heading">{title}</Text>
          <Text>{describeCounts(counts) || 'Your deck is empty.'}</Text>
          <Text variant="muted">
            {inParts
              ? `It is in ${parts.length} parts. Share each one to a safe place, and keep them together.`
              : 'It is not kept in the app. Share it to a safe place, such as your files or a computer.'}
          </Text>
        </View>
        {parts.map((part, index) => (
          <View key={part.name} className="gap-2 border-t border-border pt-3">
            <Text variant="caption">
              {part.name} · {formatBytes(part.byteSize)}
            </Text>
            <Button
              icon={Share}
              label={inParts ? `Share part ${index + 1}` : 'Share backup'}
              disabled={share.busy}
              onPress={() => share.run(part)}
            />
          </View>
        ))}
        <Notice tone="error" message={share.error} />
      </Panel>
      {problems.length > 0 && (
        <Notice
          tone="warning"
          message="Each card below is in the backup without its picture. Keep your earlier backups too, as they may have it."
        />
      )}
    </>
  )
}
