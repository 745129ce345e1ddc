import { ConsoleLogger } from '@nestjs/common'
import { NestFactory } from '@nestjs/core'
import type { NestExpressApplication } from '@nestjs/platform-express'
import { AppModule } from './app.module'
import { configureHttp } from './http/configure-http'
import type { Settings } from './settings'

export async function startServer(settings: Settings) {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with(settings),
    // The caller reports a failed start, in one line.
    { bodyParser: false, abortOnError: false, logger: false },
  )
  configureHttp(app, settings)
  await app.listen(settings.port, settings.host)
  app.useLogger(
    new ConsoleLogger({ logLevels: ['fatal', 'error', 'warn'], colors: false }),
  )
  return app
}
