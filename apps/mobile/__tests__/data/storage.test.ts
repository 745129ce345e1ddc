import { readFileSync, writeFileSync } from 'node:fs'
import { getTableColumns, getTableName } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { z } from 'zod'
import { keepDraft, putDraft, readDraft } from '@/data/drafts'
import { openStorage } from '@/data/storage'
import * as tables from '@/data/tables'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

let storage, services
beforeEach(async () => {
  ;({ storage, services } = await openTestDeck())
})
afterEach(removeTestDecks)

const slot = (key) => ({ key, schema: z.string() })

it('migrates to the very columns that queries use', async () => {
  const connection = await services.openSqlite()
  for (const table of Object.values(tables)) {
    const stored = await connection.query(
      'select name from pragma_table_info(?)',
      [getTableName(table)],
    )
    expect(stored.flat().sort()).toEqual(
      Object.keys(getTableColumns(table)).map(toSnakeCase).sort(),
    )
  }
  await connection.close()
})

it('explains a database from a newer app, and leaves it as it is', async () => {
  await storage.close()
  const connection = await services.openSqlite()
  await connection.exec('PRAGMA user_version = 999')
  await connection.close()
  const before = readFileSync(services.databasePath)

  await expect(openStorage(services)).rejects.toThrow(
    'newer version of Tornleaf',
  )
  expect(readFileSync(services.databasePath).equals(before)).toBe(true)
})

it('explains a database that will not open, and never resets it', async () => {
  await storage.close()
  const garbled = 'not a database '.repeat(500)
  writeFileSync(services.databasePath, garbled)

  await expect(openStorage(services)).rejects.toThrow(
    'Your deck could not be opened',
  )
  expect(readFileSync(services.databasePath, 'utf8')).toBe(garbled)
})

it("keeps one caller's write when another's rolls back", async () => {
  await Promise.allSettled([
    storage.write(async ({ db }) => {
      await putDraft(db, slot('undone'), 'text')
      throw new Error('failed')
    }),
    keepDraft(storage, slot('kept'), 'text'),
  ])

  expect(await storage.read((db) => readDraft(db, slot('undone')))).toBeNull()
  expect(await storage.read((db) => readDraft(db, slot('kept')))).toBe('text')
})

it('signals each commit once, but not a keystroke in a draft', async () => {
  const listener = jest.fn()
  storage.onCommit(listener)
  await keepDraft(storage, slot('note'), 'a')
  await storage.write(({ db }) => putDraft(db, slot('note'), null))

  expect(listener).toHaveBeenCalledTimes(1)
})
