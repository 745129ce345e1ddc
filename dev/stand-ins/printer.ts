import type { Printer } from '@/lib/services'
import { writeBlob } from './stored-files'

export const printer: Printer = {
  async writePdf(html, { width, height, margin }, to) {
    const paper = `width=${width}&height=${height}&margin=${margin}`
    const response = await fetch(
      `${process.env.EXPO_PUBLIC_PRINT_HELPER_URL}/?${paper}`,
      { method: 'POST', body: html },
    )
    if (!response.ok) throw new Error(await response.text())
    await writeBlob(to, await response.blob())
  },
}
