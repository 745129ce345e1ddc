import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import type { Printer } from '@/lib/services'
import { placeFor } from './files'
import { temporaryFiles } from './temporary-files'

export const printer: Printer = {
  async writePdf(html, { width, height, margin }, to) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads these. Android takes its margins from the HTML's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Or Android would scale the page's text by the phone's text size.
      textZoom: 100,
    })
    try {
      await new File(uri).move(placeFor(to))
    } finally {
      await temporaryFiles.discard(uri)
    }
  },
}
