// The package's main build. Metro cannot load the tslib that its ES build imports.
import {
  PDFContext,
  PDFCrossRefSection,
  PDFDict,
  PDFDocument,
  PDFHeader,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFObjectCopier,
  PDFRef,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  ParseSpeeds,
  mergeUint8Arrays,
  typedArrayFor,
} from 'pdf-lib/cjs'
import type { ByteWriter } from '@/lib/services'

type Chunk = string | Uint8Array

function chunksOf(object: PDFObject): Chunk[] {
  if (!(object instanceof PDFStream)) return [object.toString()]
  // pdf-lib would copy a picture a byte at a time, which takes minutes under Hermes.
  object.updateDict()
  return [
    `${object.dict.toString()}\nstream\n`,
    object.getContents(),
    '\nendstream',
  ]
}

/**
 * Joins PDFs into one file with a single part in memory at a time.
 * `PDFDocument.save` would hold every picture of the deck, twice over.
 */
export function startJoinedPdf(writer: Pick<ByteWriter, 'write'>) {
  const context = PDFContext.create()
  const pageTree = context.nextRef()
  const pages: PDFRef[] = []
  /** Where each object starts in the file, by its number. */
  const offsets: number[] = []
  const unwritten: Uint8Array[] = []
  let length = 0

  function put(...chunks: Chunk[]) {
    for (const bytes of chunks.map(typedArrayFor)) {
      unwritten.push(bytes)
      length += bytes.length
    }
  }

  function putObjects() {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      offsets[ref.objectNumber] = length
      put(`${ref.objectNumber} 0 obj\n`, ...chunksOf(object), '\nendobj\n')
      context.delete(ref)
    }
  }

  const flush = () => writer.write(mergeUint8Arrays(unwritten.splice(0)))

  put(`${PDFHeader.forVersion(1, 7).toString()}\n`)

  return {
    async append(bytes: Uint8Array): Promise<void> {
      const part = await PDFDocument.load(bytes, {
        parseSpeed: ParseSpeeds.Medium,
        throwOnInvalidObject: true,
        updateMetadata: false,
      })
      const copier = PDFObjectCopier.for(part.context, context)
      for (const { ref } of part.getPages()) {
        const page = copier.copy(ref)
        context.lookup(page, PDFDict).set(PDFName.Parent, pageTree)
        pages.push(page)
      }
      putObjects()
      await flush()
    },

    /** Gives the number of pages. */
    async finish(title: string): Promise<number> {
      context.assign(
        pageTree,
        context.obj({ Type: 'Pages', Kids: pages, Count: pages.length }),
      )
      const Root = context.register(
        context.obj({ Type: 'Catalog', Pages: pageTree }),
      )
      const Info = context.register(
        context.obj({ Title: PDFHexString.fromText(title) }),
      )
      putObjects()

      const index = PDFCrossRefSection.create()
      offsets.forEach((offset, number) =>
        index.addEntry(PDFRef.of(number), offset),
      )
      const trailer = context.obj({ Size: offsets.length, Root, Info })
      put(
        index.toString(),
        `${PDFTrailerDict.of(trailer).toString()}\n`,
        PDFTrailer.forLastCrossRefSectionOffset(length).toString(),
      )
      await flush()
      return pages.length
    },
  }
}
