import { skipToken } from '@reduxjs/toolkit/query'
import { TEXT_LIMITS } from '@tornleaf/schemas'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { type Control, useController, useWatch } from 'react-hook-form'
import { Keyboard, Pressable, View } from 'react-native'
import { FieldMessage } from '@/components/ui/field-message'
import { FormTextField } from '@/components/ui/form-fields'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import type { ManualValues } from '@/lib/reading-forms'
import { nameInReading } from '@/lib/reading-wording'
import { CARD_ASPECT } from '@/lib/theme'
import { useReadingCardQuery } from '@/store/readings'
import { SmallFace } from './card-face'
import { CardPicker } from './card-picker'
import { noteLabels } from './note-labels'

interface Props {
  control: Control<ManualValues>
  index: number
}

/** One position of a previous reading: its card, which opens the picker, and its note. */
export function CardSlot({ control, index }: Props) {
  const [picking, setPicking] = useState(false)
  const { field, fieldState } = useController({
    control,
    name: `positions.${index}.cardId`,
  })
  const chosenIds = useWatch({
    control,
    compute: ({ positions }) => positions.map(({ cardId }) => cardId),
  })
  const { currentData: card } = useReadingCardQuery(field.value || skipToken)

  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-3">
        <Pressable
          role="button"
          aria-label={`Card ${index + 1}`}
          accessibilityHint={card ? nameInReading(card) : 'Choose a card'}
          className="w-[68px] active:opacity-70"
          onPress={() => {
            Keyboard.dismiss()
            setPicking(true)
          }}
        >
          {field.value ? (
            <SmallFace of={card} />
          ) : (
            <EmptySlot invalid={fieldState.invalid} />
          )}
        </Pressable>
        <FormTextField
          control={control}
          name={`positions.${index}.note`}
          {...noteLabels(index, card)}
          placeholder="Optional"
          multiline
          limit={TEXT_LIMITS.note}
          className="flex-1"
        />
      </View>
      <FieldMessage error={fieldState.error?.message} />
      <CardPicker
        visible={picking}
        index={index}
        chosenIds={chosenIds}
        onClose={() => setPicking(false)}
        onPick={({ id }) => {
          field.onChange(id)
          setPicking(false)
        }}
      />
    </View>
  )
}

function EmptySlot({ invalid }: { invalid: boolean }) {
  return (
    <View
      className={cn(
        'items-center justify-center gap-1 rounded-lg border border-dashed bg-muted',
        invalid ? 'border-destructive' : 'border-input',
      )}
      style={{ aspectRatio: CARD_ASPECT }}
    >
      <Icon as={Plus} color="primary" />
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        className="font-sans-semibold text-primary"
      >
        Choose
      </Text>
    </View>
  )
}
