import { useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { useDates } from '@/hooks/use-dates'
import {
  type RangeEnd,
  type TypedRange,
  problemOfRange,
  retypeRange,
} from '@/lib/date-range'
import { formatRange } from '@/lib/date-wording'
import { DateField } from './date-field'
import { FieldMessage } from './field-message'

const NARROWEST_FIELD = 136

interface Props {
  fromLabel: string
  toLabel: string
  /** Start from EMPTY_RANGE, and search by its `from` and `to`. */
  value: TypedRange
  onChange: (range: TypedRange) => void
}

export function DateRangeFields({
  fromLabel,
  toLabel,
  value,
  onChange,
}: Props) {
  const dates = useDates()
  const { fontScale } = useWindowDimensions()
  const [typingIn, setTypingIn] = useState<RangeEnd | null>(null)
  const ends = [
    ['fromText', fromLabel],
    ['toText', toLabel],
  ] as const

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        {ends.map(([end, label]) => (
          <View
            key={end}
            className="shrink grow"
            style={{ flexBasis: NARROWEST_FIELD * fontScale }}
          >
            <DateField
              label={label}
              placeholder="Any date"
              value={value[end]}
              allowFuture
              inRange
              onFocus={() => setTypingIn(end)}
              onBlur={() => setTypingIn(null)}
              onChangeText={(text) =>
                onChange(retypeRange(value, { [end]: text }, dates))
              }
            />
          </View>
        ))}
      </View>
      <FieldMessage
        error={problemOfRange(value, typingIn, dates)}
        hint={formatRange(value, dates.locale) ?? 'A day, a month or a year'}
      />
    </View>
  )
}
