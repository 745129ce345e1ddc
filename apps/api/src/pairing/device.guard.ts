import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
  createParamDecorator,
} from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import { SYNC_HEADERS, credentialsSchema } from '@tornleaf/schemas'
import type { Request } from 'express'
import { Refusal } from '../http/refusal'
import { type Caller, DevicesService } from './devices.service'

type CallerRequest = Request & { caller?: Caller }

/** Lets a call through without credentials. Any that it does carry must be good. */
export const OpenToUnpaired = Reflector.createDecorator<void, boolean>({
  transform: () => true,
})

export const CallingDevice = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<CallerRequest>().caller,
)

/** Guards every route, so that a new one is closed unless it says otherwise. */
@Injectable()
export class DeviceGuard implements CanActivate {
  constructor(
    private readonly devices: DevicesService,
    private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext) {
    const request = context.switchToHttp().getRequest<CallerRequest>()
    const spaceId = request.get(SYNC_HEADERS.space)
    const authorization = request.get('authorization')
    const isOpen = this.reflector.get(OpenToUnpaired, context.getHandler())
    if (isOpen && !spaceId && !authorization) return true

    const secret = /^Bearer +(.+)$/i.exec(authorization ?? '')?.[1]
    const credentials = credentialsSchema.safeParse({ spaceId, secret })
    if (!credentials.success) throw new Refusal('notPaired')
    request.caller = await this.devices.authenticate(credentials.data)
    return true
  }
}
