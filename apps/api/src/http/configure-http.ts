import type { NestExpressApplication } from '@nestjs/platform-express'
import { MAX_BATCH_BYTES, SYNC_HEADERS } from '@tornleaf/schemas'
import type { NextFunction, Request, Response } from 'express'
import { LONGEST_UPLOAD_MS } from '../images/image-sweep'
import type { Settings } from '../settings'
import { FailureFilter } from './failure.filter'

const SILENT_CONNECTION_MS = 2 * 60 * 1000

/** Longer than proxies keep theirs, or one would reuse a connection just as it closes. */
const KEEP_ALIVE_MS = 130_000

export function configureHttp(app: NestExpressApplication, settings: Settings) {
  app.set('trust proxy', settings.trustedProxies)
  app.disable('x-powered-by')
  app.disable('etag')
  app.useGlobalFilters(new FailureFilter())

  app.use((_request: Request, response: Response, next: NextFunction) => {
    response.set('cache-control', 'no-store')
    response.set('x-content-type-options', 'nosniff')
    next()
  })
  app.enableCors({
    origin: settings.corsOrigins,
    exposedHeaders: ['retry-after', SYNC_HEADERS.refusal, SYNC_HEADERS.sha256],
    maxAge: 2 * 60 * 60,
  })
  app.useBodyParser('json', {
    limit: MAX_BATCH_BYTES,
    // The body of a PUT is an image, whatever type it claims.
    type: ({ method, headers }) =>
      method === 'POST' &&
      /^application\/json\b/i.test(headers['content-type'] ?? ''),
  })

  const server = app.getHttpServer()
  // Node's own five minutes would cut off a large original on a slow line.
  server.requestTimeout = LONGEST_UPLOAD_MS
  server.keepAliveTimeout = KEEP_ALIVE_MS
  server.setTimeout(SILENT_CONNECTION_MS)
}
