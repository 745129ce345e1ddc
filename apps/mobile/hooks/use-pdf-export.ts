import { Asset } from 'expo-asset'
import type { ExportRequest } from '@/export/pdf/contents'
import { type CreatedPdf, createPdf } from '@/export/pdf/create-pdf'
import type { FindFont } from '@/export/pdf/styles'
import { FONT_FILES } from '@/lib/font-files'
import { FONTS } from '@/lib/theme'
import { useAction } from './use-action'
import { useLongJob } from './use-long-job'
import { useServices } from './use-services'

const findFont: FindFont = async (font) => {
  const asset = await Asset.fromModule(FONT_FILES[FONTS[font]]).downloadAsync()
  return { area: 'picked', uri: asset.localUri ?? asset.uri, name: asset.name }
}

/** Makes a PDF, then opens the share sheet with it. */
export function usePdfExport() {
  const { shareSheet } = useServices()
  const { state, start, cancel } = useLongJob<CreatedPdf>()
  const share = useAction(({ file }: CreatedPdf) =>
    shareSheet.open(file, { mimeType: 'application/pdf' }),
  )

  const create = (request: ExportRequest) =>
    start(async (context, control) => {
      const pdf = await createPdf({ ...context, findFont }, request, control)
      // Not awaited: the job is done, however long the sheet stays open.
      void share.run(pdf)
      return pdf
    })

  return { state, create, cancel, share }
}
