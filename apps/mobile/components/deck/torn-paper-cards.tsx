import { range } from 'es-toolkit/math'
import { View } from 'react-native'
import Svg, { Polygon, Rect } from 'react-native-svg'

const WIDTH = 84
const HEIGHT = 134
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

/** Between -1 and 1, ragged from one step to the next, and the same at every render. */
function tear(step: number): number {
  return Math.sin(step * step * 1.7)
}

function disc(x: number, y: number, radius: number, rays: number): string {
  const corners = 42
  return range(corners)
    .map((step) => {
      const angle = (2 * Math.PI * step) / corners
      const reach = radius + (step % 3 === 0 ? rays : 0) + tear(step) / 2
      return `${x + reach * Math.cos(angle)},${y + reach * Math.sin(angle)}`
    })
    .join(' ')
}

function hill(top: number, phase: number): string {
  const ridge = range(-3, WIDTH + 6, 3).map(
    (x) => `${x},${top + 5 * Math.sin(x / 19 + phase) + tear(x + top) * 0.7}`,
  )
  return [...ridge, `${WIDTH + 3},${HEIGHT + 3}`, `-3,${HEIGHT + 3}`].join(' ')
}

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
