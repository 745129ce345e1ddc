import type { Files } from './files'
import type { Network } from './network'
import type { Permissions, Picker } from './picking'
import type { Pictures } from './pictures'
import type { SqliteConnection } from './sqlite'
import type {
  Clock,
  Crypto,
  Locale,
  Printer,
  ScreenLock,
  SecureStore,
  ShareSheet,
} from './system'

export type * from './files'
export type * from './network'
export type * from './picking'
export type * from './pictures'
export type * from './sqlite'
export type * from './system'

/**
 * All that the app needs from the device it runs on. An entry point hands these
 * in. They hold no rules, so the logic that is tested is the logic that ships.
 */
export interface Services {
  openSqlite: () => Promise<SqliteConnection>
  files: Files
  pictures: Pictures
  picker: Picker
  permissions: Permissions
  shareSheet: ShareSheet
  printer: Printer
  secureStore: SecureStore
  network: Network
  screenLock: ScreenLock
  crypto: Crypto
  clock: Clock
  locale: () => Locale
}
