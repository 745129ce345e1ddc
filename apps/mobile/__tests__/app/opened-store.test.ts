import { act, renderHook, waitFor } from '@testing-library/react-native'
import { useOpenedStore } from '@/hooks/use-opened-store'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

const PATIENCE = { timeout: 20_000 }

afterAll(removeTestDecks)

async function watchedServices() {
  const { services } = await openTestDeck()
  return {
    ...services,
    openSqlite: jest.fn(services.openSqlite),
    picker: { releaseAll: jest.fn(async () => {}) },
  }
}

async function mount(services) {
  const root = renderHook(() => useOpenedStore(services))
  await waitFor(() => {
    const { store, failure } = root.result.current
    expect(store ?? failure).toBeDefined()
  }, PATIENCE)
  return root
}

test('A root that Android rebuilds goes on with the deck that is open', async () => {
  const services = await watchedServices()
  const first = await mount(services)
  const { store } = first.result.current
  first.unmount()

  const second = await mount(services)

  expect(services.openSqlite).toHaveBeenCalledTimes(1)
  expect(store).toBeDefined()
  expect(second.result.current.store).toBe(store)
})

test('Retry opens a deck that failed to open, and a double tap opens it once', async () => {
  const services = await watchedServices()
  services.openSqlite.mockRejectedValueOnce(new Error('disk I/O error'))
  const { result } = await mount(services)
  expect(result.current.store).toBeUndefined()

  act(() => {
    result.current.retry()
    result.current.retry()
  })

  await waitFor(() => expect(result.current.store).toBeDefined(), PATIENCE)
  expect(services.openSqlite).toHaveBeenCalledTimes(2)
})
