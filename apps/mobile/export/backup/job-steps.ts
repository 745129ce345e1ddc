import { UserError } from '@/lib/errors'
import { type JobControl, stopIfCancelled } from '@/lib/long-job'
import type { Files } from '@/lib/services'
import { formatBytes } from '@/lib/wording'

// Left free, so that the deck can still be saved to afterwards.
const SPARE_BYTES = 50 * 1024 * 1024

export async function requireFreeSpace(
  files: Files,
  bytes: number,
  job: string,
): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes())
  if (lacking > 0) {
    throw new UserError(
      `There is not enough room on this device to ${job}. Free up ${formatBytes(lacking)} or more, then try again.`,
    )
  }
}

/** Counts a finished step, and is where a cancelled job stops. */
export type Step = (steps?: number) => void

/** One bar that counts pictures, for a job that takes several steps over each. */
export function countSteps(
  control: JobControl,
  { pictures, stepsEach }: { pictures: number; stepsEach: number },
): Step {
  let finished = 0
  return (steps = 1) => {
    stopIfCancelled(control)
    finished += steps
    const done = Math.min(pictures, Math.floor(finished / stepsEach))
    control.report({ done, total: pictures })
  }
}
