import { shareAsync } from 'expo-sharing'
import { Dimensions } from 'react-native'
import type { ShareSheet } from '@/lib/services'
import { fileAt } from './files'

export const shareSheet: ShareSheet = {
  async open(file, { mimeType }) {
    const { width, height } = Dimensions.get('window')
    await shareAsync(fileAt(file).uri, {
      mimeType,
      // An iPad shows a popover, which must point at something.
      anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
    })
  },
}
