import { useEffect, useLayoutEffect } from 'react'
import { valuesForNextCard } from '@/lib/card-form'
import {
  endBatch,
  replaceBatchPicture,
  saveAndMoveOn,
  skipPicture,
} from '@/store/batch-thunks'
import { inspectOrRelease } from '@/store/picked-files'
import type { CardForm } from './use-card-form'
import { usePictureSources } from './use-picture-sources'
import { useAppDispatch, useAppSelector } from './use-store'

/** Steps one form through the open batch, and ends the batch when the form goes. */
export function useBatch(form: CardForm) {
  const dispatch = useAppDispatch()
  const { waiting, saving, total, justPassedOver } = useAppSelector(
    (state) => state.batch,
  )
  const [current, next] = waiting

  const sources = usePictureSources({
    formId: null,
    held: waiting.map(({ file }) => file),
    multiple: false,
    onPicked: async (file) =>
      dispatch(replaceBatchPicture(await dispatch(inspectOrRelease(file)))),
  })

  useEffect(() => () => dispatch(endBatch()), [dispatch])

  const { reset } = form
  const failedSave = current?.failedSave
  useLayoutEffect(() => {
    if (failedSave) reset(failedSave.values, { keepFieldsRef: true })
  }, [failedSave, reset])

  function clearForNextCard() {
    reset(valuesForNextCard(form.getValues()), { keepFieldsRef: true })
    form.setFocus('name')
  }

  return {
    current,
    total,
    sources,
    justPassedOver,
    unsaved: waiting.length,
    finished: waiting.length === 0 && saving.length === 0,
    failure:
      failedSave?.reason ??
      (next?.failedSave &&
        `${next.failedSave.reason} It comes back after this card.`),

    save: () => {
      // A replacement on its way in would land on the next card.
      const details = sources.busy ? null : form.readDetails()
      if (!details) return
      void dispatch(saveAndMoveOn(form.getValues(), details))
      clearForNextCard()
    },

    skip: () => {
      void dispatch(skipPicture())
      clearForNextCard()
    },

    end: () => dispatch(endBatch()),
  }
}
