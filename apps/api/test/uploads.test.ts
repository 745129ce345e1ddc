import { randomBytes } from 'node:crypto'
import { MAX_ORIGINAL_BYTES } from '@tornleaf/schemas'
import {
  MIB,
  aCard,
  anImage,
  expectDownload,
  several,
  startSpace,
} from './support/calls'
import { setUpFixture } from './support/fixture'

const fixture = setUpFixture()
const picture = randomBytes(2.5 * MIB)

async function halfwayThroughAnUpload() {
  const server = await fixture.serve()
  const a = await startSpace(server.url)
  const upload = a.beginUpload(picture, 1.5 * MIB)
  await fixture.untilCount('image_chunks', 1)
  return { server, a, upload }
}

async function expectNothingLeft() {
  await fixture.untilCount('images', 0)
  expect(await fixture.count('image_chunks')).toBe(0)
  expect(await fixture.count('spaces where used_bytes <> 0')).toBe(0)
}

describe('an upload', () => {
  it('is stored in chunks as it arrives, and is seen only once it is whole', async () => {
    const { server, a, upload } = await halfwayThroughAnUpload()
    await a.download(picture).expect(404)
    await server.sweep()

    expect(await upload.finish()).toBe(200)
    await expectDownload(a, picture)
    expect(
      await fixture.query(
        'select length(bytes) from image_chunks order by position',
      ),
    ).toEqual([{ length: MIB }, { length: MIB }, { length: MIB / 2 }])
  })

  it('leaves nothing when it is cut off, and can be sent again', async () => {
    const { a, upload } = await halfwayThroughAnUpload()
    upload.cutOff()
    await expectNothingLeft()

    await a.upload(picture).expect(200)
    await expectDownload(a, picture)
    expect(fixture.log).toEqual([])
  })

  it('is swept away once it is too old to finish, and is then never called stored', async () => {
    const { server, upload } = await halfwayThroughAnUpload()
    await fixture.query(`update images set started_at = '2000-01-01'`)
    await server.sweep()
    expect(await upload.finish()).toBe(503)
    await expectNothingLeft()
  })

  it('is refused when the space is erased under it', async () => {
    const { a, upload } = await halfwayThroughAnUpload()
    await a.call('delete', '/space').expect(200)
    expect(await upload.finish()).toBe(401)
    await expectNothingLeft()
  })

  it('is refused before its bytes are sent if it is too large or cannot fit', async () => {
    const { server, a, upload } = await halfwayThroughAnUpload()
    server.limits.spaceBytes = 3 * MIB
    for (const [size, status] of [
      [MAX_ORIGINAL_BYTES + 1, 413],
      [MIB, 409],
    ]) {
      const next = a.beginUpload(randomBytes(1), 1, size)
      expect(await next.outcome).toBe(status)
      next.cutOff()
    }
    expect(await upload.finish()).toBe(200)
  })
})

it('goes on syncing a space while more uploads hang than it has connections', async () => {
  const a = await startSpace((await fixture.serve()).url)
  const hanging = several(15, () => a.beginUpload(randomBytes(MIB + 1), MIB))
  await fixture.untilCount('image_chunks', 15)

  const records = [anImage(aCard(), picture)]
  await a.push(records).expect(200)
  await a.upload(picture).expect(200)
  expect((await a.pull()).body.records).toEqual(records)
  for (const upload of hanging) expect(await upload.finish()).toBe(200)
})

it('breaks off a download that lacks a chunk, rather than end it as if whole', async () => {
  const a = await startSpace((await fixture.serve()).url)
  await a.upload(picture).expect(200)
  await fixture.query('delete from image_chunks where position = 1')
  await expect(a.download(picture)).rejects.toMatchObject({
    code: 'ECONNRESET',
  })
  expect(fixture.log).toEqual([expect.stringContaining('MissingChunk')])
})
