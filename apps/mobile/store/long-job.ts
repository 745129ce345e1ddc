import type { JobControl } from '@/lib/long-job'
import type { AppThunk } from '.'
import type { StoreContext } from './api'

/** Not a mutation, because open queries wait for a pending mutation before they run again. */
export type LongJob<Result> = (
  context: StoreContext,
  control: JobControl,
) => Promise<Result>

export function runLongJob<Result>(
  job: LongJob<Result>,
  control: JobControl,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, context) => {
    const allowSleep = context.services.screenLock.keepAwake()
    try {
      return await job(context, control)
    } finally {
      allowSleep()
    }
  }
}
