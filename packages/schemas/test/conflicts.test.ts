import { nextStamp, supersedes } from '../src'
import { DEVICE_A, DEVICE_B, MADE_AT } from './sample-records'

const made = Date.parse(MADE_AT)
const version = (time, deviceId) => ({ updatedAt: nextStamp(time), deviceId })

describe('a stamp', () => {
  it('is the time now when the clock has moved on', () => {
    expect(nextStamp(made)).toBe(MADE_AT)
    expect(nextStamp(made + 5000, MADE_AT)).toBe('2024-03-01T12:00:05.000Z')
  })

  it('goes on rising while the clock is stalled', () => {
    const second = nextStamp(made, MADE_AT)
    expect([second, nextStamp(made, second)]).toEqual([
      '2024-03-01T12:00:00.001Z',
      '2024-03-01T12:00:00.002Z',
    ])
  })

  it('passes the last one when the clock has gone back by years', () => {
    expect(nextStamp(0, '2099-12-31T23:59:59.999Z')).toBe(
      '2100-01-01T00:00:00.000Z',
    )
  })
})

describe('of two versions', () => {
  it('the later wins, whichever device made it', () => {
    const [earlier, later] = [
      version(made, DEVICE_B),
      version(made + 1, DEVICE_A),
    ]
    expect(supersedes(later, earlier)).toBe(true)
    expect(supersedes(earlier, later)).toBe(false)
  })

  it('a tie goes to the greater device id on both sides', () => {
    const [a, b] = [version(made, DEVICE_A), version(made, DEVICE_B)]
    expect(supersedes(b, a)).toBe(true)
    expect(supersedes(a, b)).toBe(false)
  })

  it('a repeat loses, and anything beats nothing', () => {
    const only = version(made, DEVICE_A)
    expect(supersedes(only, only)).toBe(false)
    expect(supersedes(only, undefined)).toBe(true)
  })
})
