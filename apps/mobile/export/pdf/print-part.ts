import { readWholeFile } from '@/data/stored-files'
import { discardTemporary, incomingFile } from '@/data/temporary-files'
import { UserError } from '@/lib/errors'
import { createQueue } from '@/lib/queue'
import { JobCancelled, stopIfCancelled } from '@/lib/long-job'
import type { Bytes, Paper, Services } from '@/lib/services'

export const PART_TIME_LIMIT_MS = 120_000

const STALLED =
  'This device stopped while it was making the PDF. Keep Tornleaf open, and try again.'

// Two prints at once hang, and a cancelled export may still have one under way.
const inTurn = createQueue()

function withinTimeLimit(printing: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new UserError(STALLED)),
      PART_TIME_LIMIT_MS,
    )
    printing.finally(() => clearTimeout(timer)).then(resolve, reject)
  })
}

/** Prints one HTML document. The printer cannot be stopped, so cancelling only ends the wait. */
export function printPart(
  services: Pick<Services, 'printer' | 'files' | 'crypto'>,
  { html, paper, signal }: { html: string; paper: Paper; signal: AbortSignal },
): Promise<Bytes> {
  const printed = inTurn(async () => {
    stopIfCancelled({ signal })
    const file = incomingFile(services, 'pdf')
    try {
      await withinTimeLimit(services.printer.writePdf(html, paper, file))
      return await readWholeFile(services.files, file)
    } finally {
      await discardTemporary(services.files, file)
    }
  })
  return new Promise((resolve, reject) => {
    const onCancel = () => reject(new JobCancelled())
    if (signal.aborted) onCancel()
    signal.addEventListener('abort', onCancel)
    printed
      .finally(() => signal.removeEventListener('abort', onCancel))
      .then(resolve, reject)
  })
}
