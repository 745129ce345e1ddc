import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parseEnv } from 'node:util'
import { readSettings } from '../src/settings'

const DATABASE_URL = 'postgres://localhost/tornleaf'

describe('the settings', () => {
  it('default to loopback, no browser origin, no proxy and the stated limits', () => {
    expect(readSettings({ DATABASE_URL, PORT: ' ' })).toEqual({
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 3000,
      corsOrigins: [],
      trustedProxies: 0,
      limits: {
        spaces: 100,
        spaceBytes: 20 * 2 ** 30,
        spaceRecords: 500_000,
        spaceDevices: 20,
        newSpacesPerAddress: 20,
        wrongCodesPerAddress: 10,
        requestsPerDevice: 1200,
      },
    })
  })

  it('have the defaults that .env.example shows', () => {
    const example = readFileSync(
      join(__dirname, '../../../.env.example'),
      'utf8',
    )
    const uncommented = parseEnv(example.replace(/^# (?=\w+=)/gm, ''))
    expect(uncommented.MAX_SPACES).toBe('100')
    expect(readSettings(uncommented)).toEqual(readSettings({ DATABASE_URL }))
  })

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'localhost:8081'],
    ['MAX_SPACE_BYTES', '20GB'],
    ['MAX_SPACE_DEVICES', '0'],
    ['MAX_SPACES', '1.5'],
  ])('refuse %s=%s by name', (name, value) => {
    expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(
      `${name} must be`,
    )
  })

  it('name every fault at once, and quote no password', () => {
    expect(() =>
      readSettings({ DATABASE_URL: 'mysql://me:hunter2@db/x', PORT: '-1' }),
    ).toThrow(
      new Error(
        'DATABASE_URL must be an address such as postgres://user@host/tornleaf. PORT must be a whole number from 0 to 65535.',
      ),
    )
  })
})
