import { Stack, useRouter } from 'expo-router'
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical'
import Share from 'lucide-react-native/icons/share'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ErrorState } from '@/components/ui/error-state'
import { IconButton } from '@/components/ui/icon-button'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { Overlay } from '@/components/ui/overlay'
import { Screen, ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { Card } from '@/data/card-reads'
import { shareOriginal } from '@/export/share-original'
import { useAction } from '@/hooks/use-action'
import { type Browsing, useBrowsing } from '@/hooks/use-browsing'
import { useServices } from '@/hooks/use-services'
import { IF_DELETED_LATELY, outOf } from '@/lib/wording'
import { FITTED, type Zoom } from '@/lib/zoom'
import { useCardQuery } from '@/store/cards'
import { CardPanes } from './card-panes'
import { CardStage } from './card-stage'
import { CardText } from './card-text'
import { ZoomViewer } from './zoom-viewer'

const BACK_FROM_EDGE_ONLY = { fullScreenGestureEnabled: false }

export function CardDetailScreen({ id }: { id: string }) {
  const { data: card, error, refetch } = useCardQuery(id)
  const browsing = useBrowsing(id)
  if (card && !error) return <CardDetail card={card} browsing={browsing} />
  return (
    <ScrollScreen>
      {error ? (
        <ErrorState
          level={1}
          title="This card could not be read"
          error={error}
          onRetry={refetch}
        />
      ) : card === null ? (
        <GoneCard browsing={browsing} />
      ) : (
        <Loading />
      )}
    </ScrollScreen>
  )
}

function CardDetail({
  card,
  browsing,
}: {
  card: Card
  browsing: Browsing | null
}) {
  const router = useRouter()
  const services = useServices()
  const [zoom, setZoom] = useState({ open: false, opening: FITTED })
  const [sharedId, setSharedId] = useState<string>()
  const share = useAction(() => {
    setSharedId(card.id)
    return shareOriginal(services, card)
  })

  const openZoom = (opening: Zoom) =>
    setZoom({ open: card.files !== null, opening })
  const closeZoom = () => setZoom({ ...zoom, open: false })

  return (
    <Screen
      wide
      action={
        <>
          {browsing && (
            <Text variant="muted" aria-live="polite" className="grow">
              {outOf(browsing.position, browsing.total)}
            </Text>
          )}
          <IconButton
            icon={ZoomIn}
            label="Zoom"
            disabled={!card.files}
            onPress={() => openZoom(FITTED)}
          />
          <IconButton
            icon={Share}
            label="Share original"
            disabled={!card.files || share.busy}
            onPress={() => share.run()}
          />
          <Button
            variant="text"
            label="Edit"
            onPress={() => router.navigate(`/cards/${card.id}/edit`)}
          />
        </>
      }
    >
      {/* From iOS 26 Back is a swipe anywhere, which would take the swipe to the previous card. */}
      <Stack.Screen options={BACK_FROM_EDGE_ONLY} />
      {sharedId === card.id && (
        <Notice tone="error" message={share.error} className="mx-4 mb-2" />
      )}
      <CardPanes
        picture={(frame) => (
          <CardStage
            card={card}
            frame={frame}
            browsing={browsing}
            onZoom={openZoom}
          />
        )}
      >
        <CardText key={card.id} card={card} />
      </CardPanes>
      <Overlay label="Zoom" visible={zoom.open} onClose={closeZoom}>
        <ZoomViewer card={card} opening={zoom.opening} onClose={closeZoom} />
      </Overlay>
    </Screen>
  )
}

function GoneCard({ browsing }: { browsing: Browsing | null }) {
  const router = useRouter()
  return (
    <EmptyState
      level={1}
      icon={RectangleVertical}
      title="This card is not in your deck"
      message={IF_DELETED_LATELY}
    >
      <Button label="Go to your deck" onPress={() => router.dismissTo('/')} />
      {browsing?.goToNext && (
        <Button variant="text" label="Next card" onPress={browsing.goToNext} />
      )}
      {browsing?.goToPrevious && (
        <Button
          variant="text"
          label="Previous card"
          onPress={browsing.goToPrevious}
        />
      )}
    </EmptyState>
  )
}
