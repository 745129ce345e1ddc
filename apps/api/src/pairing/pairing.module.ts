import { Module } from '@nestjs/common'
import { APP_GUARD } from '@nestjs/core'
import { DeviceGuard } from './device.guard'
import { DevicesService } from './devices.service'
import { PairingController } from './pairing.controller'
import { PairingService } from './pairing.service'
import { RateLimits } from './rate-limits'

@Module({
  controllers: [PairingController],
  providers: [
    PairingService,
    DevicesService,
    RateLimits,
    { provide: APP_GUARD, useClass: DeviceGuard },
  ],
  exports: [PairingService, DevicesService],
})
export class PairingModule {}
