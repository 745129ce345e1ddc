import { File, Paths } from 'expo-file-system'
import { readWholeFile } from '@/data/stored-files'
import { files } from '@/device/files'

// These run on the in-memory file system that expo-file-system publishes for Jest.

const kept = (path) => ({ area: 'documents', path })

async function write(file, ...chunks) {
  const writer = await files.openWriter(file)
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk))
  await writer.close()
  return file
}

test('A file is written in chunks into a new folder, and read from any offset', async () => {
  const file = await write(kept('new/folder/a.bin'), [1, 2, 3], [4, 5])

  const reader = await files.openReader(file)
  expect(reader.size).toBe(5)
  expect([...(await reader.read(3, 10))]).toEqual([4, 5])
  expect([...(await reader.read(1, 2))]).toEqual([2, 3])
  expect(await files.readBase64(file)).toBe('AQIDBAU=')
})

test('Lasting files lie in the documents folder, and passing ones in the cache', () => {
  expect(files.uri(kept('originals/a.jpg'))).toBe(
    new File(Paths.document, 'originals/a.jpg').uri,
  )
  expect(files.uri({ area: 'cache', path: 'b.pdf' })).toBe(
    new File(Paths.cache, 'b.pdf').uri,
  )
})

test('An address holds no character that Android refuses', async () => {
  const file = await write(kept('odd/Fée [2] ^ a|b #1 100%.jpg'), [7])

  expect(new File(files.uri(file)).uri).toMatch(/^file:[\w/%.-]+$/)
  expect(new File(files.uri(file)).name).toBe('Fée [2] ^ a|b #1 100%.jpg')
  expect(await files.size(file)).toBe(1)
})

test.each(['copy', 'move'])(
  'A %s never replaces a file that exists',
  async (how) => {
    const source = await write(kept(`${how}/source`), [1])
    const target = await write(kept(`${how}/target`), [2])

    await expect(files[how](source, target)).rejects.toThrow()
    expect([...(await readWholeFile(files, target))]).toEqual([2])

    await files[how](source, kept(`${how}/below/new`))
    expect(await files.size(kept(`${how}/below/new`))).toBe(1)
    expect(await files.size(source)).toBe(how === 'copy' ? 1 : null)
  },
)

test('Removing takes a file or a whole folder, and a missing one is no error', async () => {
  const one = await write(kept('going/one'), [1])
  const other = await write(kept('going/other'), [1])

  await files.remove(one)
  expect([await files.size(one), await files.size(other)]).toEqual([null, 1])
  await files.remove(kept('going'))
  expect(await files.size(other)).toBeNull()
  await expect(files.remove(kept('going'))).resolves.toBeUndefined()
})
