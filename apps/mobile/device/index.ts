import type { Services } from '@/lib/services'
import { crypto } from './crypto'
import { files } from './files'
import { locale } from './locale'
import { network } from './network'
import { permissions } from './permissions'
import { createPicker } from './picker'
import { createPictures } from './pictures'
import { printer } from './printer'
import { screenLock } from './screen-lock'
import { secureStore } from './secure-store'
import { shareSheet } from './share-sheet'
import { openSqlite } from './sqlite'
import { temporaryFiles } from './temporary-files'

export const deviceServices: Services = {
  openSqlite,
  files,
  pictures: createPictures(files, temporaryFiles),
  picker: createPicker(temporaryFiles),
  permissions,
  shareSheet,
  printer,
  secureStore,
  network,
  screenLock,
  crypto,
  clock: { now: () => Date.now() },
  locale,
}
