import type { UnknownAction } from '@reduxjs/toolkit'
import { compact, differenceBy, uniqBy } from 'es-toolkit/array'
import { addCard } from '@/data/card-writes'
import { type PickedPicture, inspectPicked } from '@/data/picked-picture'
import type { CardDetails, CardFormValues } from '@/lib/card-form'
import { explain } from '@/lib/errors'
import type { PickedFile } from '@/lib/services'
import type { AppThunk } from '.'
import { type BatchState, batchSlice } from './batch'
import { releasePicked } from './picked-files'

const { actions } = batchSlice

/** The picture in the form and those next in line. Only their facts are kept, not their bytes. */
const INSPECTED_AHEAD = 3

const addressOf = ({ uri }: PickedFile) => uri

function filesInUse({ waiting, saving, inspecting }: BatchState) {
  const entries = [...waiting, ...saving.map(({ entry }) => entry)]
  return uniqBy(
    compact([inspecting, ...entries.map(({ file }) => file)]),
    addressOf,
  )
}

/** Changes the batch, and releases the picked copies that it then no longer needs. */
function change(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    const before = filesInUse(getState().batch)
    dispatch(action)
    const after = filesInUse(getState().batch)
    void dispatch(releasePicked(...differenceBy(before, after, addressOf)))
  }
}

function inspectAhead(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    while (!getState().batch.inspecting) {
      const next = getState()
        .batch.waiting.filter(({ refusal }) => !refusal)
        .slice(0, INSPECTED_AHEAD)
        .find(({ picture }) => !picture)
      if (!next) return
      const { file } = next
      dispatch(actions.inspectionBegan(file))
      const found = await inspectPicked(storage, file).then(
        (picture) => ({ picture }),
        (error: unknown) => ({ refusal: explain(error) }),
      )
      dispatch(change(actions.inspected({ file, ...found })))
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
        dispatch(change(actions.saved()))
      } catch (error) {
        dispatch(change(actions.saveFailed(explain(error))))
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
  return (dispatch, getState) => {
    const alreadyStoring = getState().batch.saving.length > 0
    dispatch(change(actions.named({ values, details })))
    if (!alreadyStoring) void dispatch(storeNamedCards())
    return dispatch(inspectAhead())
  }
}

export function skipPicture(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(change(actions.skipped()))
    return dispatch(inspectAhead())
  }
}

export const replaceBatchPicture = (picture: PickedPicture) =>
  change(actions.replaced(picture))

/** Pictures that were not reached count as skipped. Cards that were named are still stored. */
export const endBatch = () => change(actions.ended())
