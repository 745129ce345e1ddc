import { createHash, randomInt, randomUUID } from 'node:crypto'
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import Sqlite from 'better-sqlite3'
import sharp from 'sharp'
import type {
  AnyFile,
  Crypto,
  Files,
  Pictures,
  SecureStore,
  SqliteConnection,
  SqlValue,
} from '@/lib/services'
import { createNodeFiles } from './node-files'

// Cached files would hide a picture that a test has since damaged.
sharp.cache(false)

function connect(file: string): SqliteConnection {
  const database = new Sqlite(file)
  return {
    async query(sql, params) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql)
      if (statement.reader) return statement.raw().all(...params)
      statement.run(...params)
      return []
    },
    exec: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
  }
}

function createPictures(
  files: Files,
  pathOf: (file: AnyFile) => string,
): Pictures {
  return {
    measure: async (file) => (await sharp(pathOf(file)).metadata()).autoOrient,
    async writeScaledCopy(from, to, { width, height, encoding }) {
      const bytes = await sharp(pathOf(from))
        .autoOrient()
        .resize(width, height, { fit: 'fill' })
        .toFormat(encoding === 'jpg' ? 'jpeg' : encoding)
        .toBuffer()
      const writer = await files.openWriter(to)
      await writer.write(bytes)
      await writer.close()
    },
    loadForZoom: async (file) => ({ source: files.uri(file), release() {} }),
    clearCache: async () => {},
  }
}

function createSecureStore(): SecureStore {
  const values = new Map<string, string>()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  }
}

/** A device's storage under Node: real SQLite and real files in `root`, and a clock that can be moved. */
export function createNodeServices(root: string) {
  const { files, pathOf } = createNodeFiles(root)
  const databasePath = path.join(root, 'documents', 'deck.db')
  mkdirSync(path.dirname(databasePath), { recursive: true })

  const crypto: Crypto = {
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    randomUint32: () => randomInt(2 ** 32),
    uuid: () => randomUUID(),
  }
  let skew = 0
  const clock = {
    now: () => Date.now() + skew,
    advance(milliseconds: number) {
      skew += milliseconds
    },
  }
  return {
    root,
    pathOf,
    databasePath,
    files,
    crypto,
    clock,
    openSqlite: async () => connect(databasePath),
    pictures: createPictures(files, pathOf),
    secureStore: createSecureStore(),
  }
}

export type NodeServices = ReturnType<typeof createNodeServices>
