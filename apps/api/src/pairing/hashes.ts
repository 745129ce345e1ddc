import { createHash } from 'node:crypto'
import * as ipaddr from 'ipaddr.js'

export function hashOf(text: string): string {
  return createHash('sha256').update(text).digest('hex')
}

/** Some proxies write the caller's port after the address. */
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/

/**
 * What the per-address limits count by. It keeps 20 bits of a hash, so
 * thousands of addresses share each value and none can be read back from it.
 */
export function addressBucket(caller = ''): string {
  const address = caller.replace(WITH_PORT, '$1$2')
  // An IPv6 household has a whole /64 to itself.
  const network = ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown'
  return hashOf(network).slice(0, 5)
}
