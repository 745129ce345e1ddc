import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { CardThumbnail } from '@/components/deck/card-picture'
import { Button } from '@/components/ui/button'
import { JobProgress } from '@/components/ui/job-progress'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { PanelList } from '@/components/ui/panel-list'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { ImageCheck, ImageFault } from '@/data/image-check'
import { useLongJob } from '@/hooks/use-long-job'
import { countOf, formatNumber } from '@/lib/wording'
import { useCardQuery } from '@/store/cards'
import { imageCheckJob } from '@/store/upkeep'

const FAULTS: Record<ImageFault['fault'], string> = {
  missing: 'Its picture is missing.',
  changed: 'Its picture has changed since it was added.',
  syncing: 'Its picture has not arrived from your other device yet.',
}

export function CheckImagesScreen() {
  const { state, start, cancel } = useLongJob<ImageCheck>()
  const check = state.status === 'done' ? state.result : null
  return (
    <Screen title="Check images" backTo="/settings">
      <PanelList
        data={check?.faults}
        keyExtractor={({ card }) => card.id}
        renderItem={({ item }) => <FaultyCard {...item} />}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            <Text variant="muted">
              Tornleaf reads every original and compares it with the fingerprint
              taken when you added it. No picture is changed.
            </Text>
            {state.status !== 'running' && (
              <Button
                variant={check ? 'outline' : 'primary'}
                label={check ? 'Check again' : 'Check images'}
                onPress={() => start(imageCheckJob)}
              />
            )}
            <JobProgress
              doing="Checking images"
              state={state}
              onCancel={cancel}
            />
            {check && <Verdict {...check} />}
          </View>
        }
      />
    </Screen>
  )
}

function Verdict({ cardsChecked, faults }: ImageCheck) {
  const cards = countOf(cardsChecked, 'card')
  if (cardsChecked === 0)
    return <Notice message="There are no cards to check yet." />
  if (faults.length === 0)
    return (
      <Notice
        title={`${cards} checked`}
        message="Every picture is just as you added it."
      />
    )
  return (
    <Notice
      tone="warning"
      title={`Found a problem with ${formatNumber(faults.length)} of ${cards}`}
      message="Choose the picture again, or restore a backup that has it."
    />
  )
}

function FaultyCard({ card: checked, fault }: ImageFault) {
  const router = useRouter()
  const { currentData: current } = useCardQuery(checked.id)
  const card = current ?? checked
  const outcome =
    current === null
      ? 'This card has been deleted.'
      : current?.files?.damaged === false
        ? 'Its picture is whole again.'
        : null
  return (
    <Panel className="flex-row items-start gap-3">
      <CardThumbnail card={card} className="w-[72px]" />
      <View className="flex-1 items-start gap-1">
        <Text variant="heading" className="max-w-full">
          {card.name}
        </Text>
        <Text variant="caption">{outcome ?? FAULTS[fault]}</Text>
        {!outcome && (
          <Button
            variant="outline"
            label="Replace image"
            className="mt-1"
            onPress={() => router.push(`/cards/${card.id}/edit`)}
          />
        )}
      </View>
    </Panel>
  )
}
