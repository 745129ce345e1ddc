import { Global, Module } from '@nestjs/common'
import { SETTINGS, type Settings } from '../settings'
import { Database } from './database'

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [SETTINGS],
      useFactory: (settings: Settings) => Database.open(settings.databaseUrl),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
