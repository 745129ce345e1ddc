import { StyleSheet, View } from 'react-native'
import Svg, { Polygon, Rect } from 'react-native-svg'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/hooks/use-palette'
import { cn } from '@/lib/cn'
import { CARD_ASPECT } from '@/lib/theme'
import { HEIGHT, WIDTH, disc, hill } from '@/lib/torn-paper'

const MARGIN = 5
const HILLS = [hill(106, 1), hill(118, 3.4)]
const SUN = [disc(WIDTH / 2, 52, 21, 5), disc(WIDTH / 2, 52, 15, 0)]
// The words are part of a picture that cannot grow, and its button is named in full.
const LARGEST_TEXT = 1.3

interface Props {
  /** The card that can be turned now is in colour. */
  ready: boolean
  /** Its place in a four-card reading. */
  number?: number
}

export function CardBack({ ready, number }: Props) {
  const palette = usePalette()
  const ink = palette[ready ? 'primary-foreground' : 'muted-foreground']
  const inkClass = ready ? 'text-primary-foreground' : 'text-muted-foreground'
  return (
    <View
      aria-hidden
      className={cn(
        'h-full items-center justify-center overflow-hidden rounded-lg',
        ready ? 'bg-primary' : 'bg-muted',
      )}
      style={{ aspectRatio: CARD_ASPECT }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        {(number ? HILLS : [...SUN, ...HILLS]).map((points) => (
          <Polygon
            key={points}
            points={points}
            fill={ink}
            fillOpacity={0.14}
            stroke={ink}
            strokeOpacity={0.45}
            strokeWidth={0.5}
          />
        ))}
        <Rect
          x={MARGIN}
          y={MARGIN}
          width={WIDTH - 2 * MARGIN}
          height={HEIGHT - 2 * MARGIN}
          rx={2}
          fill="none"
          stroke={ink}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {number !== undefined && (
        <Text
          variant="display"
          level={null}
          maxFontSizeMultiplier={LARGEST_TEXT}
          className={inkClass}
        >
          {number}
        </Text>
      )}
      {number !== undefined && ready && (
        <Text
          maxFontSizeMultiplier={LARGEST_TEXT}
          className={cn(
            'px-2 text-center text-[11px] leading-[14px]',
            inkClass,
          )}
        >
          Tap to turn
        </Text>
      )}
    </View>
  )
}
