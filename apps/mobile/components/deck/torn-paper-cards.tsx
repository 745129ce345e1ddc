import { View } from 'react-native'
import Svg, { Polygon, Rect } from 'react-native-svg'
import { HEIGHT, WIDTH, disc, hill } from '@/lib/torn-paper'

const PAPER_CORE = '#fbf5e9'

const COLLAGES = [
  {
    tilt: -14,
    sky: '#10303a',
    sun: { x: 34, y: 40, radius: 22, rays: 0, colors: ['#e6b760', '#2a8190'] },
    hills: ['#9fd3c7', '#f5f0e1', '#e6b760', '#2a8190'],
  },
  {
    tilt: 0,
    sky: '#2e2a4a',
    sun: { x: 50, y: 30, radius: 23, rays: 5, colors: ['#e8b04b', '#d98f9b'] },
    hills: ['#f0d9b5', '#6b7fb8', '#e8b04b', '#d98f9b'],
  },
  {
    tilt: 14,
    sky: '#f3c9a0',
    sun: { x: 44, y: 32, radius: 26, rays: 5, colors: ['#fbefd9', '#b5412e'] },
    hills: ['#3a2e2e', '#ea8a4a', '#fbefd9', '#b5412e'],
  },
]

/** Three collages, fanned out. */
export function TornPaperCards() {
  return (
    <View aria-hidden className="mb-1 h-[152px] w-[232px] items-center">
      {COLLAGES.map(({ tilt, sky, sun, hills }) => (
        <View
          key={tilt}
          className="absolute overflow-hidden rounded-md"
          style={{
            boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
            transform: [
              { translateX: tilt * 4.2 },
              { translateY: Math.abs(tilt) / 2 },
              { rotate: `${tilt}deg` },
            ],
          }}
        >
          <Svg width={WIDTH} height={HEIGHT}>
            <Rect width={WIDTH} height={HEIGHT} fill={sky} />
            <Polygon
              points={disc(sun.x, sun.y, sun.radius, sun.rays)}
              fill={sun.colors[0]}
            />
            <Polygon
              points={disc(sun.x, sun.y, sun.radius * 0.72, 0)}
              fill={sun.colors[1]}
              stroke={PAPER_CORE}
              strokeWidth={0.6}
            />
            {hills.map((color, layer) => (
              <Polygon
                key={color}
                points={hill(70 + layer * 15, tilt + layer * 2.1)}
                fill={color}
                stroke={PAPER_CORE}
                strokeWidth={0.8}
              />
            ))}
          </Svg>
        </View>
      ))}
    </View>
  )
}
