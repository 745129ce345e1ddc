import { useLocalSearchParams, useRouter } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { View } from 'react-native'
import { CardThumbnail } from '@/components/deck/card-picture'
import { Button } from '@/components/ui/button'
import { RadioChips } from '@/components/ui/chip'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { ScrollScreen } from '@/components/ui/screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useAction } from '@/hooks/use-action'
import { useCardResults } from '@/hooks/use-card-results'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { WHOLE_DECK } from '@/lib/card-filter'
import { explain } from '@/lib/errors'
import { countOf } from '@/lib/wording'
import { selectSearchFilter } from '@/store/search'
import {
  optionsChanged,
  selectSlideshow,
  startSlideshow,
} from '@/store/slideshow'
import { IntervalStepper } from './interval-stepper'

const SOURCES = [
  { value: 'deck', label: 'Whole deck' },
  { value: 'search', label: 'Search results' },
]
const ORDERS = [
  { value: 'inOrder', label: 'In order' },
  { value: 'shuffled', label: 'Shuffled' },
]
const CARDS_IN_PREVIEW = 5

export function SlideshowOptions() {
  const router = useRouter()
  const dispatch = useAppDispatch()
  const params = useLocalSearchParams<{ cards?: string }>()
  const [source, setSource] = useState(
    params.cards === 'search' ? 'search' : 'deck',
  )
  const options = useAppSelector(selectSlideshow)
  const searchFilter = useAppSelector(selectSearchFilter)
  const filter = source === 'search' ? searchFilter : WHOLE_DECK
  const { cards, total, error } = useCardResults(filter)

  const start = useAction(async () => {
    await dispatch(startSlideshow(filter))
    router.navigate('/slideshow/play')
  })

  return (
    <ScrollScreen
      title="Slideshow"
      footer={
        <>
          <Notice tone="error" message={error ? explain(error) : start.error} />
          <Button
            icon={Play}
            label="Start"
            disabled={total === 0}
            busy={start.busy}
            onPress={() => void start.run()}
          />
        </>
      }
    >
      <RadioChips
        label="Cards"
        options={SOURCES}
        value={source}
        onChange={setSource}
      />
      {total === 0 && (
        <Notice
          title="No cards match"
          message="Change your search, or show the whole deck."
        />
      )}
      {total ? (
        <View className="gap-2">
          <View className="-mx-1 flex-row">
            {cards.slice(0, CARDS_IN_PREVIEW).map((card) => (
              <View key={card.id} className="w-1/5 px-1">
                <CardThumbnail card={card} />
              </View>
            ))}
          </View>
          <Text variant="caption">{countOf(total, 'card')}</Text>
        </View>
      ) : null}
      <RadioChips
        label="Order"
        options={ORDERS}
        value={options.shuffled ? 'shuffled' : 'inOrder'}
        onChange={(order) =>
          dispatch(optionsChanged({ shuffled: order === 'shuffled' }))
        }
      />
      <Panel className="mt-1 gap-3">
        <IntervalStepper
          seconds={options.seconds}
          onChange={(seconds) => dispatch(optionsChanged({ seconds }))}
        />
        <View className="h-px bg-border" />
        <SwitchRow
          label="Show names"
          value={options.showNames}
          onChange={(showNames) => dispatch(optionsChanged({ showNames }))}
        />
      </Panel>
    </ScrollScreen>
  )
}
