import { useEffect, useRef, useState } from 'react'
import { AppState, Keyboard } from 'react-native'
import type { AllowedPhoto, PickedFile } from '@/lib/services'
import { type FormId, pickFor } from '@/store/card-drafts'
import { copyAllowedPhotos, releasePicked } from '@/store/picked-files'
import { useAction } from './use-action'
import { useServices } from './use-services'
import { useAppDispatch } from './use-store'

export type GuardedSource = 'photos' | 'camera'

interface Options {
  formId: FormId
  /** The pictures that the form has now. */
  held: PickedFile[]
  multiple: boolean
  /** A failure is shown as the `error`. */
  onPicked: (first: PickedFile, ...others: PickedFile[]) => Promise<unknown>
}

/** Which permission was refused. It looks again when the user comes back from the settings. */
function useDenial() {
  const { permissions } = useServices()
  const [denied, setDenied] = useState<GuardedSource | null>(null)

  useEffect(() => {
    if (!denied) return
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return
      void permissions[denied]({ ask: false }).then((access) => {
        if (access !== 'denied') setDenied(null)
      })
    })
    return () => subscription.remove()
  }, [denied, permissions])

  async function askFor(source: GuardedSource) {
    const access = await permissions[source]({ ask: true })
    setDenied(access === 'denied' ? source : null)
    return access
  }

  return { denied, askFor, forgetDenial: () => setDenied(null) }
}

/** The ways that a picture reaches a form, with the permission that each needs. */
export function usePictureSources({
  formId,
  held,
  multiple,
  onPicked,
}: Options) {
  const { picker } = useServices()
  const dispatch = useAppDispatch()
  const { denied, askFor, forgetDenial } = useDenial()
  const [showingAllowed, setShowingAllowed] = useState(false)
  const underWay = useRef<Promise<unknown>>(null)
  const left = useRef(false)

  useEffect(() => {
    left.current = false
    return () => {
      left.current = true
    }
  }, [])

  async function handOver(files: PickedFile[]) {
    const [first, ...others] = files
    if (!first) return
    // Copying many files takes a while, and the user may have gone meanwhile.
    if (left.current) return dispatch(releasePicked(...files))
    forgetDenial()
    await onPicked(first, ...others)
  }

  const { run, busy, error } = useAction(
    (getFiles: () => Promise<PickedFile[]>) => {
      underWay.current = getFiles().then(handOver)
      return underWay.current.finally(() => (underWay.current = null))
    },
  )

  const open = (pick: () => Promise<PickedFile[]>) =>
    dispatch(pickFor({ formId, held }, pick))

  async function libraryPhotos() {
    // The system's picker shows every photo, whatever the user has allowed.
    const access = await askFor('photos')
    if (access === 'granted')
      return open(() => picker.fromLibrary({ multiple }))
    Keyboard.dismiss()
    setShowingAllowed(access === 'limited')
    return []
  }

  return {
    multiple,
    busy,
    error,
    denied,
    showingAllowed,
    fromLibrary: () => run(libraryPhotos),
    fromCamera: () =>
      run(async () =>
        (await askFor('camera')) === 'denied' ? [] : open(picker.fromCamera),
      ),
    fromFiles: () =>
      run(() =>
        open(() => picker.fromFiles({ multiple, mimeTypes: ['image/*'] })),
      ),
    hideAllowed: () => setShowingAllowed(false),
    fromAllowed: (photos: AllowedPhoto[]) =>
      run(() => dispatch(copyAllowedPhotos(photos))),
    fromDraft: (files: PickedFile[]) => run(() => Promise.resolve(files)),
    /** Waits for a picture that is on its way in, and rejects if it is refused. */
    settled: async () => underWay.current,
  }
}

export type PictureSources = ReturnType<typeof usePictureSources>
