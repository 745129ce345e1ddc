import { skipToken } from '@reduxjs/toolkit/query'
import { type ReadingInProgress, optionalNoteText } from '@tornleaf/schemas'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { NoteField } from '@/components/notes/note-field'
import { Notice } from '@/components/ui/notice'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useAction } from '@/hooks/use-action'
import { useAnnouncement } from '@/hooks/use-announcement'
import type { Draft } from '@/hooks/use-draft'
import { cn } from '@/lib/cn'
import { problemWith } from '@/lib/reading-forms'
import { nameInReading } from '@/lib/reading-wording'
import { countTurned, nextToTurn, turnCard, writeOnCard } from '@/lib/turning'
import {
  useReadingCardQuery,
  useSaveReadingInProgressMutation,
} from '@/store/readings'
import { LargeFace } from './card-face'
import { DealtCard } from './dealt-card'
import { DiscardReading } from './discard-reading'
import { noteLabels } from './note-labels'
import { SaveFooter } from './save-footer'

export const HEADER = {
  title: 'Four-Card Reading',
  backTo: '/four-card',
} as const

const SIDE_BY_SIDE_FROM = 600

interface Props {
  reading: ReadingInProgress
  draft: Draft<ReadingInProgress>
}

export function DealtReading({ reading, draft }: Props) {
  const router = useRouter()
  const { width, height } = useWindowDimensions()
  const beside = width >= SIDE_BY_SIDE_FROM
  const [saveReading] = useSaveReadingInProgressMutation()
  const [shown, setShown] = useState(countTurned(reading) - 1)
  const position = reading.positions[shown]
  const { currentData: card } = useReadingCardQuery(
    position?.cardId ?? skipToken,
  )
  const next = nextToTurn(reading)
  useAnnouncement(card && nameInReading(card))

  const change = (edit: (held: ReadingInProgress) => ReadingInProgress) =>
    draft.change((held) => held && edit(held))

  const save = useAction(async () => {
    // Save is about to refuse that note, so it is brought into view.
    const tooLong = reading.positions.findIndex(({ note }) =>
      problemWith(optionalNoteText, note),
    )
    if (tooLong >= 0) setShown(tooLong)
    const id = await saveReading(reading).unwrap()
    draft.close()
    router.replace(`/readings/${id}`)
  })

  return (
    <ScrollScreen
      {...HEADER}
      action={<DiscardReading onDiscard={draft.close} />}
      footer={next === null && <SaveFooter save={save} />}
    >
      <Text variant="statement">{reading.question}</Text>
      <Notice tone="warning" message={draft.warning} />
      <View className="flex-row gap-2.5">
        {reading.positions.map(({ cardId, revealed }, index) => (
          <DealtCard
            key={cardId}
            number={index + 1}
            cardId={cardId}
            state={revealed ? 'turned' : index === next ? 'next' : 'waiting'}
            current={index === shown}
            onPress={() => {
              if (!revealed) change((held) => turnCard(held, index))
              setShown(index)
            }}
          />
        ))}
      </View>
      {position ? (
        <View className={cn('gap-4', beside && 'flex-row')}>
          <View className={cn(beside && 'w-[200px]')}>
            <LargeFace of={card} maxHeight={beside ? 320 : height * 0.33} />
          </View>
          <View className={cn('gap-4', beside && 'flex-1')}>
            <NoteField
              key={shown}
              {...noteLabels(shown, card)}
              value={position.note}
              onChangeText={(note) => {
                save.clearError()
                change((held) => writeOnCard(held, shown, note))
              }}
            />
            {next === null && (
              <NoteField
                label="Overall note"
                placeholder="What do the four say together?"
                value={reading.overallNote}
                onChangeText={(overallNote) => {
                  save.clearError()
                  change((held) => ({ ...held, overallNote }))
                }}
              />
            )}
          </View>
        </View>
      ) : (
        <Text variant="muted" className="text-center">
          Turn the first card when you are ready.
        </Text>
      )}
    </ScrollScreen>
  )
}
