import { TEXT_LIMITS } from '@tornleaf/schemas'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { View } from 'react-native'
import { RadioChips } from '@/components/ui/chip'
import { FormDateField, FormTextField } from '@/components/ui/form-fields'
import { SUIT_OPTIONS } from '@/components/ui/suit'
import type { CardForm } from '@/hooks/use-card-form'

interface Props {
  control: CardForm['control']
  picture: ReactNode
  /** What there is to say about the picture. */
  notices: ReactNode
  focusName?: boolean
  /** Return, in the name field. */
  onSubmit: () => unknown
}

/** The picture stands above the fields on a phone, and beside them on a tablet. */
export function CardFields({
  control,
  picture,
  notices,
  focusName,
  onSubmit,
}: Props) {
  return (
    <View className="gap-3 md:flex-row md:gap-8">
      <View className="md:w-60">{picture}</View>
      <View className="gap-3 md:flex-1">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          limit={TEXT_LIMITS.name}
          autoFocus={focusName}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
          // The keyboard stays up for the next card. Browsers know only the older prop.
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => onSubmit()}
        />
        {/* Above the name, they would push the field in use under the keyboard. */}
        {notices}
        <FormDateField control={control} name="dateMade" label="Date made" />
        <Controller
          control={control}
          name="suit"
          render={({ field: { value, onChange } }) => (
            <RadioChips
              label="Suit"
              options={SUIT_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="statement"
          label="I am one who…"
          placeholder="Optional"
          limit={TEXT_LIMITS.statement}
          multiline
        />
      </View>
    </View>
  )
}
