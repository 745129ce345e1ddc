import { pipeline } from 'node:stream/promises'
import { Controller, Get, Param, Put, Req, Res } from '@nestjs/common'
import { SYNC_HEADERS, storedImageSchema } from '@tornleaf/schemas'
import type { Request, Response } from 'express'
import { z } from 'zod'
import { parseOrRefuse } from '../http/refusal'
import { CallingDevice } from '../pairing/device.guard'
import type { Caller } from '../pairing/devices.service'
import { ImagesService } from './images.service'
import { UploadsService } from './uploads.service'

const uploadHeadersSchema = z.object({ 'content-length': z.coerce.number() })

@Controller('images/:sha256')
export class ImagesController {
  constructor(
    private readonly images: ImagesService,
    private readonly uploads: UploadsService,
  ) {}

  /** Express sends HEAD here too. */
  @Get()
  async download(
    @CallingDevice() { spaceId }: Caller,
    @Param() params: unknown,
    @Req() request: Request,
    @Res() response: Response,
  ) {
    const { sha256 } = parseOrRefuse(storedImageSchema, params)
    const image = await this.images.find(spaceId, sha256)
    response.writeHead(200, {
      'content-type': 'application/octet-stream',
      'content-length': image.byteSize,
      [SYNC_HEADERS.sha256]: sha256,
    })
    if (request.method === 'HEAD') response.end()
    else await pipeline(this.images.read(image), response)
  }

  @Put()
  async upload(
    @CallingDevice() { spaceId }: Caller,
    @Param() params: unknown,
    @Req() request: Request,
  ) {
    const { sha256 } = parseOrRefuse(storedImageSchema, params)
    const headers = parseOrRefuse(uploadHeadersSchema, request.headers)
    try {
      await this.uploads.upload(
        { spaceId, sha256, byteSize: headers['content-length'] },
        request.iterator({ destroyOnReturn: false }),
      )
      return { sha256 }
    } finally {
      // Phones read the answer only after sending the whole body.
      request.resume()
    }
  }
}
