import {
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto'
import type { Crypto } from '@/lib/services'

export const crypto: Crypto = {
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes)
    return Array.from(new Uint8Array(hash), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('')
  },
  // Not getRandomBytes, which uses Math.random in development builds.
  randomUint32: () =>
    new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
  uuid: randomUUID,
}
