import { crypto } from '@/device/crypto'
import { locale } from '@/device/locale'
import { createPicker } from '@/device/picker'
import { createPictures } from '@/device/pictures'
import { screenLock } from '@/device/screen-lock'
import { openSqlite } from '@/device/sqlite'
import type { Services } from '@/lib/services'
import { files } from './stand-ins/files'
import { network } from './stand-ins/network'
import { permissions } from './stand-ins/permissions'
import { printer } from './stand-ins/printer'
import { secureStore } from './stand-ins/secure-store'
import { shareSheet } from './stand-ins/share-sheet'
import { temporaries } from './stand-ins/temporaries'

/** The phone's own adapters wherever they work in a browser, and stand-ins for the rest. */
export const services: Services = {
  openSqlite,
  pictures: createPictures(files, temporaries),
  picker: createPicker(temporaries),
  screenLock,
  crypto,
  clock: { now: () => Date.now() },
  locale,

  files,
  permissions,
  shareSheet,
  printer,
  secureStore,
  network,
}
