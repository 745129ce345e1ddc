import { Module } from '@nestjs/common'
import { PairingModule } from '../pairing/pairing.module'
import { SweepService } from './sweep.service'
import { SyncController } from './sync.controller'
import { SyncService } from './sync.service'

@Module({
  imports: [PairingModule],
  controllers: [SyncController],
  providers: [SyncService, SweepService],
})
export class SyncModule {}
