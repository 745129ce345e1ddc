import type { Server } from 'node:http'
import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common'
import { type AbstractHttpAdapter, HttpAdapterHost } from '@nestjs/core'

const GRACE_MS = 5_000
const CHECK_EVERY_MS = 50

/** At shutdown, lets requests under way finish, but does not wait on a slow transfer. */
@Injectable()
export class ConnectionDrain implements BeforeApplicationShutdown {
  constructor(
    private readonly host: HttpAdapterHost<AbstractHttpAdapter<Server>>,
  ) {}

  beforeApplicationShutdown() {
    const server = this.host.httpAdapter.getHttpServer()
    const idle = setInterval(
      () => server.closeIdleConnections(),
      CHECK_EVERY_MS,
    )
    const busy = setTimeout(() => server.closeAllConnections(), GRACE_MS)
    server.once('close', () => {
      clearInterval(idle)
      clearTimeout(busy)
    })
  }
}
