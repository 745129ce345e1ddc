import type { ShareSheet } from '@/lib/services'
import { handleOf } from './stored-files'

export const shareSheet: ShareSheet = {
  async open(file, { mimeType }) {
    const handle = await handleOf(file)
    const link = document.createElement('a')
    link.download = handle.name
    link.href = URL.createObjectURL(
      new Blob([await handle.getFile()], { type: mimeType }),
    )
    link.click()
    URL.revokeObjectURL(link.href)
  },
}
