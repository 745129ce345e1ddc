import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { JobProgress } from '@/components/ui/job-progress'
import { Notice } from '@/components/ui/notice'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { ExportChoice } from '@/export/pdf/contents'
import { usePdfExport } from '@/hooks/use-pdf-export'
import { useAppSelector } from '@/hooks/use-store'
import { countOf, formatBytes } from '@/lib/wording'
import { useExportableQuery } from '@/store/pdf-export'
import { selectSearchFilter } from '@/store/search'
import { ChoiceList } from './choice-list'
import { wordChoices } from './choices'
import { ReadingPicker } from './reading-picker'

interface Props {
  initialChoice: ExportChoice
  initialReadingId: string | null
}

export function ExportScreen({ initialChoice, initialReadingId }: Props) {
  const [choice, setChoice] = useState(initialChoice)
  const [readingId, setReadingId] = useState(initialReadingId)
  const [picking, setPicking] = useState(false)
  const search = useAppSelector(selectSearchFilter)
  const { data, error, refetch } = useExportableQuery({ search, readingId })
  const pdf = usePdfExport()

  if (!data)
    return <PendingScreen title="Export" error={error} onRetry={refetch} />

  const running = pdf.state.status === 'running'
  const choices = wordChoices(data)
  const whyEmpty = choices.find(({ value }) => value === choice)?.whyEmpty
  return (
    <ScrollScreen
      title="Export"
      footer={
        <>
          <JobProgress
            doing="Creating the PDF"
            state={pdf.state}
            onCancel={pdf.cancel}
            cancelledMessage="Cancelled. No PDF was made."
          />
          {choice === 'reading' && data.readings > 0 && !running ? (
            <Button
              variant="outline"
              label={
                data.reading ? 'Choose another reading' : 'Choose a reading'
              }
              onPress={() => setPicking(true)}
            />
          ) : (
            <Notice message={whyEmpty} />
          )}
          {!running && (
            <Button
              label="Create PDF"
              disabled={Boolean(whyEmpty)}
              onPress={() => pdf.create({ choice, search, readingId })}
            />
          )}
        </>
      }
    >
      <Text variant="muted">
        Make a PDF to print, send or keep. Each card and each reading starts a
        page, with its notes.
      </Text>
      <ChoiceList
        choices={choices}
        chosen={choice}
        disabled={running}
        onChoose={setChoice}
      />
      <ReadyPdf {...pdf} />
      <ReadingPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(id) => {
          setReadingId(id)
          setPicking(false)
        }}
      />
    </ScrollScreen>
  )
}

/** Never says "saved": the share sheet does not tell whether it was cancelled. */
function ReadyPdf({ state, share }: ReturnType<typeof usePdfExport>) {
  if (state.status !== 'done') return null
  const { name, pages, byteSize } = state.result
  return (
    <>
      <Notice
        title="Your PDF is ready"
        message={`${name}\n${countOf(pages, 'page')} · ${formatBytes(byteSize)}`}
      >
        <Button
          variant="outline"
          icon={Share}
          label="Share PDF"
          onPress={() => share.run(state.result)}
        />
      </Notice>
      <Notice tone="error" message={share.error} />
    </>
  )
}
