import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { PickedPicture } from '@/data/picked-picture'
import type { CardDetails } from '@/lib/card-form'
import type { PickedFile } from '@/lib/services'
import type { CardDraft, FormId } from '@/store/card-drafts'
import { inspectOrRelease, releasePicked } from '@/store/picked-files'
import { useAction } from './use-action'
import type { CardForm } from './use-card-form'
import { usePictureSources } from './use-picture-sources'
import { useAppDispatch } from './use-store'

export interface SingleCardOptions<Saved> {
  formId: FormId
  form: CardForm
  draftFiles: CardDraft['files']
  /** Lets the first pick be of many pictures. */
  onMany?: (files: PickedFile[]) => void
  store: (
    details: CardDetails,
    picture: PickedPicture | undefined,
  ) => Promise<Saved>
  onSaved: (saved: Saved) => void
}

/** The new picture and the Save of a form for a single card. */
export function useSingleCard<Saved>({
  formId,
  form,
  draftFiles,
  onMany,
  store,
  onSaved,
}: SingleCardOptions<Saved>) {
  const dispatch = useAppDispatch()
  const [picture, setPicture] = useState<PickedPicture>()
  // Save may have been pressed before this picture was ready.
  const newest = useRef<PickedPicture>(undefined)
  const saved = useRef(false)

  const sources = usePictureSources({
    formId,
    held: picture ? [picture.file] : [],
    multiple: Boolean(onMany) && !picture,
    async onPicked(first, ...others): Promise<void> {
      if (onMany && others.length > 0) return onMany([first, ...others])
      newest.current = await dispatch(inspectOrRelease(first))
      setPicture(newest.current)
      save.clearError()
    },
  })

  const takeDraftFiles = useEffectEvent(() => sources.fromDraft(draftFiles))
  useEffect(() => void takeDraftFiles(), [])

  useEffect(() => {
    if (picture) return () => void dispatch(releasePicked(picture.file))
  }, [dispatch, picture])

  const save = useAction(async () => {
    // The form can still be tapped while it slides away.
    if (saved.current) return
    await sources.settled()
    const details = form.readDetails()
    if (!details) return
    const result = await store(details, newest.current)
    saved.current = true
    onSaved(result)
  })

  return { picture, sources, save }
}
