import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import { HOST, type Addresses } from './addresses'

export type Stop = () => Promise<void>

export async function listen(
  port: number,
  listener?: RequestListener,
): Promise<Stop> {
  const server = createServer(listener).listen(port, HOST)
  await once(server, 'listening')
  return async () => {
    server.close().closeAllConnections()
    await once(server, 'close')
  }
}

export async function findBusyPort({
  app,
  syncServer,
  printHelper,
}: Addresses): Promise<number | null> {
  for (const { port } of [app, syncServer, printHelper]) {
    const stop = await listen(port).catch(() => null)
    if (!stop) return port
    await stop()
  }
  return null
}
