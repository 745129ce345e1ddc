import './native-views'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native'
import { router } from 'expo-router'
import { ActivityIndicator, View } from 'react-native'
import { ScreenStackItem } from 'react-native-screens'
import { deviceServices } from '@/device'
import { Root } from '@/root'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { openReadingDeck } from '../data/reading-deck'

const APP = path.join(__dirname, '../../app')
const ROUTE_FILES = readdirSync(APP, { recursive: true })
  .map((file) => file.split(path.sep).join('/'))
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .sort()
// Loaded here, so that compiling them counts against no test's time.
const SCREENS = new Map(
  ROUTE_FILES.map((file) => [
    file,
    jest.requireActual(path.join(APP, file)).default,
  ]),
)

const PATIENCE_MS = 45_000
jest.setTimeout(4 * PATIENCE_MS)

// A link to the player leads to the slideshow's options, from which Start opens it.
const PLAYER = 'slideshow/play.tsx'

const laidOut = new WeakSet()

/** Gives a size to each view that waits for one, as a phone would. Tells whether any did. */
function layOut() {
  const waiting = screen
    .UNSAFE_queryAllByType(View)
    .filter((view) => view.props.onLayout && !laidOut.has(view))
  const layout = { x: 0, y: 0, width: 390, height: 700 }
  for (const view of waiting) {
    laidOut.add(view)
  }
  const handlers = waiting.map((view) => view.props.onLayout)
  act(() =>
    handlers.forEach((onLayout) => onLayout({ nativeEvent: { layout } })),
  )
  return waiting.length > 0
}

const isLoading = () =>
  screen.queryAllByRole('button').length === 0 ||
  screen.UNSAFE_queryAllByType(ActivityIndicator).length > 0

function addressOf(file, { cardId, readingId }) {
  return `/${file}`
    .replace(/(\/?index)?\.tsx$/, '')
    .replace('[id]', file.startsWith('readings') ? readingId : cardId)
    .replace('+not-found', 'no/such/place')
    .replace(/^$/, '/')
}

/** The phone's own services, over storage that runs under Node. */
async function openApp(nodeServices) {
  let statements = 0
  const services = {
    ...deviceServices,
    ...nodeServices,
    async openSqlite() {
      const connection = await nodeServices.openSqlite()
      const query = (...args) => (statements++, connection.query(...args))
      return { ...connection, query }
    },
  }
  async function settle() {
    const giveUpAt = Date.now() + PATIENCE_MS
    let busy = true
    while (busy && Date.now() < giveUpAt) {
      const before = statements
      await act(() => delay(20))
      busy = layOut() || statements !== before || isLoading()
    }
    expect(busy).toBe(false)
  }
  render(<Root services={services} />)
  await settle()
  return settle
}

let logged
let timers
beforeEach(() => {
  timers = jest.spyOn(globalThis, 'setTimeout').mock.results
  logged = []
  for (const level of ['error', 'warn'])
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => logged.push(words.join(' ')))
})
afterEach(() => {
  cleanup()
  // The store keeps a closed query for a minute, which would keep Jest running.
  for (const { value } of timers) clearTimeout(value)
  jest.restoreAllMocks()
})
afterAll(removeTestDecks)

describe.each([
  ['an empty deck', 0],
  ['cards, notes and a reading', 5],
])('With %s', (_deck, size) => {
  const reachable = ROUTE_FILES.filter((file) => size > 0 || file !== PLAYER)

  test.each(reachable)('app/%s renders from the real root', async (file) => {
    const deck = await openReadingDeck(size)
    const unknown = deck.services.crypto.uuid()
    const ids = {
      cardId: deck.ids[0] ?? unknown,
      readingId: size ? await deck.addReading({ notes: ['A note'] }) : unknown,
    }
    const settle = await openApp(deck.services)

    await act(async () => router.navigate(addressOf(file, ids)))
    await settle()
    if (file === PLAYER) {
      fireEvent.press(screen.getByRole('button', { name: 'Start' }))
      await settle()
    }

    expect(screen.UNSAFE_queryAllByType(SCREENS.get(file))).not.toHaveLength(0)
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
    expect(logged).toEqual([])
  })
})

test('A swipe across a card is not taken as Back', async () => {
  const deck = await openReadingDeck(2)
  const settle = await openApp(deck.services)

  await act(async () => router.navigate(`/cards/${deck.ids[0]}`))
  await settle()

  const onTop = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)
  expect(onTop.props.fullScreenSwipeEnabled).toBe(false)
})
