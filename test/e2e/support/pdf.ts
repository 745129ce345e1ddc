import { extractImages, extractText, getDocumentProxy } from 'unpdf'

/** Each page's size in points, its words, and the pixels of its pictures. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), {
    stopAtErrors: true,
  })
  const { text } = await extractText(pdf)
  const pages = []
  for (const [index, words] of text.entries()) {
    const { view } = await pdf.getPage(index + 1)
    pages.push({
      size: view.slice(2),
      text: words.replace(/\s+/g, ' ').trim(),
      pictures: await extractImages(pdf, index + 1),
    })
  }
  await pdf.destroy()
  return pages
}

export type PdfPage = Awaited<ReturnType<typeof readPdf>>[number]

export const textsOf = (pages: PdfPage[]) => pages.map(({ text }) => text)

/** Such as `[['1000×1600'], []]`. */
export const pictureSizesOf = (pages: PdfPage[]) =>
  pages.map(({ pictures }) =>
    pictures.map(({ width, height }) => `${width}×${height}`),
  )
