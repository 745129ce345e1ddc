import Search from 'lucide-react-native/icons/search'
import { memo } from 'react'
import { View } from 'react-native'
import { CheckboxChips } from '@/components/ui/chip'
import { DateRangeFields } from '@/components/ui/date-range-fields'
import { SUIT_OPTIONS } from '@/components/ui/suit'
import { TextField } from '@/components/ui/text-field'
import { useStableCallback } from '@/hooks/use-stable-callback'
import type { SearchForm } from '@/lib/search-form'

type Update = (part: Partial<SearchForm>) => void
type Part<Key extends keyof SearchForm> = Pick<SearchForm, Key> & {
  update: Update
}

interface Props {
  /** Start from EMPTY_SEARCH, and search by `filterOf(value)`. */
  value: SearchForm
  onChange: (form: SearchForm) => void
}

export function SearchFilters({ value, onChange }: Props) {
  const update: Update = useStableCallback((part) =>
    onChange({ ...value, ...part }),
  )
  return (
    <View className="gap-3">
      {/* Side by side where there is room, as on a tablet. */}
      <View className="flex-row flex-wrap gap-3">
        <TextField
          label="Name contains"
          icon={Search}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="shrink grow basis-80"
          value={value.name}
          onChangeText={(name) => update({ name })}
        />
        <View className="shrink grow basis-80">
          <DatesMade range={value.range} update={update} />
        </View>
      </View>
      <Suits suits={value.suits} update={update} />
    </View>
  )
}

// These two are memoised, so that a typed letter redraws only its own field.

const DatesMade = memo(function DatesMade({ range, update }: Part<'range'>) {
  return (
    <DateRangeFields
      fromLabel="Made from"
      toLabel="Made to"
      value={range}
      onChange={(typed) => update({ range: typed })}
    />
  )
})

const Suits = memo(function Suits({ suits, update }: Part<'suits'>) {
  return (
    <CheckboxChips
      label="Suits"
      hideLabel
      options={SUIT_OPTIONS}
      value={suits}
      onChange={(ticked) => update({ suits: ticked })}
    />
  )
})
