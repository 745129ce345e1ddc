import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash-2'
import { View } from 'react-native'
import { CardPicture, CardThumbnail } from '@/components/deck/card-picture'
import { PicturePlaceholder } from '@/components/deck/picture-placeholder'
import type { ReadingCard } from '@/data/reading-cards'
import { CARD_ASPECT } from '@/lib/theme'

interface Props {
  /** Undefined while it is being read. */
  of: ReadingCard | undefined
}

function Gap({ of }: Props) {
  if (!of) return null
  return of.lastName === null ? (
    <PicturePlaceholder icon={RefreshCw} message="Not here yet" />
  ) : (
    <PicturePlaceholder icon={Trash} message="Deleted card" />
  )
}

/** A thumbnail as wide as its parent. */
export function SmallFace({ of }: Props) {
  if (of?.card) return <CardThumbnail card={of.card} />
  return (
    <View
      className="w-full overflow-hidden rounded-lg bg-muted"
      style={{ aspectRatio: CARD_ASPECT }}
    >
      <Gap of={of} />
    </View>
  )
}

/** The original in its own shape, as large as `maxHeight` and its parent's width allow. */
export function LargeFace({ of, maxHeight }: Props & { maxHeight: number }) {
  const card = of?.card
  const aspectRatio = card?.image
    ? card.image.width / card.image.height
    : CARD_ASPECT
  return (
    <View
      className="w-full self-center overflow-hidden rounded-xl bg-muted"
      style={{
        aspectRatio,
        maxWidth: maxHeight * aspectRatio,
        boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
      }}
    >
      {card ? (
        <CardPicture card={card} from="original" label={card.name} />
      ) : (
        <Gap of={of} />
      )}
    </View>
  )
}
