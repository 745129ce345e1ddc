import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common'
import { type RefusalReason, SYNC_HEADERS } from '@tornleaf/schemas'
import type { Request, Response } from 'express'
import { z } from 'zod'
import { describeFailure } from '../failures'
import { Refusal } from './refusal'

const STATUS: Record<RefusalReason, number> = {
  badRequest: 400,
  invalidRecord: 400,
  notPaired: 401,
  wrongCode: 403,
  unknownCall: 404,
  noSuchDevice: 404,
  noSuchImage: 404,
  spaceFull: 409,
  serverFull: 409,
  tooManyDevices: 409,
  recordTooLarge: 413,
  batchTooLarge: 413,
  imageTooLarge: 413,
  wrongHash: 422,
  tooManyNewSpaces: 429,
  tooManyWrongCodes: 429,
  tooManyRequests: 429,
}

const withStatus = z.object({ status: z.number() })
const hangUp = z.object({
  code: z.enum(['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE']),
})
const withPath = z.object({ path: z.string() })

/** Also words what the router and the body parser turn away. */
function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : withStatus.safeParse(error).data?.status
  if (status === STATUS.unknownCall) return new Refusal('unknownCall')
  if (status === STATUS.batchTooLarge) return new Refusal('batchTooLarge')
  return status && status < 500 ? new Refusal('badRequest') : null
}

@Catch()
export class FailureFilter implements ExceptionFilter {
  private readonly logger = new Logger('Http')

  catch(error: unknown, host: ArgumentsHost) {
    const request = host.switchToHttp().getRequest<Request>()
    const response = host.switchToHttp().getResponse<Response>()
    // A phone that loses its signal is no fault of the server's.
    if (request.socket.destroyed && hangUp.safeParse(error).success) return

    const refusal = asRefusal(error)
    if (!refusal) {
      // The route's pattern, since the path itself can name a device or a picture.
      const route = withPath.safeParse(request.route).data?.path ?? ''
      this.logger.error(`${request.method} ${route}: ${describeFailure(error)}`)
    }

    if (response.headersSent) response.destroy()
    else if (refusal) this.refuse(response, refusal)
    else {
      response
        .status(HttpStatus.SERVICE_UNAVAILABLE)
        .json({ message: 'The server could not do this now. Try again.' })
    }
  }

  private refuse(response: Response, { reason, message, details }: Refusal) {
    if (details.retryAfterMs !== undefined) {
      const seconds = Math.max(1, Math.ceil(details.retryAfterMs / 1000))
      response.set('retry-after', String(seconds))
    }
    if (reason === 'notPaired') response.set('www-authenticate', 'Bearer')
    response
      .status(STATUS[reason])
      .set(SYNC_HEADERS.refusal, reason)
      .json({ reason, message, field: details.field })
  }
}
