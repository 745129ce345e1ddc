import { DAY_MS } from '@tornleaf/schemas'
import fc from 'fast-check'

/** Picks among whatever there is to pick from when the step runs. */
const which = fc.nat(23)
const device = fc.nat(2)

const step = (weight: number, type: string, fields = {}) => ({
  weight,
  arbitrary: fc.record(
    { type: fc.constant(type), device, ...fields },
    { noNullPrototype: true },
  ),
})

const ON_A_DEVICE = [
  step(2, 'addCard', { picture: which }),
  step(4, 'replacePicture', { which, picture: which }),
  step(4, 'addNote', { which }),
  step(2, 'draw', { which }),
  step(2, 'reading'),
  step(7, 'edit', { which }),
  step(3, 'delete', { which }),
  step(5, 'deleteCard', { which }),
  step(3, 'bringBack', { which }),
  step(3, 'restore', { which, revive: fc.boolean() }),
]

export const histories = fc.array(
  fc.oneof(
    ...ON_A_DEVICE,
    step(14, 'sync'),
    step(8, 'brokenSync', {
      atCall: fc.nat(5),
      failure: fc.constantFrom('offline', 'lostResponse'),
    }),
    step(6, 'busySync', {
      atCall: fc.nat(5),
      meanwhile: fc.oneof(
        ...ON_A_DEVICE,
        step(6, 'sweep'),
        step(6, 'restoreServer', { which }),
      ),
    }),
    step(2, 'editAgainDuringPush', { which }),
    step(2, 'loseOrRegainConnection'),
    step(1, 'purgeWithSyncOff'),
    step(3, 'setClock', {
      skew: fc.constantFrom(0, -1, 60_000, -2 * DAY_MS, 40 * DAY_MS),
    }),
    step(4, 'wait', { ms: fc.constantFrom(1, 60_000, 10 * DAY_MS) }),
    step(4, 'wait', { ms: fc.constant(31 * DAY_MS) }),
    step(2, 'backUp'),
    step(4, 'sweep'),
    step(1, 'dumpServer'),
    step(1, 'restoreServer', { which }),
  ),
  { maxLength: 100, size: 'max' },
)
