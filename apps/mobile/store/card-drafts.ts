import { noop } from 'es-toolkit/function'
import {
  type FormId,
  OPEN_PICKER,
  type OpenPicker,
  typedIn,
} from '@/data/card-drafts'
import type { Transaction } from '@/data/database'
import { type DraftSlot, putDraft } from '@/data/drafts'
import type { CardFormValues } from '@/lib/card-form'
import type { PickedFile } from '@/lib/services'
import type { AppThunk } from '.'
import { changeDraft, loadDraft } from './drafts'

export type { FormId }

/** What a form held when the system ended the app. */
export interface CardDraft {
  typed: Partial<CardFormValues>
  files: PickedFile[]
}

// A draft is a safety net. When it fails, as on a full disk, the form must still work.
function keep<T>(slot: DraftSlot<T>, value: T | null): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(changeDraft(slot, () => value)).catch(noop)
}

function read<T>(slot: DraftSlot<T>): AppThunk<Promise<T | null>> {
  return (dispatch) => dispatch(loadDraft(slot)).catch(() => null)
}

export const keepTyped = (formId: FormId, typed: CardDraft['typed']) =>
  keep(typedIn(formId), typed)

export const findOpenPicker = () => read(OPEN_PICKER)

/** For the start: frees the copies that an ended app left, unless a form is about to take them up. */
export function releaseLeftPicks(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (await dispatch(findOpenPicker())) return
    await services.picker.releaseAll().catch(noop)
  }
}

export function discardCardDraft(formId: FormId): AppThunk<Promise<void>> {
  async function discard({ db }: Transaction) {
    await putDraft(db, typedIn(formId), null)
    await putDraft(db, OPEN_PICKER, null)
  }
  return (_dispatch, _getState, { storage }) =>
    storage.write(discard, { quiet: true }).catch(noop)
}

/** Android may end the app behind a picker, so the next start is told which form it was for. */
export function pickFor(
  form: OpenPicker,
  pick: () => Promise<PickedFile[]>,
): AppThunk<Promise<PickedFile[]>> {
  return async (dispatch) => {
    await dispatch(keep(OPEN_PICKER, form))
    return pick().finally(() => void dispatch(keep(OPEN_PICKER, null)))
  }
}

export function openCardDraft(formId: FormId): AppThunk<Promise<CardDraft>> {
  return async (dispatch, _getState, { services }) => {
    const typed = (await dispatch(read(typedIn(formId)))) ?? {}
    const picker = await dispatch(findOpenPicker())
    if (picker?.formId !== formId) return { typed, files: [] }

    await dispatch(keep(OPEN_PICKER, null))
    const picked = await services.picker.interruptedPick().catch(() => [])
    const files =
      picked.length > 0 ? [...picked, ...picker.held.slice(1)] : picker.held
    return { typed, files }
  }
}
