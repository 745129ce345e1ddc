import type { Storage } from '@/data/storage'
import { discardTemporary, scratchFile } from '@/data/temporary-files'
import { UserError } from '@/lib/errors'
import { safeFileName } from '@/lib/file-names'
import { type JobControl, stopIfCancelled } from '@/lib/long-job'
import type { AppFile, ByteWriter, Services } from '@/lib/services'
import { type Contents, type ExportRequest, contentsOf } from './contents'
import { startJoinedPdf } from './joined-pdf'
import { loadCardSection, loadReadingSection } from './load-sections'
import { paperFor } from './paper'
import { startParts } from './parts'
import { printPart } from './print-part'
import { type FindFont, loadStyles } from './styles'

export interface PdfContext {
  storage: Storage
  services: Pick<Services, 'printer' | 'files' | 'crypto' | 'locale'>
  findFont: FindFont
}

export interface CreatedPdf {
  file: AppFile
  name: string
  pages: number
  byteSize: number
}

const NOTHING_TO_EXPORT =
  'There is nothing to export in this choice. Pick another.'

/** Gives the number of pages. */
async function writePages(
  { storage, services, findFont }: PdfContext,
  { title, cardIds, readingIds }: Contents,
  writer: ByteWriter,
  { signal, report }: JobControl,
): Promise<number> {
  const locale = services.locale()
  const paper = paperFor(locale)
  const joined = startJoinedPdf(writer)
  const parts = startParts(
    await loadStyles(services.files, findFont, paper),
    async (html) =>
      joined.append(await printPart(services, { html, paper, signal })),
  )
  const entries = [
    ...cardIds.map((id) => ({ id, load: loadCardSection })),
    ...readingIds.map((id) => ({ id, load: loadReadingSection })),
  ]
  try {
    for (const [done, { id, load }] of entries.entries()) {
      report({ done, total: entries.length })
      const section = await load(storage, id, locale)
      stopIfCancelled({ signal })
      if (section) await parts.add(section)
    }
    await parts.finish()
    stopIfCancelled({ signal })
    return await joined.finish(title)
  } finally {
    await parts.settled()
  }
}

/** Makes one PDF to share. A failed or cancelled export leaves no file. */
export async function createPdf(
  context: PdfContext,
  request: ExportRequest,
  control: JobControl,
): Promise<CreatedPdf> {
  const { files } = context.services
  const contents = await contentsOf(context.storage, request)
  const name = `${safeFileName(contents.title, 'Tornleaf')}.pdf`
  const file = scratchFile(context.services, name)
  try {
    const writer = await files.openWriter(file)
    const pages = await writePages(context, contents, writer, control).finally(
      writer.close,
    )
    if (pages === 0) throw new UserError(NOTHING_TO_EXPORT)
    return { file, name, pages, byteSize: (await files.size(file)) ?? 0 }
  } catch (error) {
    await discardTemporary(files, file)
    throw error
  }
}
