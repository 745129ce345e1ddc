import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { Client } from 'pg'

/** A line to the test's database that can be cut and mended, as by a restart. */
export async function openDatabaseLine(databaseUrl) {
  const { host, port } = new Client(databaseUrl)
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port }
  const sockets = new Set()
  let isCut = false
  let cutAt = null

  const relay = createServer((near) => {
    if (isCut) return near.destroy()
    const far = connect(target)
    near.on('data', (bytes) => cutAt && bytes.includes(cutAt) && line.cut())
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from)
      from.on('error', () => {}).on('close', () => to.destroy())
      from.pipe(to)
    }
  }).listen(0, '127.0.0.1')
  await once(relay, 'listening')

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${relay.address().port}`
  url.search = ''
  const line = {
    url: url.href,
    cut() {
      isCut = true
      for (const socket of sockets) socket.destroy()
      sockets.clear()
    },
    /** Cuts the line when the server next sends this text. */
    cutAt(text) {
      cutAt = text
    },
    mend() {
      isCut = false
      cutAt = null
    },
    close() {
      line.cut()
      relay.close()
    },
  }
  return line
}
