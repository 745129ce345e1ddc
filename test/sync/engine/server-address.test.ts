import { readServerAddress } from '@/sync/server-address'

const read = (typed) => readServerAddress(typed, { allowHttp: false })

test.each([
  'sync.example.com',
  ' Sync.Example.com/ \n',
  'HTTPS://sync.example.com:443//',
  'https:/sync.example.com',
  'https//sync.example.com',
  '“sync.example.com”.',
  '<https://sync.example.com/?from=mail#top>',
  '\u200bｓｙｎｃ.example.com',
])('%j is read as https://sync.example.com', (typed) => {
  expect(read(typed)).toBe('https://sync.example.com')
})

test.each([
  ['example.com:8443/Tornleaf/', 'https://example.com:8443/Tornleaf'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('%j is read as %s', (typed, address) => {
  expect(read(typed)).toBe(address)
})

test.each([
  ['', 'Enter the address'],
  ['my server', 'not a server address'],
  ['ftp://example.com', 'not a server address'],
  ['me@example.com', 'no name, password or @'],
  ['http://localhost@example.com', 'no name, password or @'],
  ['http://sync.example.com', 'starts with https://'],
  ['http://127.0.0.1.example.com', 'starts with https://'],
  ['http://localhost.example.com', 'starts with https://'],
])('%j is refused with its cause', (typed, cause) => {
  expect(() => read(typed)).toThrow(cause)
})

test('a development build takes http on the local network', () => {
  const address = 'http://laptop.local:3000'
  expect(readServerAddress(address, { allowHttp: true })).toBe(address)
})
