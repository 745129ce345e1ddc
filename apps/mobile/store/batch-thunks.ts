import { type CardDetails, addCard } from '@/data/card-writes'
import { type PickedPicture, inspectPicked } from '@/data/picked-picture'
import type { CardFormValues } from '@/lib/card-form'
import { explain } from '@/lib/errors'
import type { PickedFile } from '@/lib/services'
import type { AppThunk } from '.'
import { batchSlice } from './batch'
import { releasePicked } from './picked-files'

const { actions } = batchSlice

/** The picture in the form and those next in line. Only their facts are kept, not their bytes. */
const INSPECTED_AHEAD = 3

function inspectAhead(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    while (!getState().batch.inspecting) {
      const next = getState()
        .batch.waiting.filter(({ refusal }) => !refusal)
        .slice(0, INSPECTED_AHEAD)
        .find(({ picture }) => !picture)
      if (!next) return
      const { file } = next
      dispatch(actions.inspectionBegan())
      const found = await inspectPicked(storage, file).then(
        (picture) => ({ picture }),
        (error: unknown) => ({ refusal: explain(error) }),
      )
      // A file that has been given a name meanwhile is tried again with that name.
      const unnamed = getState().batch.waiting.some(
        (entry) => entry.file.uri === file.uri && !entry.failedSave,
      )
      dispatch(actions.inspected({ file, ...found }))
      if ('refusal' in found && unnamed) await dispatch(releasePicked(file))
    }
  }
}

function storeNamedCards(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const first = () => getState().batch.saving[0]
    for (let named = first(); named; named = first()) {
      const { entry, details } = named
      try {
        const picture =
          entry.picture ?? (await inspectPicked(storage, entry.file))
        await addCard(storage, { details, picture })
        await dispatch(releasePicked(entry.file))
        dispatch(actions.saved())
      } catch (error) {
        dispatch(actions.saveFailed(explain(error)))
        void dispatch(inspectAhead())
      }
    }
  }
}

export function openBatch(files: PickedFile[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(actions.opened(files))
    return dispatch(inspectAhead())
  }
}

/** Moves on at once. Cards are stored behind the form, one at a time and in order. */
export function saveAndMoveOn(
  values: CardFormValues,
  details: CardDetails,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const alreadyStoring = getState().batch.saving.length > 0
    dispatch(actions.named({ values, details }))
    if (!alreadyStoring) void dispatch(storeNamedCards())
    await dispatch(inspectAhead())
  }
}

export function skipPicture(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [first] = getState().batch.waiting
    dispatch(actions.skipped())
    await dispatch(inspectAhead())
    if (first) await dispatch(releasePicked(first.file))
  }
}

export function replaceBatchPicture(
  picture: PickedPicture,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const [first = picture] = getState().batch.waiting
    dispatch(actions.replaced(picture))
    return dispatch(releasePicked(first.file))
  }
}

/** Pictures that were not reached count as skipped. Cards that were named are still stored. */
export function endBatch(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { stage, waiting } = getState().batch
    if (stage !== 'open') return
    dispatch(actions.ended())
    await dispatch(releasePicked(...waiting.map(({ file }) => file)))
  }
}
