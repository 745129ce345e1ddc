import { type DynamicModule, Module } from '@nestjs/common'
import { ScheduleModule } from '@nestjs/schedule'
import { DatabaseModule } from './database/database.module'
import { ConnectionDrain } from './http/connection-drain'
import { HealthController } from './http/health.controller'
import { ImagesModule } from './images/images.module'
import { PairingModule } from './pairing/pairing.module'
import { SETTINGS, type Settings } from './settings'
import { SyncModule } from './sync/sync.module'

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    PairingModule,
    SyncModule,
    ImagesModule,
  ],
  controllers: [HealthController],
  providers: [ConnectionDrain],
})
export class AppModule {
  static with(settings: Settings): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: SETTINGS, useValue: settings }],
      exports: [SETTINGS],
    }
  }
}
