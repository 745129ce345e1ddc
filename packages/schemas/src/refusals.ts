import { z } from 'zod'

export const refusalReasonSchema = z.enum([
  'badRequest',
  'unknownCall',
  'notPaired',
  'wrongCode',
  'noSuchDevice',
  'noSuchImage',
  'wrongHash',
  'invalidRecord',
  'recordTooLarge',
  'batchTooLarge',
  'imageTooLarge',
  'spaceFull',
  'serverFull',
  'tooManyDevices',
  'tooManyNewSpaces',
  'tooManyWrongCodes',
  'tooManyRequests',
])
export type RefusalReason = z.infer<typeof refusalReasonSchema>

/** In a card maker's words. The app shows these, never a text that a server sent. */
export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  badRequest:
    'The server did not understand this app. Check that both are up to date.',
  unknownCall:
    'The server does not answer at this address. Check the server address.',
  notPaired:
    'This device is no longer paired. Your deck is safe here. Pair again to go on syncing.',
  wrongCode:
    'That code is wrong, used or more than ten minutes old. Check it, or get a new one on your other device.',
  noSuchDevice: 'That device is no longer paired.',
  noSuchImage: 'That picture has not reached the server yet.',
  wrongHash:
    'A picture reached the server damaged, so it was not kept there. If this goes on, use Check images in Settings.',
  invalidRecord:
    'The server could not read one of your changes. It is safe on this device.',
  recordTooLarge:
    'One of your changes is too large for the server. It is safe on this device.',
  batchTooLarge: 'Too many changes were sent to the server at once.',
  imageTooLarge: 'A picture over 100 MB cannot be synced.',
  spaceFull:
    'Your space on the server is full. New work stays on this device until there is room.',
  serverFull:
    'This server has no room for another deck. Ask whoever runs it, or use another server.',
  tooManyDevices:
    'This deck has as many devices as the server allows. Unpair one, then try again.',
  tooManyNewSpaces:
    'Sync was set up too many times from this network today. Try again tomorrow.',
  tooManyWrongCodes:
    'Too many wrong codes were tried. Wait ten minutes, then get a new code.',
  tooManyRequests:
    'The server asked this device to slow down. Syncing goes on in a minute.',
}
