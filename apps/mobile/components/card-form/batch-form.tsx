import { useRouter } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { useLeaveGuard } from '@/components/ui/leave-guard'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useBatch } from '@/hooks/use-batch'
import type { CardForm } from '@/hooks/use-card-form'
import { countOf } from '@/lib/wording'
import { ProblemsNotice } from './batch-summary'
import { CardFields } from './card-fields'
import { PickedPreview, PictureField } from './picture-field'
import { PictureNotices } from './picture-notices'

export function BatchForm({ title, form }: { title: string; form: CardForm }) {
  const router = useRouter()
  const batch = useBatch(form)
  const { current, sources, finished } = batch
  const [askingToSkip, setAskingToSkip] = useState(false)
  const guard = useLeaveGuard(
    batch.unsaved > 0,
    `${countOf(batch.unsaved, 'picture')} will be left out. The cards that you have saved stay in your deck.`,
  )
  const position = current && `${current.number} of ${batch.total}`
  useAnnouncement(position)

  const hasText = () =>
    form.getValues(['name', 'statement']).some((text) => text.trim())

  // Text that is left had no readable picture to go with, so the form stays for another pick.
  const finish = useEffectEvent(() =>
    hasText() ? batch.end() : guard.leave(() => router.dismissTo('/')),
  )
  useEffect(() => {
    if (finished) finish()
  }, [finished])

  if (!current) {
    return (
      <ScrollScreen title={title}>
        <Loading label="Saving your cards" />
      </ScrollScreen>
    )
  }

  const { picture } = current
  return (
    <ScrollScreen
      title={title}
      step={current.number}
      action={
        <Text variant="muted" className="px-2">
          {position}
        </Text>
      }
      footer={
        <>
          <Notice tone="error" message={batch.failure} />
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="outline"
              label="Skip"
              disabled={sources.busy}
              className="grow"
              onPress={() => (hasText() ? setAskingToSkip(true) : batch.skip())}
            />
            <Button
              label="Save"
              disabled={sources.busy}
              className="grow-[3]"
              onPress={batch.save}
            />
          </View>
        </>
      }
    >
      <CardFields
        control={form.control}
        focusName
        onSubmit={batch.save}
        picture={
          <PictureField sources={sources} facts={picture}>
            {picture ? (
              <PickedPreview file={picture.file} />
            ) : (
              !current.refusal && <Loading label="Opening the picture" />
            )}
          </PictureField>
        }
        notices={
          <>
            <ProblemsNotice
              title="Passed over"
              problems={batch.justPassedOver}
            />
            <PictureNotices sources={sources} picture={picture} />
          </>
        }
      />
      <ConfirmDialog
        visible={askingToSkip}
        title="Skip this picture?"
        message="What you have typed for it will not be kept."
        confirmLabel="Skip"
        onClose={() => setAskingToSkip(false)}
        onClosed={(confirmed) => confirmed && batch.skip()}
      />
      {guard.dialog}
    </ScrollScreen>
  )
}
