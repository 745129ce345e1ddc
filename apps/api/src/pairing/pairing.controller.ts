import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Ip,
  Param,
  Post,
} from '@nestjs/common'
import {
  type Removal,
  joinRequestSchema,
  newDeviceSchema,
} from '@tornleaf/schemas'
import { parseOrRefuse } from '../http/refusal'
import { CallingDevice, OpenToUnpaired } from './device.guard'
import { type Caller, DevicesService } from './devices.service'
import { PairingService } from './pairing.service'

const devicePathSchema = newDeviceSchema.pick({ deviceId: true })

@Controller()
export class PairingController {
  constructor(
    private readonly pairing: PairingService,
    private readonly devices: DevicesService,
  ) {}

  @Post('pair/start')
  @HttpCode(HttpStatus.OK)
  @OpenToUnpaired()
  start(
    @CallingDevice() caller: Caller | undefined,
    @Body() body: unknown,
    @Ip() address?: string,
  ) {
    return caller
      ? this.pairing.invite(caller)
      : this.pairing.startSpace(parseOrRefuse(newDeviceSchema, body), address)
  }

  @Post('pair/join')
  @HttpCode(HttpStatus.OK)
  @OpenToUnpaired()
  join(@Body() body: unknown, @Ip() address?: string) {
    const { code, ...device } = parseOrRefuse(joinRequestSchema, body)
    return this.pairing.join(code, device, address)
  }

  @Get('devices')
  async listDevices(@CallingDevice() { spaceId }: Caller) {
    return { devices: await this.devices.list(spaceId) }
  }

  @Delete('devices/:deviceId')
  async removeDevice(
    @CallingDevice() { spaceId }: Caller,
    @Param() params: unknown,
  ): Promise<Removal> {
    const { deviceId } = parseOrRefuse(devicePathSchema, params)
    await this.devices.remove(spaceId, deviceId)
    return { removed: true }
  }

  @Delete('space')
  async eraseSpace(@CallingDevice() { spaceId }: Caller): Promise<Removal> {
    await this.devices.eraseSpace(spaceId)
    return { removed: true }
  }
}
