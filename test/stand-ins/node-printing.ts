import { pathToFileURL } from 'node:url'
import type { PdfContext } from '@/export/pdf/create-pdf'
import type { Paper } from '@/lib/services'
import { FONTS } from '@/lib/theme'
import type { TestDeck } from './test-deck'

/** What an export needs under Node, in a region that uses A4. `render` turns HTML into a PDF. */
export function printingContext(
  { storage, services }: Pick<TestDeck, 'storage' | 'services'>,
  render: (html: string, paper: Paper) => Promise<Uint8Array>,
): PdfContext {
  return {
    storage,
    services: {
      ...services,
      locale: () => ({ languageTag: 'en-GB', regionCode: 'GB' }),
      printer: {
        async writePdf(html, paper, to) {
          const pdf = await render(html, paper)
          const writer = await services.files.openWriter(to)
          await writer.write(pdf).finally(writer.close)
        },
      },
    },
    async findFont(font) {
      const name = FONTS[font]
      const folder = name.replace(
        /^(\w+?)_/,
        (_, family) => `${family.toLowerCase()}/`,
      )
      const file = require.resolve(`@expo-google-fonts/${folder}/${name}.ttf`)
      return { area: 'picked', uri: pathToFileURL(file).href, name }
    },
  }
}
