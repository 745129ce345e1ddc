import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react'
import type { Storage } from '@/data/storage'
import { type Failure, explain } from '@/lib/errors'
import type { Services } from '@/lib/services'
import type { SyncEngine } from '@/sync/engine'

/** What thunks and endpoints are handed. */
export interface StoreContext {
  storage: Storage
  services: Services
  sync: SyncEngine
}

type Job = (context: StoreContext) => Promise<unknown>

const runJob: BaseQueryFn<Job, unknown, Failure> = async (job, { extra }) => {
  try {
    return { data: (await job(extra as StoreContext)) ?? null }
  } catch (error) {
    return { error: { userMessage: explain(error) } }
  }
}

/** Everything read from SQLite has this one tag, which each commit invalidates. */
export const STORED = 'stored'

/** Each feature injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery: runJob,
  tagTypes: [STORED],
  endpoints: () => ({}),
})

// NoInfer, or the builder would make the argument `unknown` where a function takes none.
interface Endpoint<Result, Arg> {
  query: (arg: Arg) => Job
  transformResponse: (result: unknown) => Result
}

/** An endpoint that takes its argument and result types from the function it runs. */
export function running<Result, Arg = void>(
  work: (context: StoreContext, arg: Arg) => Promise<Result>,
): Endpoint<Result, NoInfer<Arg>> {
  return {
    query: (arg) => (context) => work(context, arg),
    transformResponse: (result) => result as Result,
  }
}

type DataCall<Result, Arg> = (storage: Storage, arg: Arg) => Promise<Result>

/** `build.mutation(writing(addCard))` */
export function writing<Result, Arg = void>(call: DataCall<Result, Arg>) {
  return running(({ storage }, arg: Arg) => call(storage, arg))
}

/** `build.query(watching(getCard))`: it runs again after each commit while a screen shows it. */
export function watching<Result, Arg = void>(call: DataCall<Result, Arg>) {
  return { ...writing(call), providesTags: [STORED] as const }
}
