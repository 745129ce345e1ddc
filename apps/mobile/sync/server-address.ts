import { UserError } from '@/lib/errors'

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/
const HOST = /^([\p{L}\p{N}_.-]+|\[[\da-f:]+\])$/u
// What a paste from a message brings along: invisible marks, quotes, the sentence's full stop.
const INVISIBLE = /\p{Cf}/gu
const WRAPPING = /^[\s<"'“‘]+|[\s>"'”’.,]+$/g
const LONGEST_ADDRESS = 2000

const NOT_AN_ADDRESS =
  'That is not a server address. It looks like sync.example.com.'

function parse(text: string): URL {
  try {
    return new URL(text)
  } catch (cause) {
    throw new UserError(NOT_AN_ADDRESS, { cause })
  }
}

/** What someone typed or pasted, in the one form in which it is stored and compared. */
export function readServerAddress(
  typed: string,
  { allowHttp }: { allowHttp: boolean },
): string {
  if (typed.length > LONGEST_ADDRESS) throw new UserError(NOT_AN_ADDRESS)
  const text = typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(WRAPPING, '')
    // A scheme with a slash or its colon missing would be read as the host.
    .replace(/^(https?)(:\/*|\/\/)/i, '$1://')
  if (!text) throw new UserError('Enter the address of your sync server.')

  const hasScheme = HAS_SCHEME.test(text)
  let url = parse(hasScheme ? text : `https://${text}`)
  const onThisDevice = LOOPBACK.test(url.hostname)
  if (!hasScheme && onThisDevice) url = parse(`http://${text}`)

  const { protocol, username, password, host, hostname, pathname } = url
  if (!/^https?:$/.test(protocol) || !HOST.test(hostname))
    throw new UserError(NOT_AN_ADDRESS)
  if (username || password)
    throw new UserError(
      'A server address has no name, password or @ in it. It looks like sync.example.com.',
    )
  if (protocol === 'http:' && !onThisDevice && !allowHttp)
    throw new UserError(
      'Use an address that starts with https://. With http://, others on the network could read your deck.',
    )
  return `${protocol}//${host}${pathname.replace(/\/+$/, '')}`
}
