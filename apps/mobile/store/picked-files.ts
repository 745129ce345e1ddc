import { noop } from 'es-toolkit/function'
import { type PickedPicture, inspectPicked } from '@/data/picked-picture'
import type { AllowedPhoto, PickedFile } from '@/lib/services'
import type { AppThunk } from '.'
import { api, running } from './api'

/** Never rejects: a copy that will not go lies in the cache, which the system empties. */
export function releasePicked(...files: PickedFile[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    for (const file of files) await services.picker.release(file).catch(noop)
  }
}

/** A file that is refused is released. */
export function inspectOrRelease(
  file: PickedFile,
): AppThunk<Promise<PickedPicture>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      return await inspectPicked(storage, file)
    } catch (refusal) {
      await dispatch(releasePicked(file))
      throw refusal
    }
  }
}

/** A photo that cannot be fetched is handed on too, so that it is named as unreadable. */
export function copyAllowedPhotos(
  photos: AllowedPhoto[],
): AppThunk<Promise<PickedFile[]>> {
  return async (_dispatch, _getState, { services }) => {
    const files: PickedFile[] = []
    for (const photo of photos) {
      const unreadable: PickedFile = {
        area: 'picked',
        uri: photo.uri,
        name: photo.name,
      }
      files.push(
        await services.permissions
          .fileOfAllowedPhoto(photo)
          .catch(() => unreadable),
      )
    }
    return files
  }
}

export const { useAllowedPhotosQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    allowedPhotos: build.query({
      ...running(({ services }) => services.permissions.allowedPhotos()),
      keepUnusedDataFor: 0,
    }),
  }),
})
