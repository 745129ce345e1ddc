import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common'
import { pullQuerySchema, pushRequestSchema } from '@tornleaf/schemas'
import { parseOrRefuse } from '../http/refusal'
import { CallingDevice } from '../pairing/device.guard'
import type { Caller } from '../pairing/devices.service'
import { SyncService } from './sync.service'

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  push(@CallingDevice() { spaceId }: Caller, @Body() body: unknown) {
    const { records } = parseOrRefuse(pushRequestSchema, body)
    return this.sync.push(spaceId, records)
  }

  @Get('pull')
  @Header('content-type', 'application/json')
  pull(@CallingDevice() caller: Caller, @Query() query: unknown) {
    return this.sync.pull(caller, parseOrRefuse(pullQuerySchema, query).since)
  }
}
