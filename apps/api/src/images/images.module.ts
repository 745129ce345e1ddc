import { Module } from '@nestjs/common'
import { ImagesController } from './images.controller'
import { ImagesService } from './images.service'
import { UploadsService } from './uploads.service'

@Module({
  controllers: [ImagesController],
  providers: [ImagesService, UploadsService],
})
export class ImagesModule {}
