import { useCallback, useEffect, useRef, useState } from 'react'
import { explain } from '@/lib/errors'
import { JobCancelled, type Progress } from '@/lib/long-job'
import { type LongJob, runLongJob } from '@/store/long-job'
import { useAppDispatch } from './use-store'

export type LongJobState<Result> =
  | { status: 'idle' | 'cancelled' }
  | { status: 'running'; progress: Progress | null }
  | { status: 'done'; result: Result }
  | { status: 'failed'; message: string }

/** Runs one job at a time with the screen awake, and cancels it when its screen closes. */
export function useLongJob<Result>() {
  const dispatch = useAppDispatch()
  const [state, setState] = useState<LongJobState<Result>>({ status: 'idle' })
  const running = useRef<AbortController | null>(null)

  const start = useCallback(
    async (job: LongJob<Result>) => {
      if (running.current) return
      running.current = new AbortController()
      const report = (progress: Progress | null) =>
        setState({ status: 'running', progress })
      report(null)
      try {
        const result = await dispatch(
          runLongJob(job, { signal: running.current.signal, report }),
        )
        setState({ status: 'done', result })
      } catch (error) {
        setState(
          error instanceof JobCancelled
            ? { status: 'cancelled' }
            : { status: 'failed', message: explain(error) },
        )
      } finally {
        running.current = null
      }
    },
    [dispatch],
  )

  const cancel = useCallback(() => running.current?.abort(), [])
  useEffect(() => cancel, [cancel])

  return { state, start, cancel }
}
