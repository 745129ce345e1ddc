import Search from 'lucide-react-native/icons/search'
import { View } from 'react-native'
import { CheckboxChips } from '@/components/ui/chip'
import { DateRangeFields } from '@/components/ui/date-range-fields'
import { SUIT_OPTIONS } from '@/components/ui/suit'
import { TextField } from '@/components/ui/text-field'
import type { SearchForm } from '@/lib/search-form'

interface Props {
  /** Start from EMPTY_SEARCH, and search by `filterOf(value)`. */
  value: SearchForm
  onChange: (form: SearchForm) => void
}

export function SearchFilters({ value, onChange }: Props) {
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
          onChangeText={(name) => onChange({ ...value, name })}
        />
        <View className="shrink grow basis-80">
          <DateRangeFields
            fromLabel="Made from"
            toLabel="Made to"
            value={value.range}
            onChange={(range) => onChange({ ...value, range })}
          />
        </View>
      </View>
      <CheckboxChips
        label="Suits"
        hideLabel
        options={SUIT_OPTIONS}
        value={value.suits}
        onChange={(suits) => onChange({ ...value, suits })}
      />
    </View>
  )
}
