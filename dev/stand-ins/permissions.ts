import { memoize, range } from 'es-toolkit'
import type { AllowedPhoto, Permissions } from '@/lib/services'
import { paintCard, toJpeg } from '../sample/paint-card'
import { accessTo, openSystemSettings } from './system-settings'

const PHOTOS_ALLOWED_AT_A_TIME = 3

let allowedCount = PHOTOS_ALLOWED_AT_A_TIME
const listeners = new Set<() => void>()

const libraryPhoto = memoize(async (index: number): Promise<AllowedPhoto> => {
  const name = `IMG_${1001 + index}.jpg`
  const picture = await toJpeg(paintCard(index))
  return { id: name, name, uri: URL.createObjectURL(picture) }
})

export const permissions: Permissions = {
  photos: () => Promise.resolve(accessTo('photos')),
  camera: () => Promise.resolve(accessTo('camera')),
  openSettings: () => Promise.resolve(openSystemSettings()),

  allowedPhotos: () =>
    Promise.all(range(allowedCount).reverse().map(libraryPhoto)),

  allowMorePhotos() {
    allowedCount += PHOTOS_ALLOWED_AT_A_TIME
    listeners.forEach((listener) => listener())
    return Promise.resolve()
  },

  onAllowedPhotosChange(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },

  // A copy, as on a phone, so that releasing it leaves the library's photo.
  async fileOfAllowedPhoto({ uri, name }) {
    const copy = await (await fetch(uri)).blob()
    return { area: 'picked', uri: URL.createObjectURL(copy), name }
  },
}
