import { Redirect, Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import { View, useWindowDimensions } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui/icon-button'
import { Page } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useGoBack } from '@/hooks/use-go-back'
import { usePlayback } from '@/hooks/use-playback'
import { useSlideStrip } from '@/hooks/use-slide-strip'
import { useAppSelector } from '@/hooks/use-store'
import { cn } from '@/lib/cn'
import { outOf } from '@/lib/wording'
import { selectSlideshow } from '@/store/slideshow'
import { PlayerControls } from './player-controls'
import { Slide } from './slide'

export function PlayerScreen() {
  const { cardIds, seconds, showNames } = useAppSelector(selectSlideshow)
  const { width, height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const close = useGoBack('/slideshow')
  const count = cardIds.length
  const playback = usePlayback(seconds, count)
  const { position, swipe } = useSlideStrip(playback, width)

  // Opened by a link, before any cards were chosen.
  if (count === 0) return <Redirect href="/slideshow" />

  const { step } = playback
  const indexAt = (at: number) => ((at % count) + count) % count
  // The controls take the sides that a card leaves free.
  const landscape = width > height
  const bar = cn('items-center p-3', landscape ? 'w-24' : 'flex-row')

  return (
    <Page>
      {/* iOS would take a swipe to the previous card as Back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar hidden />
      <View
        className={cn('flex-1', landscape && 'flex-row')}
        style={{ paddingBottom: bottom }}
      >
        <View className={cn(bar, 'justify-between')}>
          <IconButton icon={X} label="Close" onPress={close} />
          <Text variant="muted" className="p-1 text-center">
            {outOf(indexAt(step) + 1, count)}
          </Text>
        </View>
        <GestureDetector gesture={swipe}>
          <View collapsable={false} className="flex-1 overflow-hidden">
            {/* The neighbours wait beside the frame, so their originals are loaded ahead. */}
            {[step - 1, step, step + 1].map((at) => (
              <Slide
                key={at}
                cardId={cardIds[indexAt(at)] ?? ''}
                showName={showNames}
                current={at === step}
                step={at}
                position={position}
                width={width}
              />
            ))}
          </View>
        </GestureDetector>
        <View className={cn(bar, 'justify-center gap-6')}>
          <PlayerControls playback={playback} />
        </View>
      </View>
    </Page>
  )
}
