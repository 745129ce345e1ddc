import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { PickedPicture } from '@/data/picked-picture'
import type { CardDetails, CardFormValues } from '@/lib/card-form'
import type { PickedFile } from '@/lib/services'

/** What was found out about a picked file. It has neither until it has been read. */
interface Inspection {
  file: PickedFile
  picture?: PickedPicture
  refusal?: string
}

interface BatchEntry extends Inspection {
  /** Its place in the pick, from 1. */
  number: number
  /** A card that could not be stored comes back with what was typed for it. */
  failedSave?: { values: CardFormValues; reason: string }
}

interface NamedEntry {
  entry: BatchEntry
  values: CardFormValues
  details: CardDetails
}

export interface BatchState {
  /** An ended batch is shown as a summary on the Deck. */
  stage: 'none' | 'open' | 'ended'
  total: number
  /** The first is in the form. */
  waiting: BatchEntry[]
  /** Named and on their way into the deck, so that typing never waits for a copy. */
  saving: NamedEntry[]
  inspecting: PickedFile | null
  added: number
  skipped: number
  /** Why each file that was passed over is not in the deck. */
  problems: string[]
  /** Those of the problems that came just before the picture in the form. */
  justPassedOver: string[]
}

const initialState: BatchState = {
  stage: 'none',
  total: 0,
  waiting: [],
  saving: [],
  inspecting: null,
  added: 0,
  skipped: 0,
  problems: [],
  justPassedOver: [],
}

function passOverUnreadable(state: BatchState) {
  for (
    let first = state.waiting[0];
    first?.refusal && !first.failedSave;
    first = state.waiting[0]
  ) {
    state.problems.push(first.refusal)
    state.justPassedOver.push(first.refusal)
    state.waiting.shift()
  }
}

function takeFirst(state: BatchState) {
  const first = state.waiting.shift()
  state.justPassedOver = []
  passOverUnreadable(state)
  return first
}

export const batchSlice = createSlice({
  name: 'batch',
  initialState,
  reducers: {
    opened: (
      { saving, inspecting },
      { payload: files }: PayloadAction<PickedFile[]>,
    ): BatchState => ({
      ...initialState,
      stage: 'open',
      total: files.length,
      waiting: files.map((file, index) => ({ file, number: index + 1 })),
      saving,
      inspecting,
    }),

    inspectionBegan(state, { payload: file }: PayloadAction<PickedFile>) {
      state.inspecting = file
    },

    inspected(state, { payload }: PayloadAction<Inspection>) {
      state.inspecting = null
      const entry = state.waiting.find(
        ({ file }) => file.uri === payload.file.uri,
      )
      if (entry) Object.assign(entry, payload)
      passOverUnreadable(state)
    },

    replaced(
      { waiting: [first] },
      { payload: picture }: PayloadAction<PickedPicture>,
    ) {
      if (first)
        Object.assign(first, {
          file: picture.file,
          picture,
          refusal: undefined,
        })
    },

    named(state, { payload }: PayloadAction<Omit<NamedEntry, 'entry'>>) {
      const entry = takeFirst(state)
      if (entry) state.saving.push({ entry, ...payload })
    },

    skipped(state) {
      if (takeFirst(state)) state.skipped++
    },

    saved(state) {
      state.saving.shift()
      state.added++
    },

    saveFailed(state, { payload: cause }: PayloadAction<string>) {
      const failed = state.saving.shift()
      if (!failed) return
      const { entry, values, details } = failed
      const reason = `“${details.name}” was not saved. ${cause}`
      if (state.stage === 'open') {
        // Second in line, or it would take the form from under the user's fingers.
        state.waiting.splice(1, 0, { ...entry, failedSave: { values, reason } })
      } else {
        state.stage = 'ended'
        state.problems.push(reason)
      }
    },

    ended(state) {
      if (state.stage !== 'open') return
      state.stage = 'ended'
      state.skipped += state.waiting.length
      state.waiting = []
    },

    dismissed(state) {
      state.stage = 'none'
    },
  },
})

export const { dismissed: dismissBatch } = batchSlice.actions
