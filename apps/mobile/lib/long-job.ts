export interface Progress {
  done: number
  total: number
}

/** Handed to work that takes long enough to need a progress bar. */
export interface JobControl {
  signal: AbortSignal
  report: (progress: Progress) => void
}

export class JobCancelled extends Error {}

/** React Native's signal has no `throwIfAborted`. */
export function stopIfCancelled({ signal }: Pick<JobControl, 'signal'>): void {
  if (signal.aborted) throw new JobCancelled()
}
