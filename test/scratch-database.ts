import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import { loadRootEnv } from '@tornleaf/dev/serve/command'
import { Client } from 'pg'

export interface ScratchDatabase {
  url: string
  drop: () => Promise<void>
}

const LINUX_SOCKETS = '/var/run/postgresql'

/** Where a bare `psql` would connect: Linux packages trust the socket, macOS ones localhost. */
function localAddress(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env
  const hasSocket = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.${PGPORT}`)
  const host = PGHOST ?? (hasSocket ? LINUX_SOCKETS : 'localhost')
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/postgres`
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends object>(
  url: string,
  statement: string,
): Promise<Row[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  })
  try {
    await client.connect()
    return (await client.query<Row>(statement)).rows
  } finally {
    await client.end()
  }
}

/** Makes an empty database beside the one at DATABASE_URL, which it never touches. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  loadRootEnv()
  const server = process.env.DATABASE_URL || localAddress()
  const name = `tornleaf_test_${randomBytes(6).toString('hex')}`
  try {
    const url = new URL(server)
    url.pathname = `/${name}`
    await queryOnce(
      server,
      `create database ${name} template template0 encoding 'UTF8' locale 'C'`,
    )
    return {
      url: url.href,
      async drop() {
        await queryOnce(server, `drop database if exists ${name} with (force)`)
      },
    }
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    const line = `The tests need a running PostgreSQL: set DATABASE_URL to one whose user may create databases (${message || code}).`
    throw Object.assign(new Error(line), { stack: line })
  }
}
