import { type Subject, expectRefusal, join, several, start } from './subject'

const MIB = 1024 * 1024

export function imagesContract(subject: () => Subject) {
  it.each([1, MIB, 2 * MIB + 1])(
    'hands another device the same %i bytes',
    async (size) => {
      const { server, disk } = subject()
      const a = await start(server)
      const b = await join(server, a.code)
      const { sha256, file } = await disk.picture(size)
      expect(await b.hasImage(sha256)).toBe(false)
      expect(await disk.download(b, sha256)).toBeNull()

      await a.uploadImage(sha256, file)

      expect(await b.hasImage(sha256)).toBe(true)
      expect(await disk.download(b, sha256)).toBe(sha256)
    },
  )

  it('refuses bytes with the wrong hash, before and after the right ones came', async () => {
    const { server, disk } = subject()
    const a = await start(server)
    const { sha256, file } = await disk.picture()
    const damaged = await disk.picture()

    await expectRefusal(a.uploadImage(sha256, damaged.file), 'wrongHash')
    expect(await a.hasImage(sha256)).toBe(false)
    await a.uploadImage(sha256, file)
    await expectRefusal(a.uploadImage(sha256, damaged.file), 'wrongHash')
    expect(await disk.download(a, sha256)).toBe(sha256)
  })

  it('keeps and counts one copy of a picture sent several times at once', async () => {
    const { server, disk, limits } = subject()
    const a = await start(server)
    const { sha256, file } = await disk.picture(2 * MIB)
    await Promise.all(several(3, () => a.uploadImage(sha256, file)))
    expect(await disk.download(a, sha256)).toBe(sha256)

    limits.spaceBytes = 2 * MIB + 1
    const last = await disk.picture(1)
    await a.uploadImage(last.sha256, last.file)
    expect(await a.hasImage(last.sha256)).toBe(true)
  })
}
