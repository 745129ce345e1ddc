import { pair } from './support/calls'
import { setUpFixture } from './support/fixture'

const fixture = setUpFixture()

/** Asks for one space with each X-Forwarded-For, where an address may have one. */
async function statusesFor(environment, forwarded) {
  const { url } = await fixture.serve({
    MAX_NEW_SPACES_PER_ADDRESS: '1',
    ...environment,
  })
  const statuses = []
  for (const header of forwarded) {
    const { status } = await pair(url, 'start').set('x-forwarded-for', header)
    statuses.push(status)
  }
  return statuses
}

it('ignores a forwarded address unless it is told of a proxy', async () => {
  expect(await statusesFor({}, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429])
})

describe('behind one proxy', () => {
  it.each([
    [
      'the address that the proxy added',
      '192.0.2.1',
      '192.0.2.9, 192.0.2.1',
      '192.0.2.2',
    ],
    [
      'an IPv4 address in either form',
      '192.0.2.1',
      '::ffff:192.0.2.1',
      '::ffff:192.0.2.2',
    ],
    [
      'an address without its port',
      '192.0.2.1:5001',
      '192.0.2.1:5002',
      '192.0.2.2:5001',
    ],
    [
      'an IPv6 household',
      '2001:db8:0:1::1',
      '[2001:db8:0:1:ffff::2]:5001',
      '2001:db8:0:2::1',
    ],
  ])('counts by %s', async (_what, first, same, other) => {
    expect(
      await statusesFor({ TRUSTED_PROXIES: '1' }, [first, same, other]),
    ).toEqual([200, 429, 200])
  })
})
