import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Appearance, Dimensions } from 'react-native'
import { TextField } from '@/components/ui/text-field'

// React Native's shadow node rewrites an input from `defaultValue` when its text style changes.
const input = () => screen.getByLabelText('Note')
const field = (value) => <TextField label="Note" value={value} />

beforeEach(() => {
  render(field('Saved'))
  fireEvent.changeText(input(), 'Saved, and more')
  screen.rerender(field('Saved, and more'))
})
afterEach(() => jest.restoreAllMocks())

test('Typed text is not written back, which could end dictation', () => {
  expect(input().props.defaultValue).toBe('Saved')
  expect(input().props.value).toBeUndefined()
})

test('Typed text outlasts a change to dark mode', () => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark')
  screen.rerender(field('Saved, and more'))

  expect(input().props.defaultValue).toBe('Saved, and more')
})

test('Typed text outlasts a change of text size', () => {
  const window = Dimensions.get('window')
  act(() => Dimensions.set({ window: { ...window, fontScale: 3 } }))

  expect(input().props.defaultValue).toBe('Saved, and more')
})

test('A cleared field has no old text to put back', () => {
  screen.rerender(field(''))

  expect(input().props.defaultValue).toBe('')
})
