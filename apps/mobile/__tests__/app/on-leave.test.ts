import { renderHook } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'
import { useOnLeave } from '@/hooks/use-on-leave'

function dropsDraftWhile(state) {
  const dropDraft = jest.fn()
  const { unmount } = renderHook(() => useOnLeave(dropDraft))
  AppState.currentState = state
  unmount()
  return dropDraft.mock.calls.length > 0
}

test('A form that the user leaves drops its draft', () => {
  expect(dropsDraftWhile('active')).toBe(true)
})

test('A form that Android takes down out of sight keeps its draft', () => {
  expect(dropsDraftWhile('background')).toBe(Platform.OS !== 'android')
})
