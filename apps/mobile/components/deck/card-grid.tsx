import type { ListRenderItem } from '@shopify/flash-list'
import { type ReactNode, memo, useCallback, useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { ErrorState } from '@/components/ui/error-state'
import { List } from '@/components/ui/list'
import { Loading } from '@/components/ui/loading'
import type { Card } from '@/data/card-reads'
import type { CardResults } from '@/hooks/use-card-results'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { CardTile } from './card-tile'

// With a tile's own margin, this makes the screen's gutter of 16.
const EDGE = 10
const GAP = 12
const DRAWN_BEYOND_SCREEN = 250

function columnsFor(width: number, fontScale: number): number {
  const narrowestTile = (width < 600 ? 100 : 124) * Math.max(1, fontScale)
  return Math.max(1, Math.floor((width - 2 * EDGE) / (narrowestTile + GAP)))
}

// By place, so that new results fill the tiles where they stand and move none.
const placeOf = (_card: Card, index: number) => String(index)

interface Props {
  /** From useCardResults. */
  results: CardResults
  onPressCard: (card: Card) => void
  /** A tile is a link, unless pressing it chooses the card. */
  tileRole?: 'link' | 'button'
  /** A few words to lay over a tile: "Card 2". */
  badgeOf?: (card: Card) => string | undefined
  /** Scrolls away with the tiles. */
  header?: ReactNode
  empty: ReactNode
  bottomInset?: number
}

export const CardGrid = memo(function CardGrid({
  results: { cards, total, error, loadMore, retry },
  onPressCard,
  tileRole = 'link',
  badgeOf,
  header,
  empty,
  bottomInset = 0,
}: Props) {
  const window = useWindowDimensions()
  const { size, onLayout } = useLayoutSize()
  // A search is typed at the top, where each tile drawn out of sight delays its results.
  const [atTop, setAtTop] = useState(true)

  const renderTile = useCallback<ListRenderItem<Card>>(
    ({ item }) => (
      <CardTile
        card={item}
        role={tileRole}
        badge={badgeOf?.(item)}
        onPress={onPressCard}
      />
    ),
    [tileRole, badgeOf, onPressCard],
  )

  function status() {
    if (error)
      return (
        <ErrorState
          title="Your cards could not be read"
          error={error}
          onRetry={retry}
        />
      )
    if (total === undefined) return <Loading label="Loading cards" />
    return total === 0 ? empty : null
  }

  return (
    <View className="flex-1" onLayout={onLayout}>
      <List
        data={cards}
        keyExtractor={placeOf}
        renderItem={renderTile}
        numColumns={columnsFor((size ?? window).width, window.fontScale)}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        drawDistance={atTop ? 0 : DRAWN_BEYOND_SCREEN}
        onScroll={({ nativeEvent }) =>
          setAtTop(nativeEvent.contentOffset.y <= 0)
        }
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: EDGE,
          paddingBottom: bottomInset,
        }}
        ListHeaderComponent={<View className="px-1.5">{header}</View>}
        ListFooterComponent={<View className="px-1.5">{status()}</View>}
      />
    </View>
  )
})
